import { deleteAccountData } from './account/deleteAccountData';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import { createSyncEntitlement } from './billing/syncEntitlement';
import { flagReflection } from './guidance/flagReflection';
import { requestGuidance } from './guidance/requestGuidance';
import { markPrayed } from './wall/markPrayed';
import { reportPost } from './wall/reportPost';
import { submitPost } from './wall/submitPost';
import { sweepExpiredData } from './wall/sweepExpiredData';
import { withdrawPost } from './wall/withdrawPost';

/** Without `purchaseVerifier`, every purchase is refused and nobody becomes Premium. */
export function createFunctions({ purchaseVerifier }: { purchaseVerifier?: PurchaseVerifier }) {
  return {
    deleteAccountData,
    flagReflection,
    markPrayed,
    reportPost,
    requestGuidance,
    submitPost,
    sweepExpiredData,
    syncEntitlement: createSyncEntitlement(purchaseVerifier),
    withdrawPost,
  };
}
