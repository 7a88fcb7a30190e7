import { z } from 'zod';
import { defineCallable } from '../platform/callable';
import type { PurchaseVerifier } from './purchaseVerifier';

export function createSyncEntitlement(_verifier: PurchaseVerifier | undefined) {
  return defineCallable(z.never(), async () => null);
}
