export const localPurchaseVerifier = {};
