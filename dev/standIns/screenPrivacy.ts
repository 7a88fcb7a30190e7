import type { ScreenPrivacy } from '@/services/lock/screenPrivacy';
import { deviceState } from './deviceState';

export const screenPrivacy: ScreenPrivacy = {
  hideInAppSwitcher: async () => deviceState.update({ isHiddenInAppSwitcher: true }),
  setCaptureBlocked: async (isCaptureBlocked) => deviceState.update({ isCaptureBlocked }),
};
