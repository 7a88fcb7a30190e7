/** The current state of a subscription, as the store's server reports it. */
export type VerifiedPurchase = {
  /** Stays the same across renewals and devices. */
  purchaseId: string;
  productId: string;
  /** The end of the paid period, the trial or the billing grace period. */
  expiresAt: Date;
  inTrial: boolean;
  /** True after a refund or any other revocation. */
  isRevoked: boolean;
};

export type PurchaseVerifier = {
  /** Resolves to null if `proof` is not a genuine purchase. Rejects if the store is unreachable. */
  verifyPurchase(proof: string): Promise<VerifiedPurchase | null>;
};
