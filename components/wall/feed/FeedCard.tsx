import { Button } from '@/components/_common/Button';
import { IconButton } from '@/components/_common/IconButton';
import { Text } from '@/components/_common/Text';
import { formatDay } from '@/core/time/dates';
import type { FeedItem } from '@/core/wall/feedItems';
import { useLivePost } from '@/hooks/useLivePosts';
import { PostCard } from '../PostCard';
import { WithdrawButton } from '../WithdrawButton';

type FeedCardProps = {
  item: FeedItem;
  now: number;
  isLive: boolean;
  isReadOnly: boolean;
  onPray: () => void;
  onReport: () => void;
  onWithdraw: () => void;
};

export function FeedCard(props: FeedCardProps) {
  const { item, now, isLive, isReadOnly, onPray, onReport, onWithdraw } = props;
  const { post, prayedCount, hasPrayed, isOwn } = item;
  useLivePost(post.id, { isEnabled: isLive, isOwn });

  const readerActions = (
    <>
      <IconButton
        label='Report'
        icon='flag-outline'
        color='secondary'
        disabled={isReadOnly}
        onPress={onReport}
      />
      <Button
        shape='pill'
        label={hasPrayed ? 'Prayed' : 'I prayed'}
        icon={hasPrayed ? 'heart' : 'heart-outline'}
        variant={hasPrayed ? 'primary' : 'tinted'}
        disabled={isReadOnly}
        onPress={() => !hasPrayed && onPray()}
      />
    </>
  );

  return (
    <PostCard
      caption={isOwn ? 'Yours' : formatDay(post.createdAt, now)}
      prayedCount={prayedCount}
      actions={
        isOwn ? <WithdrawButton disabled={isReadOnly} onPress={onWithdraw} /> : readerActions
      }>
      {/* Line breaks are collapsed, so that no post can fill the screen. */}
      <Text variant='serif'>{post.summary.replace(/\s+/g, ' ')}</Text>
    </PostCard>
  );
}
