import { Text } from '@/components/_common/Text';
import { formatUpcomingTime } from '@/core/time/dates';
import { getNextUtcMidnight } from '@/core/time/utcDay';
import { MAX_ACTIVE_POSTS } from '@/core/wall/limits';
import { getPostUsage } from '@/core/wall/postUsage';
import { useNow } from '@/hooks/useNow';
import { useAuthoredPosts } from '@/hooks/useOwnPosts';
import type { OwnPost } from '@/services/database/schema/wall';

export function PostUsageCaption() {
  const posts = useAuthoredPosts();
  const now = useNow();
  return (
    <Text variant='caption' color='secondary' align='center'>
      {describeUsage(posts, now)}
    </Text>
  );
}

function describeUsage(posts: OwnPost[], now: number): string {
  const { activeCount, isDailyLimitReached } = getPostUsage(posts, now);
  if (isDailyLimitReached) {
    return `You can share again ${formatUpcomingTime(getNextUtcMidnight(now).getTime(), now)}`;
  }
  if (activeCount === 0) return `You have ${MAX_ACTIVE_POSTS} places on the wall`;
  const verb = activeCount === 1 ? 'is' : 'are';
  return `${activeCount} of your ${MAX_ACTIVE_POSTS} places on the wall ${verb} in use`;
}
