import type { CrashReporter } from '@/services/crashReports/crashReporter';

export const crashReporter: CrashReporter = {};
