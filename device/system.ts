import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { createId } from '@/services/createId';
import type { SystemServices } from '@/services/system';

// Haptics and the wake lock are conveniences that a device may refuse.
const ignoreError = () => undefined;

export const system: SystemServices = {
  getRegionCode: () => getLocales()[0]?.regionCode ?? null,
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
  playLightHaptic() {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
  },
  hideSplashScreen: () => hide(),
  keepScreenAwake() {
    // With a shared tag, a pending release would cancel the next request.
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  },
};
