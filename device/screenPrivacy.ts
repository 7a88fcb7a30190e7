import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createId } from '@/services/createId';
import type { ScreenPrivacy } from '@/services/lock/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  // On Android the library hides the thumbnail only through FLAG_SECURE, which also blocks capture.
  // A recreated activity loses the flag, and the library ignores a key that it has already seen.
  hideInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(createId()),

  setCaptureBlocked: (isBlocked) =>
    isBlocked ? preventScreenCaptureAsync('lock') : allowScreenCaptureAsync('lock'),
};
