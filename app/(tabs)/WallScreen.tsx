import { useState } from 'react';
import styled from 'styled-components/native';
import { Screen, ScreenPadding } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';
import { SegmentedControl } from '@/components/_common/SegmentedControl';
import { FeedList } from '@/components/wall/feed/FeedList';
import { NewPostsButton } from '@/components/wall/feed/NewPostsButton';
import { OwnPostList } from '@/components/wall/mine/OwnPostList';
import { ReadOnlyBanner } from '@/components/wall/ReadOnlyBanner';
import type { FeedOrder } from '@/core/wall/feed';
import { useIsInView } from '@/hooks/useIsInView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOwnPostSyncQuery } from '@/hooks/useOwnPostSync';
import { useWallFeed } from '@/hooks/useWallFeed';

const VIEWS = [
  { value: 'newest', label: 'Newest' },
  { value: 'needsPrayer', label: 'Needs prayer' },
  { value: 'mine', label: 'Mine' },
] as const;

export function WallScreen() {
  const [view, setView] = useState<FeedOrder | 'mine'>('newest');
  // Part of the list's key, so incrementing it returns the list to the top.
  const [listVersion, setListVersion] = useState(0);
  const isInView = useIsInView();
  const isOnline = useIsOnline();
  const isMine = view === 'mine';
  const feed = useWallFeed(isMine ? 'newest' : view, isInView && !isMine);
  const ownPostSync = useOwnPostSyncQuery(isInView);
  const isReadOnly = isMine ? !isOnline || ownPostSync.isError : feed.isReadOnly;

  async function showNewPosts() {
    setListVersion(listVersion + 1);
    await feed.refresh();
  }

  const header = (
    <TabHeader title='Prayer wall'>
      {view === 'newest' && feed.isLive && feed.posts && (
        <NewPostsButton
          firstPost={feed.posts[0]}
          isFetching={feed.isFetching}
          onPress={showNewPosts}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen hasTabBar layout='fixed' header={header}>
      <Controls $gap='list'>
        <SegmentedControl label='Prayers' options={VIEWS} value={view} onChange={setView} />
        {isReadOnly && <ReadOnlyBanner onRetry={isMine ? ownPostSync.refetch : feed.refresh} />}
      </Controls>
      {isMine ? (
        <OwnPostList isInView={isInView} isReadOnly={isReadOnly} onRefresh={ownPostSync.refetch} />
      ) : (
        <FeedList key={`${view}-${listVersion}`} feed={feed} />
      )}
    </Screen>
  );
}

const Controls = styled(ScreenPadding)`
  padding-bottom: ${({ theme }) => theme.spacing.list}px;
`;
