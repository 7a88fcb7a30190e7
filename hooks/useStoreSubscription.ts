import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { ServerError } from '@/services/backend/ServerError';
import type { Billing } from '@/services/billing/billing';
import { refreshEntitlement, type BillingDependencies } from '@/services/billing/entitlementSync';
import { queryKeys } from './queryKeys';
import { useAccount } from './useAccount';
import { CACHED_ENTITLEMENT_KEY } from './useEntitlement';
import { useIsOnline } from './useIsOnline';

const STORE_SUBSCRIPTION_KEY = [...queryKeys.entitlement, 'store'];
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Null if the entry point handed in no Billing. */
export function useBillingDependencies(): BillingDependencies | null {
  const { billing, backend } = useServices();
  const database = useDatabase();
  return billing ? { billing, backend, database } : null;
}

/**
 * The store's subscription. Each fetch also refreshes the entitlement, and one runs on mounting,
 * on reconnecting and for each new uid.
 */
export function useStoreSubscription() {
  const dependencies = useBillingDependencies();
  const { network } = useServices();
  const queryClient = useQueryClient();
  const uid = useAccount().data?.uid;
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: [...STORE_SUBSCRIPTION_KEY, uid],
    queryFn: dependencies
      ? async () => {
          const subscription = await refreshEntitlement(dependencies);
          await queryClient.invalidateQueries({ queryKey: CACHED_ENTITLEMENT_KEY });
          return subscription;
        }
      : skipToken,
    enabled: isOnline && Boolean(uid),
    staleTime: 0,
    retry: (_failureCount, error) => network.isOnline() && !isRefusal(error),
    retryDelay: (failureCount) =>
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  });
}

/** Whether the store holds an active subscription, even one that the server has not verified. */
export function useHasStorePurchase(billing: Billing): boolean {
  const { data: subscription } = useQuery({
    queryKey: [...STORE_SUBSCRIPTION_KEY, 'unverified'],
    queryFn: () => billing.getEntitlement(),
    gcTime: 0,
  });
  return subscription?.isActive ?? false;
}

/** Returns a function that re-reads the cache and restarts the refresh, without waiting for it. */
export function useInvalidateEntitlement(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // Invalidation alone would join a first fetch that is in flight or waiting to retry.
    await queryClient.cancelQueries({ queryKey: STORE_SUBSCRIPTION_KEY });
    void queryClient.invalidateQueries({ queryKey: STORE_SUBSCRIPTION_KEY });
    await queryClient.invalidateQueries({ queryKey: CACHED_ENTITLEMENT_KEY });
  }, [queryClient]);
}

function isRefusal(error: unknown): boolean {
  return error instanceof ServerError && error.code === 'refused';
}
