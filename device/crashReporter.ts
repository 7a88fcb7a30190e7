import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { sanitizeError } from '@/core/sanitizeError';
import type { CrashReporter } from '@/services/crashReports/crashReporter';

export function createCrashReporter(): CrashReporter {
  // This call installs the library's global handler, which would send each error's message.
  // Its rejection tracker patches only the "promise" polyfill, which Hermes does not use.
  const crashlytics = getCrashlytics();
  const libraryHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    libraryHandler(sanitizeError(error), isFatal)
  );

  return {
    recordError: (error) => recordError(crashlytics, sanitizeError(error)),
    setScreenName: (screenName) => void setAttribute(crashlytics, 'screen', screenName),
  };
}
