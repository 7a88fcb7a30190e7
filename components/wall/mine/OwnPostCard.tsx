import { Chip } from '@/components/_common/Chip';
import { Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { formatDay } from '@/core/time/dates';
import { isPublicPost } from '@/core/wall/post';
import { useLivePost } from '@/hooks/useLivePosts';
import type { OwnPost } from '@/services/database/schema/wall';
import { PostCard } from '../PostCard';
import { describePostStatus } from '../postLabels';
import { WithdrawButton } from '../WithdrawButton';

type OwnPostCardProps = {
  post: OwnPost;
  now: number;
  isInView: boolean;
  isReadOnly: boolean;
  canWithdraw: boolean;
  onWithdraw: () => void;
};

export function OwnPostCard(props: OwnPostCardProps) {
  const { post, now, isInView, isReadOnly, canWithdraw, onWithdraw } = props;
  useLivePost(post.postId, { isEnabled: isInView && !isReadOnly && canWithdraw, isOwn: true });
  const { explanation, ...chip } = describePostStatus(post, now);
  const hasCount = post.prayedCount > 0 || isPublicPost(post, now);

  return (
    <PostCard
      caption={formatDay(post.createdAt, now)}
      prayedCount={hasCount ? post.prayedCount : undefined}
      actions={canWithdraw && <WithdrawButton disabled={isReadOnly} onPress={onWithdraw} />}>
      <Row>
        <Chip {...chip} />
      </Row>
      {post.summary ? (
        <Text variant='serif'>{post.summary}</Text>
      ) : (
        <Text variant='serifItalic' color='secondary'>
          The words were not kept.
        </Text>
      )}
      {explanation ? <Text variant='caption'>{explanation}</Text> : null}
    </PostCard>
  );
}
