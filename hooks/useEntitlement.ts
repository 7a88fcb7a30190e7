import { queryOptions, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { readCachedEntitlement } from '@/services/billing/entitlementCache';
import type { JournalDatabase } from '@/services/database/journalDatabase';
import { queryKeys } from './queryKeys';

export const CACHED_ENTITLEMENT_KEY = [...queryKeys.entitlement, 'cached'];

export function getEntitlementOptions(database: JournalDatabase) {
  return queryOptions({
    queryKey: CACHED_ENTITLEMENT_KEY,
    queryFn: () => readCachedEntitlement(database),
  });
}

/** The server's last answer, or null if there never was one. useEntitlementSync keeps it current. */
export function useEntitlement() {
  return useQuery(getEntitlementOptions(useDatabase()));
}

export function useIsPremium(): boolean {
  return useEntitlement().data?.isActive ?? false;
}
