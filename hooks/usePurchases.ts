import { useMutation, useQuery } from '@tanstack/react-query';
import type { Billing } from '@/services/billing/billing';
import type { BillingDependencies } from '@/services/billing/entitlementSync';
import {
  loadOffers,
  purchaseSubscription,
  restoreSubscription,
} from '@/services/billing/purchases';
import { queryKeys } from './queryKeys';
import { useIsOnline } from './useIsOnline';
import { useInvalidateEntitlement } from './useStoreSubscription';

export type StoreRequest = { type: 'purchase'; productId: string } | { type: 'restore' };

/** Not kept between visits, because prices and trial eligibility change. Reloads on reconnecting. */
export function useOffers(billing: Billing) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...queryKeys.offers, { isOnline }],
    queryFn: () => loadOffers(billing),
    gcTime: 0,
  });
}

export function useStoreRequest(dependencies: BillingDependencies) {
  const invalidateEntitlement = useInvalidateEntitlement();
  return useMutation({
    mutationFn: (request: StoreRequest) =>
      request.type === 'purchase'
        ? purchaseSubscription(dependencies, request.productId)
        : restoreSubscription(dependencies),
    // Also after a failure: the background refresh then retries a purchase that is unverified.
    onSettled: invalidateEntitlement,
  });
}
