import { ServerError } from '../backend/ServerError';
import type { Billing, Offer, StoreSubscription } from './billing';
import { BillingError } from './BillingError';
import { verifySubscription, type BillingDependencies } from './entitlementSync';
import { applyStoreTimeout } from './storeTimeout';

/** `unverified`: the store holds the purchase, and refreshEntitlement will verify it later. */
export type PurchaseOutcome = 'active' | 'unverified' | 'pending' | 'cancelled' | 'not_found';

const PERIOD_ORDER = { year: 0, month: 1 };

/** Returns at least one offer, the yearly one first. */
export async function loadOffers(billing: Billing): Promise<Offer[]> {
  const offers = await applyStoreTimeout(billing.getOffers());
  if (offers.length === 0) throw new BillingError('unavailable');
  return [...offers].sort((left, right) => PERIOD_ORDER[left.period] - PERIOD_ORDER[right.period]);
}

export function purchaseSubscription(
  dependencies: BillingDependencies,
  productId: string
): Promise<PurchaseOutcome> {
  return completeStoreRequest(dependencies, dependencies.billing.purchase(productId));
}

export function restoreSubscription(dependencies: BillingDependencies): Promise<PurchaseOutcome> {
  return completeStoreRequest(dependencies, dependencies.billing.restore());
}

async function completeStoreRequest(
  dependencies: BillingDependencies,
  storeRequest: Promise<StoreSubscription | null>
): Promise<PurchaseOutcome> {
  try {
    const subscription = await storeRequest;
    if (!subscription?.isActive) return 'not_found';
    const entitlement = await verifySubscription(dependencies, subscription);
    return entitlement.premium ? 'active' : 'not_found';
  } catch (error) {
    if (error instanceof BillingError && (error.code === 'cancelled' || error.code === 'pending')) {
      return error.code;
    }
    if (error instanceof ServerError && error.code !== 'refused') return 'unverified';
    throw error;
  }
}
