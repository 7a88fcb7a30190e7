import { FieldValue } from 'firebase-admin/firestore';
import { postRequestSchema, type MarkPrayedResponse } from '@/core/wall/contract';
import { createRefusal, defineCallable } from '../platform/callable';
import { getDatabase } from '../platform/firestore';
import { MARKS_COLLECTION } from './collections';
import { getPostReference } from './postStore';
import { assertPostIsPublic, isPostAuthor, rethrowUpdateError } from './preconditions';

export const markPrayed = defineCallable(
  postRequestSchema,
  async ({ postId }, uid): Promise<MarkPrayedResponse> => {
    // Read outside the transaction: concurrent transactions that read the post abort each other.
    const [post, isAuthor] = await Promise.all([
      getPostReference(postId).get(),
      isPostAuthor(postId, uid),
    ]);
    assertPostIsPublic(post);
    if (isAuthor) {
      throw createRefusal('failed-precondition', 'This prayer is your own, so only others count.');
    }
    const isCreated = await createMark(postId, uid);
    return { prayedCount: post.get('prayedCount') + (isCreated ? 1 : 0) };
  }
);

/** Resolves to false if the mark already exists. */
async function createMark(postId: string, uid: string): Promise<boolean> {
  const postReference = getPostReference(postId);
  const markReference = postReference.collection(MARKS_COLLECTION).doc(uid);
  try {
    return await getDatabase().runTransaction(async (transaction) => {
      if ((await transaction.get(markReference)).exists) return false;
      transaction.create(markReference, { uid, postId, createdAt: FieldValue.serverTimestamp() });
      transaction.update(postReference, { prayedCount: FieldValue.increment(1) });
      return true;
    });
  } catch (error) {
    rethrowUpdateError(error);
  }
}
