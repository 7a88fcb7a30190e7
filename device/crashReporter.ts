import type { CrashReporter } from '@/services/crashReports/crashReporter';

export function createCrashReporter(): CrashReporter {
  return {};
}
