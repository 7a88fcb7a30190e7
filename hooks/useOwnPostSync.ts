import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { syncOwnPosts } from '@/services/wall/syncOwnPosts';
import { queryKeys } from './queryKeys';
import { useIsInForeground } from './useIsInView';
import { useIsOnline } from './useIsOnline';
import { useWithdrawablePosts } from './useOwnPosts';

/** Syncs at launch, on resuming and on reconnecting, provided that some post can still change. */
export function useOwnPostSync(): void {
  const hasOpenPosts = useWithdrawablePosts().length > 0;
  const isInForeground = useIsInForeground();
  useOwnPostSyncQuery(hasOpenPosts && isInForeground);
}

/** Syncs once each time that `isEnabled` becomes true or the network returns. */
export function useOwnPostSyncQuery(isEnabled: boolean) {
  const database = useDatabase();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...queryKeys.wall, 'ownPostSync'],
    queryFn: async () => {
      const hasChanged = await syncOwnPosts(database, backend);
      if (hasChanged) await queryClient.invalidateQueries({ queryKey: queryKeys.journal });
      return hasChanged;
    },
    enabled: isEnabled && isOnline,
    staleTime: 0,
  });
}
