import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenPrivacy } from '@/device/screenPrivacy';

// Like the library, the mock blocks capture for as long as any key is active.
const mockActiveKeys = new Set();
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async (key) => void mockActiveKeys.add(key),
  allowScreenCaptureAsync: async (key) => void mockActiveKeys.delete(key),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => mockActiveKeys.clear());

test('the app switcher stays protected when capture is allowed again', async () => {
  await screenPrivacy.hideInAppSwitcher();
  await screenPrivacy.setCaptureBlocked(true);
  await screenPrivacy.setCaptureBlocked(false);
  expect({
    isBlurred: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls.length > 0,
    hasSecureFlag: mockActiveKeys.size > 0,
  }).toEqual({ isBlurred: Platform.OS === 'ios', hasSecureFlag: Platform.OS === 'android' });
});

test('capture can be blocked', async () => {
  await screenPrivacy.setCaptureBlocked(true);
  expect(mockActiveKeys.size).toBe(1);
});
