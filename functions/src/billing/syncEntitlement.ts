import { syncEntitlementRequestSchema, type EntitlementResponse } from '@/core/billing/entitlement';
import { createRefusal, defineCallable } from '../platform/callable';
import { assignPurchase } from './entitlementStore';
import type { PurchaseVerifier } from './purchaseVerifier';

export function createSyncEntitlement(verifier: PurchaseVerifier | undefined) {
  return defineCallable(
    syncEntitlementRequestSchema,
    async ({ proof }, uid): Promise<EntitlementResponse> => {
      if (!verifier) {
        throw createRefusal('failed-precondition', 'Subscriptions are unavailable at the moment.');
      }
      const purchase = await verifier.verifyPurchase(proof);
      if (!purchase) {
        throw createRefusal('permission-denied', 'The store did not recognise this purchase.');
      }

      const entitlement = await assignPurchase(uid, purchase);
      return {
        premium: entitlement.premium,
        productId: entitlement.productId,
        expiresAt: entitlement.expiresAt.toDate().toISOString(),
        inTrial: entitlement.inTrial,
        lastVerifiedAt: entitlement.lastVerifiedAt.toDate().toISOString(),
      };
    }
  );
}
