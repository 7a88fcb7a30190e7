import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { isActivePost, parsePostDocument, type Post } from '@/core/wall/post';
import { getDatabase } from '../platform/firestore';
import { POST_AUTHORS_COLLECTION, POSTS_COLLECTION } from './collections';

export function getPostReference(postId: string) {
  return getDatabase().collection(POSTS_COLLECTION).doc(postId);
}

export function getAuthorReference(postId: string) {
  return getDatabase().collection(POST_AUTHORS_COLLECTION).doc(postId);
}

/** Returns null if the document does not exist. */
export function parsePost(snapshot: DocumentSnapshot): Post | null {
  const data = snapshot.data();
  return data ? parsePostDocument(snapshot.id, data) : null;
}

export function createPost(transaction: Transaction, { id, ...fields }: Post, authorUid: string) {
  const timestamps = {
    createdAt: Timestamp.fromMillis(fields.createdAt),
    expiresAt: Timestamp.fromMillis(fields.expiresAt),
  };
  transaction.create(getPostReference(id), { ...fields, ...timestamps, reportCount: 0 });
  transaction.create(getAuthorReference(id), { authorUid, ...timestamps });
}

/** Reads the posts themselves, because a stored counter would miss a moderator's status edit. */
export async function countActivePosts(transaction: Transaction, uid: string): Promise<number> {
  const authorRecords = await transaction.get(
    getDatabase().collection(POST_AUTHORS_COLLECTION).where('authorUid', '==', uid)
  );
  if (authorRecords.empty) return 0;
  // Read outside the transaction, so that it locks no post that others are praying for.
  const snapshots = await getDatabase().getAll(
    ...authorRecords.docs.map(({ id }) => getPostReference(id))
  );
  return snapshots.map(parsePost).filter((post) => post && isActivePost(post, Date.now())).length;
}
