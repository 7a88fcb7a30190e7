import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import { isPublicPost } from '@/core/wall/post';
import { createRefusal } from '../platform/callable';
import { getDatabase } from '../platform/firestore';
import { hasErrorCode } from '../platform/hasErrorCode';
import { BANS_COLLECTION } from './collections';
import { getAuthorReference, parsePost } from './postStore';

/** Identical for every post that is not public, so that a stranger cannot learn its status. */
export function createPostNotFoundRefusal() {
  return createRefusal('not-found', 'This prayer is no longer on the wall.');
}

/** For an update of a post, which can be deleted between the read and the write. */
export function rethrowUpdateError(error: unknown): never {
  throw hasErrorCode(error, GrpcStatus.NOT_FOUND) ? createPostNotFoundRefusal() : error;
}

export function assertPostIsPublic(snapshot: DocumentSnapshot): void {
  const post = parsePost(snapshot);
  if (!post || !isPublicPost(post, Date.now())) throw createPostNotFoundRefusal();
}

export async function assertNotBanned(uid: string): Promise<void> {
  const ban = await getDatabase().collection(BANS_COLLECTION).doc(uid).get();
  if (!ban.exists) return;
  throw createRefusal(
    'permission-denied',
    'A moderator has stopped this account from sharing or reporting prayers. Your journal is not affected.'
  );
}

export async function isPostAuthor(postId: string, uid: string): Promise<boolean> {
  return (await getAuthorReference(postId).get()).get('authorUid') === uid;
}
