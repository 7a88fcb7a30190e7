export type ScreenPrivacy = {
  hideInAppSwitcher(): Promise<void>;
  /** Blocks screenshots and screen recording. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
};
