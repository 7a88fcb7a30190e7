export type BillingPeriod = 'month' | 'year';

export type Offer = {
  productId: string;
  period: BillingPeriod;
  /** The price billed each period, formatted by the store in the user's currency. */
  displayPrice: string;
  isTrialEligible: boolean;
};

/** The store's view of a subscription. It grants nothing until the server verifies `proof`. */
export type StoreSubscription = {
  /** Opaque to the app. The server's PurchaseVerifier reads it. */
  proof: string;
  period: BillingPeriod;
  /** False once the subscription has expired or been refunded. */
  isActive: boolean;
  willRenew: boolean;
  /** The store's page for changing or cancelling the subscription. */
  managementUrl: string;
};

/** The phone's app store. Every promise rejects with a BillingError. See docs/billing.md. */
export type Billing = {
  getOffers(): Promise<Offer[]>;
  /** Shows the store's purchase sheet. */
  purchase(productId: string): Promise<StoreSubscription>;
  /** Like getEntitlement, but first reloads the account's purchases, which may ask for sign-in. */
  restore(): Promise<StoreSubscription | null>;
  /** The latest subscription, active or not, or null if there is none. Never shows a prompt. */
  getEntitlement(): Promise<StoreSubscription | null>;
  /**
   * Reports changes made outside the app, and returns a function that removes the listener.
   * Without it, a change is noticed when the app next enters the foreground.
   */
  addChangeListener?(listener: () => void): () => void;
};
