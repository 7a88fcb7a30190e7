import { useMutation, useQuery } from '@tanstack/react-query';
import type { Billing } from '@/services/billing/billing';
import type { BillingDependencies } from '@/services/billing/entitlementSync';
import {
  loadOffers,
  purchaseSubscription,
  restoreSubscription,
  type PurchaseOutcome,
} from '@/services/billing/purchases';
import { queryKeys } from './queryKeys';
import { useIsOnline } from './useIsOnline';
import { useInvalidateEntitlement } from './useStoreSubscription';

type StoreRequest = { type: 'purchase'; productId: string } | { type: 'restore' };

/** Not kept between visits, because prices and trial eligibility change. Reloads on reconnecting. */
export function useOffers(billing: Billing) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...queryKeys.offers, { isOnline }],
    queryFn: () => loadOffers(billing),
    gcTime: 0,
  });
}

/** `sendRequest` never rejects. Its result is in `outcome` or `error`, and goes to `callbacks`. */
export function useStoreRequest(
  dependencies: BillingDependencies,
  callbacks?: { onSuccess: (outcome: PurchaseOutcome) => void; onError: (error: Error) => void }
) {
  const invalidateEntitlement = useInvalidateEntitlement();
  const mutation = useMutation({
    mutationFn: (request: StoreRequest) =>
      request.type === 'purchase'
        ? purchaseSubscription(dependencies, request.productId)
        : restoreSubscription(dependencies),
    ...callbacks,
    // Also after a failure: the background refresh then retries a purchase that is unverified.
    onSettled: invalidateEntitlement,
  });

  return {
    sendRequest: (request: StoreRequest) => mutation.mutateAsync(request).catch(() => undefined),
    pendingType: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
    error: mutation.error,
  };
}
