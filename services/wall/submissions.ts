import { eq } from 'drizzle-orm';
import { REQUEST_TIMEOUT_MS } from '@/core/limits';
import { POST_LIFETIME_MS } from '@/core/wall/limits';
import { isClosedPost } from '@/core/wall/post';
import type { JournalDatabase } from '../database/journalDatabase';
import { ownPosts, type OwnPost } from '../database/schema/wall';

// The client's timeout plus the function's. After both, a submission can no longer commit.
const SUBMISSION_DEADLINE_MS = 2 * REQUEST_TIMEOUT_MS;

export type ShareRequest = {
  entryId: string;
  summary: string;
  /** Ignored when the request repeats an earlier one. */
  newPostId: string;
};

/** True for an unconfirmed submission that the server may not have finished processing. */
export function canStillCommit({ status, createdAt }: OwnPost, now: number): boolean {
  return status === 'screening' && now - createdAt < SUBMISSION_DEADLINE_MS;
}

/** Stored before the call, so that a retry after a lost response or a restart repeats the id. */
export function recordSubmission(
  database: JournalDatabase,
  authorUid: string,
  { entryId, summary, newPostId }: ShareRequest
): Promise<OwnPost> {
  const now = Date.now();
  return database.write(async (orm) => {
    const entryPosts = await orm.select().from(ownPosts).where(eq(ownPosts.confessionId, entryId));
    const previousSubmission = entryPosts.find(
      (post) => post.authorUid === authorUid && post.summary === summary && !isClosedPost(post, now)
    );
    if (previousSubmission?.status === 'screening') {
      // Restarts SUBMISSION_DEADLINE_MS.
      await orm
        .update(ownPosts)
        .set({ createdAt: now })
        .where(eq(ownPosts.postId, previousSubmission.postId));
    }
    if (previousSubmission) return previousSubmission;

    const submission: OwnPost = {
      postId: newPostId,
      confessionId: entryId,
      authorUid,
      summary,
      status: 'screening',
      rejectReason: null,
      prayedCount: 0,
      createdAt: now,
      expiresAt: now + POST_LIFETIME_MS,
    };
    await orm.insert(ownPosts).values(submission).onConflictDoNothing();
    return submission;
  });
}
