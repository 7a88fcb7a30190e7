import { toUtcDay } from '../time/utcDay';
import { MAX_DAILY_POSTS, MAX_DAILY_REJECTIONS } from './limits';
import { isActivePost, type Post } from './post';

type PostRecord = Pick<Post, 'status' | 'createdAt' | 'expiresAt'>;

/** Derives one author's usage from their posts, for display. The server enforces the limits. */
export function getPostUsage(posts: PostRecord[], now: number) {
  const submittedToday = posts.filter(
    ({ status, createdAt }) => status !== 'screening' && toUtcDay(createdAt) === toUtcDay(now)
  );
  const rejectionCount = submittedToday.filter(({ status }) => status === 'rejected').length;
  const postCount = submittedToday.length - rejectionCount;
  return {
    activeCount: posts.filter((post) => isActivePost(post, now)).length,
    isDailyLimitReached: postCount >= MAX_DAILY_POSTS || rejectionCount >= MAX_DAILY_REJECTIONS,
  };
}
