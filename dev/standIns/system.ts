import { showToast } from '@/components/_common/toast';
import type { SystemServices } from '@/services/system';

const doNothing = () => undefined;

export const system: SystemServices = {
  getRegionCode: () => new Intl.Locale(navigator.language.replace(/@.*/, '')).region ?? null,
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openAppSettings: async () => showToast('A phone would open its settings here.'),
  playLightHaptic: doNothing,
  hideSplashScreen: doNothing,
  keepScreenAwake: () => doNothing,
};
