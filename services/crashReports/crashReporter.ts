export type CrashReporter = {
  /** Sends only what sanitizeError keeps of `error`. */
  recordError(error: unknown): void;
  /** The route name to attach to later reports. Never a route's parameters. */
  setScreenName(screenName: string): void;
};
