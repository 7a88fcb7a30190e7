import { gt } from 'drizzle-orm';
import type { MarkPrayedResponse, ReportPostRequest } from '@/core/wall/contract';
import { POST_LIFETIME_MS } from '@/core/wall/limits';
import type { Backend } from '../backend/backend';
import { ServerError } from '../backend/ServerError';
import type { JournalDatabase } from '../database/journalDatabase';
import { postReports, prayerMarks } from '../database/schema/wall';
import { listOwnPosts, updateOwnPost } from './ownPostStore';
import { canStillCommit } from './submissions';

const SUBMISSION_PENDING_REFUSAL = {
  status: 'failed-precondition',
  userMessage: 'This prayer may still be on its way to the wall. Try again in a minute.',
};

/** Resolves to the post's count, including this mark. */
export async function markPrayed(
  database: JournalDatabase,
  backend: Backend,
  postId: string
): Promise<number> {
  const { prayedCount } = await backend.callFunction<MarkPrayedResponse>('markPrayed', { postId });
  await database.write((orm) =>
    orm.insert(prayerMarks).values({ postId, createdAt: Date.now() }).onConflictDoNothing()
  );
  return prayedCount;
}

export async function reportPost(
  database: JournalDatabase,
  backend: Backend,
  report: ReportPostRequest
): Promise<void> {
  await backend.callFunction('reportPost', report).catch(ignorePostNotFound);
  await database.write((orm) =>
    orm
      .insert(postReports)
      .values({ ...report, createdAt: Date.now() })
      .onConflictDoNothing()
  );
}

export async function withdrawPosts(
  database: JournalDatabase,
  backend: Backend,
  postIds: string[]
): Promise<void> {
  const pendingIds = (await listOwnPosts(database))
    .filter((post) => canStillCommit(post, Date.now()))
    .map(({ postId }) => postId);
  for (const postId of postIds) {
    try {
      await backend.callFunction('withdrawPost', { postId });
    } catch (error) {
      if (!isPostNotFoundError(error)) throw error;
      // Otherwise the post could become public while the phone shows it as withdrawn.
      if (pendingIds.includes(postId)) throw new ServerError('refused', SUBMISSION_PENDING_REFUSAL);
    }
    await updateOwnPost(database, postId, { status: 'withdrawn' });
  }
}

/** Lists the posts that the user prayed for or reported, and that can still be on the wall. */
export function listInteractions(database: JournalDatabase) {
  const cutoff = Date.now() - POST_LIFETIME_MS;
  return database.read(async (orm) => ({
    marks: await orm.select().from(prayerMarks).where(gt(prayerMarks.createdAt, cutoff)),
    reports: await orm.select().from(postReports).where(gt(postReports.createdAt, cutoff)),
  }));
}

export function isPostNotFoundError(error: unknown): boolean {
  return error instanceof ServerError && error.refusal?.status === 'not-found';
}

/** For an action whose purpose is met if the post has already left the wall. */
function ignorePostNotFound(error: unknown): void {
  if (!isPostNotFoundError(error)) throw error;
}
