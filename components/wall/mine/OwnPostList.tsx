import { useState } from 'react';
import { CardList } from '@/components/_common/CardList';
import { EmptyState } from '@/components/_common/EmptyState';
import { ErrorState } from '@/components/_common/ErrorState';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { useNow } from '@/hooks/useNow';
import { useOwnPosts, useWithdrawablePosts } from '@/hooks/useOwnPosts';
import { useRefreshControl } from '../_hooks/useRefreshControl';
import { WithdrawSheet } from '../WithdrawSheet';
import { OwnPostCard } from './OwnPostCard';

type OwnPostListProps = {
  isInView: boolean;
  isReadOnly: boolean;
  onRefresh: () => Promise<unknown>;
};

export function OwnPostList({ isInView, isReadOnly, onRefresh }: OwnPostListProps) {
  const { data: posts, error, isPending, refetch } = useOwnPosts();
  const withdrawableIds = useWithdrawablePosts().map(({ postId }) => postId);
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const [postIdToWithdraw, setPostIdToWithdraw] = useState<string | null>(null);

  const settledState = error ? (
    <ErrorState title='Your prayers could not be read' error={error} onRetry={refetch} />
  ) : (
    <EmptyState
      icon='heart-outline'
      title='Nothing shared yet'
      message='Open one of your entries and tap Share prayer. Only a short summary that you approve goes on the wall.'
    />
  );

  return (
    <>
      <CardList
        data={posts}
        keyExtractor={({ postId }) => postId}
        renderItem={({ item }) => (
          <OwnPostCard
            post={item}
            now={now}
            isInView={isInView}
            isReadOnly={isReadOnly}
            canWithdraw={withdrawableIds.includes(item.postId)}
            onWithdraw={() => setPostIdToWithdraw(item.postId)}
          />
        )}
        placeholder={isPending ? <SkeletonCards /> : settledState}
        refreshControl={refreshControl}
      />
      {postIdToWithdraw && (
        <WithdrawSheet postId={postIdToWithdraw} onClose={() => setPostIdToWithdraw(null)} />
      )}
    </>
  );
}
