import { createFunctions } from '@/functions/src/createFunctions';
import { localPurchaseVerifier } from './localPurchaseVerifier';

export const {
  deleteAccountData,
  flagReflection,
  markPrayed,
  reportPost,
  requestGuidance,
  submitPost,
  sweepExpiredData,
  syncEntitlement,
  withdrawPost,
} = createFunctions({ purchaseVerifier: localPurchaseVerifier });
