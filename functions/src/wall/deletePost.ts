import { getDatabase } from '../platform/firestore';
import { MARKS_COLLECTION, REPORTS_COLLECTION } from './collections';
import { deleteInPages } from './deleteInPages';
import { getAuthorReference, getPostReference } from './postStore';

/** Deletes a post with its marks, reports and author record. Safe to repeat and to interrupt. */
export async function deletePost(postId: string): Promise<void> {
  const postReference = getPostReference(postId);
  // First, so that no mark or report can be added during the deletion.
  await postReference.delete();
  await Promise.all([
    deleteInPages(postReference.collection(MARKS_COLLECTION)),
    deleteInPages(getDatabase().collection(REPORTS_COLLECTION).where('postId', '==', postId)),
  ]);
  // Last, because callers find an interrupted deletion by its author record.
  await getAuthorReference(postId).delete();
}
