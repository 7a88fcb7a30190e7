import type { PurchaseVerifier } from '@/functions/src/billing/purchaseVerifier';
import { decodeLocalProof } from '../localStoreProof';

export const localPurchaseVerifier: PurchaseVerifier = {
  async verifyPurchase(proof) {
    const purchase = decodeLocalProof(proof);
    return purchase && { ...purchase, expiresAt: new Date(purchase.expiresAt) };
  },
};
