import { createFunctions } from './createFunctions';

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
} = createFunctions({});
