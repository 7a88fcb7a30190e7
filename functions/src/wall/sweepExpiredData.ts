import { Timestamp, type Query } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@/core/callable';
import { QUOTAS_COLLECTION } from '../platform/dailyUsage';
import { getDatabase } from '../platform/firestore';
import { POST_AUTHORS_COLLECTION, POSTS_COLLECTION } from './collections';
import { deleteInPages } from './deleteInPages';
import { deletePost } from './deletePost';

export const SWEEP_PAGE_SIZE = 25;

export const sweepExpiredData = onSchedule(
  { schedule: 'every 60 minutes', region: FUNCTIONS_REGION, timeoutSeconds: 540, maxInstances: 1 },
  async () => {
    await deleteMatchingPosts(queryExpired(POSTS_COLLECTION));
    // An author record without a post is a deletion that was interrupted.
    await deleteMatchingPosts(queryExpired(POST_AUTHORS_COLLECTION));
    await deleteInPages(queryExpired(QUOTAS_COLLECTION));
  }
);

function queryExpired(collectionName: string): Query {
  return getDatabase().collection(collectionName).where('expiresAt', '<=', Timestamp.now());
}

/** `query` must match documents whose ids are post ids. */
async function deleteMatchingPosts(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const page = await query.select().limit(SWEEP_PAGE_SIZE).get();
    await Promise.all(page.docs.map(({ id }) => deletePost(id)));
    deletedCount = page.size;
  } while (deletedCount === SWEEP_PAGE_SIZE);
}
