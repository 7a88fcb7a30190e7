import type { Entitlement, EntitlementResponse } from '@/core/billing/entitlement';
import type { Backend } from '../backend/backend';
import type { JournalDatabase } from '../database/journalDatabase';
import type { Billing, StoreSubscription } from './billing';
import {
  cacheEntitlement,
  readCachedEntitlement,
  revokeCachedEntitlement,
} from './entitlementCache';
import { applyStoreTimeout } from './storeTimeout';

export type BillingDependencies = { billing: Billing; backend: Backend; database: JournalDatabase };

/** Sends the subscription's proof to the server and caches the entitlement that it returns. */
export async function verifySubscription(
  { backend, database }: BillingDependencies,
  { proof }: StoreSubscription
): Promise<Entitlement> {
  const response = await backend.callFunction<EntitlementResponse>('syncEntitlement', { proof });
  const entitlement = {
    premium: response.premium,
    productId: response.productId,
    expiresAt: Date.parse(response.expiresAt),
    inTrial: response.inTrial,
    lastVerifiedAt: Date.parse(response.lastVerifiedAt),
  };
  await cacheEntitlement(database, entitlement);
  return entitlement;
}

/**
 * Updates the server and the cache from the store's subscription, and returns that subscription.
 * The server is called only if there is something to grant or end. A failure changes nothing.
 */
export async function refreshEntitlement(
  dependencies: BillingDependencies
): Promise<StoreSubscription | null> {
  const { billing, database } = dependencies;
  const cached = await readCachedEntitlement(database);
  const subscription = await applyStoreTimeout(billing.getEntitlement());

  if (subscription && (subscription.isActive || cached?.premium)) {
    await verifySubscription(dependencies, subscription);
  } else if (cached?.premium) {
    await revokeCachedEntitlement(database, cached.lastVerifiedAt);
  }
  return subscription;
}
