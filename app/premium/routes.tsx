export type PremiumRoutes = {
  /** `quota` is set when a guidance request reached the daily limit. */
  Paywall: { quota: { limit: number; resetsAt: string } } | undefined;
};

export const premiumScreens = null;
