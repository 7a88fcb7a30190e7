import { createStandInState } from './standInState';

/** What a phone's system would hold, for the browser's stand-ins. */
export const deviceState = createStandInState(
  {
    hasPasscode: true,
    allowsNotifications: true,
    scheduledReminderTimes: [] as string[],
    isHiddenInAppSwitcher: false,
    isCaptureBlocked: false,
  },
  'dev.device'
);
