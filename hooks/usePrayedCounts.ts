import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import type { PrayedCounts } from '@/core/wall/feedItems';
import { queryKeys } from './queryKeys';

const PRAYED_COUNTS_KEY = [...queryKeys.wall, 'prayedCounts'];

/**
 * The highest count received for each post. It is kept apart from the feed's pages, because a
 * fetch of the next page overwrites any change made to earlier pages while it was in flight.
 */
export function usePrayedCounts(): PrayedCounts | undefined {
  return useQuery<PrayedCounts>({ queryKey: PRAYED_COUNTS_KEY, queryFn: skipToken }).data;
}

export function recordPrayedCount(queryClient: QueryClient, postId: string, prayedCount: number) {
  queryClient.setQueryData<PrayedCounts>(PRAYED_COUNTS_KEY, (counts = {}) =>
    prayedCount > (counts[postId] ?? 0) ? { ...counts, [postId]: prayedCount } : counts
  );
}
