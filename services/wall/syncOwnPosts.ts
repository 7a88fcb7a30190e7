import { isClosedPost } from '@/core/wall/post';
import type { Backend } from '../backend/backend';
import type { JournalDatabase } from '../database/journalDatabase';
import type { OwnPost } from '../database/schema/wall';
import { deleteOwnPost, listOwnPosts, saveServerPost, updateOwnPost } from './ownPostStore';
import { canStillCommit } from './submissions';
import { readAuthoredPostIds, readPost } from './wallReader';

/** Updates the stored posts of the signed-in user. Resolves to whether any row changed. */
export async function syncOwnPosts(database: JournalDatabase, backend: Backend): Promise<boolean> {
  const uid = await backend.signIn();
  const startedAt = Date.now();
  const storedPosts = (await listOwnPosts(database)).filter(({ authorUid }) => authorUid === uid);
  const serverIds = await readAuthoredPostIds(backend, uid);

  const closedIds = new Set(
    storedPosts.filter((post) => isClosedPost(post, startedAt)).map(({ postId }) => postId)
  );
  const openIds = serverIds.filter((postId) => !closedIds.has(postId));
  const missingPosts = storedPosts.filter(
    ({ postId }) => !closedIds.has(postId) && !serverIds.includes(postId)
  );

  async function refreshPost(postId: string): Promise<boolean> {
    const post = await readPost(backend, postId);
    return post !== null && saveServerPost(database, uid, post);
  }

  async function closeMissingPost(post: OwnPost): Promise<boolean> {
    const { postId, status, createdAt } = post;
    if (status !== 'screening') {
      await updateOwnPost(database, postId, { expiresAt: createdAt });
      return true;
    }
    if (canStillCommit(post, startedAt)) return false;
    await deleteOwnPost(database, postId);
    return true;
  }

  const changes = await Promise.all([
    ...openIds.map(refreshPost),
    ...missingPosts.map(closeMissingPost),
  ]);
  return changes.includes(true);
}
