import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { parseTimeOfDay } from '@/core/time/timeOfDay';
import { REMINDER_CONTENT, type Reminders } from '@/services/reminders/reminders';

// Scheduling under an existing identifier replaces that notification on both platforms.
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

export const reminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its permission prompt only once a channel exists.
    await createAndroidChannel();
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return permission.granted;
  },

  async schedule(time) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: REMINDER_CONTENT,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        ...parseTimeOfDay(time),
      },
    });
  },

  async cancel() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}
