import { z } from 'zod';
import type { SubmitPostRequest, SubmitPostResponse } from '@/core/wall/contract';
import { POST_LIFETIME_MS } from '@/core/wall/limits';
import { isClosedPost, postSchema } from '@/core/wall/post';
import type { Backend } from '../backend/backend';
import { ServerError } from '../backend/ServerError';
import type { JournalDatabase } from '../database/journalDatabase';
import type { OwnPost } from '../database/schema/wall';
import type { StoredValue } from '../database/storedValues';
import {
  deleteOwnPost,
  insertOwnPost,
  listOwnPosts,
  saveServerPost,
  updateOwnPost,
} from './ownPostStore';

export const HAS_ACCEPTED_WALL_RULES: StoredValue<boolean> = {
  key: 'hasAcceptedWallRules',
  schema: z.boolean(),
  defaultValue: false,
};

export type ShareRequest = {
  entryId: string;
  summary: string;
  /** Ignored when the request repeats an earlier one. */
  newPostId: string;
};

/** Submits an approved summary. `entryId` is stored on the phone and is never sent. */
export async function sharePrayer(
  database: JournalDatabase,
  backend: Backend,
  request: ShareRequest
): Promise<SubmitPostResponse> {
  const { postId, status } = await recordSubmission(database, await backend.signIn(), request);
  const body: SubmitPostRequest = { id: postId, summary: request.summary, approved: true };
  try {
    const response = await backend.callFunction<SubmitPostResponse>('submitPost', body);
    if (response.crisis) {
      await deleteOwnPost(database, postId);
    } else {
      // The uid is read again, because the call replaces one that the server no longer knows.
      await saveServerPost(database, await backend.signIn(), postSchema.parse(response));
    }
    return response;
  } catch (error) {
    // After any other failure the post may exist, so the row stays until syncOwnPosts resolves it.
    const isRefused = error instanceof ServerError && error.code === 'refused';
    if (isRefused && status === 'screening') await deleteOwnPost(database, postId);
    throw error;
  }
}

/** Stored before the call, so that a retry after a lost response or a restart repeats the id. */
async function recordSubmission(
  database: JournalDatabase,
  authorUid: string,
  { entryId, summary, newPostId }: ShareRequest
): Promise<OwnPost> {
  const now = Date.now();
  const previousSubmission = (await listOwnPosts(database)).find(
    (post) =>
      post.authorUid === authorUid &&
      post.confessionId === entryId &&
      post.summary === summary &&
      !isClosedPost(post, now)
  );
  if (previousSubmission?.status === 'screening') {
    // Restarts the deadline after which syncOwnPosts deletes an unconfirmed row.
    await updateOwnPost(database, previousSubmission.postId, { createdAt: now });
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
  await insertOwnPost(database, submission);
  return submission;
}
