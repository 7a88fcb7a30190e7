import { z } from 'zod/v3';
import type { SubmitPostRequest, SubmitPostResponse } from '@/core/wall/contract';
import { postSchema } from '@/core/wall/post';
import type { Backend } from '../backend/backend';
import { ServerError } from '../backend/ServerError';
import type { JournalDatabase } from '../database/journalDatabase';
import type { StoredValue } from '../database/storedValues';
import { deleteOwnPost, saveServerPost } from './ownPostStore';
import { recordSubmission, type ShareRequest } from './submissions';

export const HAS_ACCEPTED_WALL_RULES: StoredValue<boolean> = {
  key: 'hasAcceptedWallRules',
  schema: z.boolean(),
  defaultValue: false,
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
      // A failed write must not keep the Crisis sheet from opening. syncOwnPosts removes the row.
      await deleteOwnPost(database, postId).catch(() => undefined);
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
