import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { readCachedEntitlement } from '@/services/billing/entitlementCache';
import { queryKeys } from './queryKeys';

export const CACHED_ENTITLEMENT_KEY = [...queryKeys.entitlement, 'cached'];

/** The server's last answer, or null if there never was one. useEntitlementSync keeps it current. */
export function useEntitlement() {
  const database = useDatabase();
  return useQuery({
    queryKey: CACHED_ENTITLEMENT_KEY,
    queryFn: () => readCachedEntitlement(database),
  });
}

export function useIsPremium(): boolean {
  return useEntitlement().data?.isActive ?? false;
}
