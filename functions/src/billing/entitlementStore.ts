import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { isEntitlementActive } from '@/core/billing/entitlement';
import { getDatabase } from '../platform/firestore';
import type { VerifiedPurchase } from './purchaseVerifier';

/** The uid is stored only as the document id, so deleting that document unlinks the purchase. */
export const ENTITLEMENTS_COLLECTION = 'entitlements';

type EntitlementDocument = {
  premium: boolean;
  productId: string;
  expiresAt: Timestamp;
  inTrial: boolean;
  lastVerifiedAt: Timestamp;
  /** Finds the purchase's owner without storing an id that the store could look up. */
  purchaseHash: string;
};

export async function hasPremium(uid: string): Promise<boolean> {
  return isSnapshotActive(await getDatabase().collection(ENTITLEMENTS_COLLECTION).doc(uid).get());
}

/** Makes `uid` the only owner of `purchase`, and returns that user's entitlement. */
export function assignPurchase(
  uid: string,
  purchase: VerifiedPurchase
): Promise<EntitlementDocument> {
  const collection = getDatabase().collection(ENTITLEMENTS_COLLECTION);
  const entitlement = createEntitlementDocument(purchase);

  return getDatabase().runTransaction(async (transaction) => {
    const current = await transaction.get(collection.doc(uid));
    const isOwner = current.get('purchaseHash') === entitlement.purchaseHash;

    if (!isOwner) {
      // An ended purchase must not replace a different, active one.
      if (!entitlement.premium && isSnapshotActive(current)) {
        return current.data() as EntitlementDocument;
      }
      const previousOwners = await transaction.get(
        collection.where('purchaseHash', '==', entitlement.purchaseHash)
      );
      previousOwners.forEach((previousOwner) => transaction.delete(previousOwner.ref));
    }
    transaction.set(current.ref, entitlement);
    return entitlement;
  });
}

function createEntitlementDocument(purchase: VerifiedPurchase): EntitlementDocument {
  const now = Date.now();
  const premium = !purchase.isRevoked && purchase.expiresAt.getTime() > now;
  return {
    premium,
    productId: purchase.productId,
    expiresAt: Timestamp.fromDate(purchase.expiresAt),
    inTrial: premium && purchase.inTrial,
    lastVerifiedAt: Timestamp.fromMillis(now),
    purchaseHash: createHash('sha256').update(purchase.purchaseId).digest('hex'),
  };
}

function isSnapshotActive(snapshot: DocumentSnapshot): boolean {
  const expiresAt: unknown = snapshot.get('expiresAt');
  return isEntitlementActive(
    {
      premium: snapshot.get('premium') === true,
      expiresAt: expiresAt instanceof Timestamp ? expiresAt.toMillis() : null,
    },
    Date.now()
  );
}
