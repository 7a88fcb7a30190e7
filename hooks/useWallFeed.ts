import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '@/context/services';
import {
  applyPostUpdate,
  flattenPages,
  sortPosts,
  type FeedCursor,
  type FeedOrder,
  type FeedPage,
} from '@/core/wall/feed';
import type { Post } from '@/core/wall/post';
import { loadCachedPosts, saveCachedPosts } from '@/services/wall/wallCache';
import { readFeedPage } from '@/services/wall/wallReader';
import { queryKeys } from './queryKeys';
import { useIsOnline } from './useIsOnline';

const FEED_KEY = [...queryKeys.wall, 'feed'];
const CACHED_POSTS_KEY = [...queryKeys.wall, 'cachedPosts'];
const RETRY_INTERVAL_MS = 15_000;

type FeedData = InfiniteData<FeedPage>;

export type WallFeed = ReturnType<typeof useWallFeed>;

/** Pages are read once, so the order stays fixed. useLivePost keeps each rendered post current. */
export function useWallFeed(order: FeedOrder, isInView: boolean) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const feed = useInfiniteQuery({
    queryKey: [...FEED_KEY, order],
    queryFn: ({ pageParam }) => readFeedPage(backend, order, pageParam),
    initialPageParam: null as FeedCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: isOnline && isInView,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });
  const fetchedPosts = useMemo(() => feed.data && flattenPages(feed.data.pages), [feed.data]);
  const cachedPosts = useCachedPosts(order === 'newest' ? fetchedPosts : undefined);

  // A refetch reads every loaded page, and the list starts at the top when `order` returns.
  useEffect(() => () => dropLaterPages(queryClient, order), [queryClient, order]);

  // A query without data returns to "pending" at each retry, which must not hide the cached posts.
  const hasFailed = feed.data ? feed.isRefetchError : feed.errorUpdateCount > 0;
  const isReadOnly = !isOnline || hasFailed;
  const posts = useMemo(
    () => fetchedPosts ?? (isReadOnly && cachedPosts ? sortPosts(cachedPosts, order) : undefined),
    [fetchedPosts, isReadOnly, cachedPosts, order]
  );

  async function refresh() {
    if (!isOnline) return;
    dropLaterPages(queryClient, order);
    await feed.refetch();
  }

  return {
    /** Undefined while loading. */
    posts,
    isReadOnly,
    isLive: isInView && !isReadOnly,
    isFetching: feed.isFetching,
    hasNextPage: feed.hasNextPage && !isReadOnly,
    nextPageError: feed.isFetchNextPageError ? feed.error : null,
    fetchNextPage: feed.fetchNextPage,
    refresh,
  };
}

/** Updates a post in every loaded feed. A null or non-public `update` removes it. */
export function updateFeedPost(queryClient: QueryClient, postId: string, update: Post | null) {
  queryClient.setQueriesData<FeedData>(
    { queryKey: FEED_KEY },
    (data) => data && { ...data, pages: applyPostUpdate(data.pages, postId, update) }
  );
}

function dropLaterPages(queryClient: QueryClient, order: FeedOrder): void {
  queryClient.setQueryData<FeedData>([...FEED_KEY, order], (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined
  );
}

/** Returns the posts stored for offline use, and replaces them whenever `latestPosts` changes. */
function useCachedPosts(latestPosts: Post[] | undefined): Post[] | undefined {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!latestPosts) return;
    queryClient.setQueryData(CACHED_POSTS_KEY, latestPosts);
    void saveCachedPosts(keyValueStore, latestPosts);
  }, [keyValueStore, queryClient, latestPosts]);

  return useQuery({ queryKey: CACHED_POSTS_KEY, queryFn: () => loadCachedPosts(keyValueStore) })
    .data;
}
