import * as Notifications from 'expo-notifications';
import { reminders } from '@/device/reminders';

// Like both platforms, the mock keeps one request per identifier.
const mockScheduledRequests = new Map();
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  scheduleNotificationAsync: async (request) =>
    mockScheduledRequests.set(request.identifier ?? Symbol(), request),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => mockScheduledRequests.clear());

test('repeated scheduling leaves one daily reminder, at the last time', async () => {
  for (const time of ['20:00', '20:00', '20:00', '21:05']) await reminders.schedule(time);
  expect([...mockScheduledRequests.values()]).toMatchObject([
    { trigger: { type: 'daily', hour: 21, minute: 5 } },
  ]);
});

test('the notification does not say what the app is for', async () => {
  await reminders.schedule('20:00');
  expect(JSON.stringify([...mockScheduledRequests.values()])).not.toMatch(
    /confess|journal|pray|sin\b/i
  );
});

test('cancelling leaves no reminder', async () => {
  await reminders.schedule('20:00');
  await reminders.cancel();
  expect(mockScheduledRequests.size).toBe(0);
});

test('a denied permission resolves to false', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });
  expect(await reminders.requestPermission()).toBe(false);
});
