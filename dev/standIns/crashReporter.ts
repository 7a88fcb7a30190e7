import { sanitizeError } from '@/core/sanitizeError';
import type { CrashReporter } from '@/services/crashReports/crashReporter';
import { createStandInState } from './standInState';

const reportState = createStandInState({ screenName: '', lastReport: '' }, 'dev.crash-reports');

/** Records what Crashlytics would be sent. */
export const crashReporter: CrashReporter = {
  recordError: (error) => reportState.update({ lastReport: sanitizeError(error).stack }),
  setScreenName: (screenName) => reportState.update({ screenName }),
};
