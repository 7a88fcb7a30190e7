import { useEffect, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { CardList } from '@/components/_common/CardList';
import { EmptyState } from '@/components/_common/EmptyState';
import { ErrorState } from '@/components/_common/ErrorState';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { buildFeedItems, type FeedItem } from '@/core/wall/feedItems';
import type { Post } from '@/core/wall/post';
import { useNow } from '@/hooks/useNow';
import { useAuthoredPosts } from '@/hooks/useOwnPosts';
import { useInteractions, useMarkPrayed } from '@/hooks/usePostInteractions';
import type { WallFeed } from '@/hooks/useWallFeed';
import { useRefreshControl } from '../_hooks/useRefreshControl';
import { WithdrawSheet } from '../WithdrawSheet';
import { FeedCard } from './FeedCard';
import { ReportSheet } from './ReportSheet';

export function FeedList({ feed }: { feed: WallFeed }) {
  const { isLive, isReadOnly, isFetching, hasNextPage, nextPageError, fetchNextPage } = feed;
  const now = useNow();
  const items = useFeedItems(feed.posts, now);
  const markPrayed = useMarkPrayed();
  const refreshControl = useRefreshControl(feed.refresh);
  const [postIdToReport, setPostIdToReport] = useState<string | null>(null);
  const [postIdToWithdraw, setPostIdToWithdraw] = useState<string | null>(null);
  const [itemCountAtEnd, setItemCountAtEnd] = useState(0);

  // An effect, because the end can be reached during a refetch, and a page can yield no item.
  const isAtEnd = items !== undefined && items.length <= itemCountAtEnd;
  const needsNextPage = isAtEnd && isLive && hasNextPage && !isFetching && !nextPageError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const loadingState = nextPageError ? (
    <ErrorState title='More prayers could not load' error={nextPageError} onRetry={fetchNextPage} />
  ) : (
    <SkeletonCards cardCount={items?.length ? 1 : 4} />
  );

  return (
    <>
      <CardList
        data={items}
        keyExtractor={({ post }) => post.id}
        renderItem={({ item }) => (
          <FeedCard
            item={item}
            now={now}
            isLive={isLive}
            isReadOnly={isReadOnly}
            onPray={() => markPrayed.mutate(item.post)}
            onReport={() => setPostIdToReport(item.post.id)}
            onWithdraw={() => setPostIdToWithdraw(item.post.id)}
          />
        )}
        placeholder={!items || hasNextPage ? loadingState : <EmptyFeed isReadOnly={isReadOnly} />}
        ListFooterComponent={hasNextPage ? <Footer>{loadingState}</Footer> : null}
        refreshControl={refreshControl}
        onEndReachedThreshold={1}
        onEndReached={() => setItemCountAtEnd(items?.length ?? 0)}
      />
      {postIdToReport && (
        <ReportSheet postId={postIdToReport} onClose={() => setPostIdToReport(null)} />
      )}
      {postIdToWithdraw && (
        <WithdrawSheet postId={postIdToWithdraw} onClose={() => setPostIdToWithdraw(null)} />
      )}
    </>
  );
}

function useFeedItems(posts: Post[] | undefined, now: number): FeedItem[] | undefined {
  const interactions = useInteractions();
  const authoredPosts = useAuthoredPosts();
  return useMemo(() => {
    const ownIds = new Set(authoredPosts.map(({ postId }) => postId));
    return posts && interactions && buildFeedItems(posts, interactions, ownIds, now);
  }, [posts, interactions, authoredPosts, now]);
}

function EmptyFeed({ isReadOnly }: { isReadOnly: boolean }) {
  return isReadOnly ? (
    <EmptyState
      icon='people-outline'
      title='No prayers saved yet'
      message='The wall will load as soon as Hyssop can connect.'
    />
  ) : (
    <EmptyState
      icon='people-outline'
      title='The wall is quiet'
      message='When someone asks for prayer, it appears here with no name. To ask, open one of your entries and tap Share prayer.'
    />
  );
}

const Footer = styled.View`
  padding-top: ${({ theme }) => theme.spacing.list}px;
`;
