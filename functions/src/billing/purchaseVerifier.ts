export type PurchaseVerifier = object;
