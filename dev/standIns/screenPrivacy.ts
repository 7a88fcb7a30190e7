import type { ScreenPrivacy } from '@/services/lock/screenPrivacy';

export const screenPrivacy: ScreenPrivacy = {};
