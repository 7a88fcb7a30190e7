import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@/services/lock/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  // On Android the library hides the thumbnail only through FLAG_SECURE, which also blocks capture.
  hideInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync('app-switcher'),

  setCaptureBlocked: (isBlocked) =>
    isBlocked ? preventScreenCaptureAsync('lock') : allowScreenCaptureAsync('lock'),
};
