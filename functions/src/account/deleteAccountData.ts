import { deleteAccountRequestSchema } from '@/core/account/deletion';
import { ENTITLEMENTS_COLLECTION } from '../billing/entitlementStore';
import { defineCallable } from '../platform/callable';
import { QUOTAS_COLLECTION } from '../platform/dailyUsage';
import { getDatabase } from '../platform/firestore';
import { hasErrorCode } from '../platform/hasErrorCode';
import {
  BANS_COLLECTION,
  MARKS_COLLECTION,
  POST_AUTHORS_COLLECTION,
  REPORTS_COLLECTION,
} from '../wall/collections';
import { deleteInPages } from '../wall/deleteInPages';
import { deletePost } from '../wall/deletePost';

const COLLECTIONS_KEYED_BY_UID = [QUOTAS_COLLECTION, BANS_COLLECTION, ENTITLEMENTS_COLLECTION];

/** Deletes every document that holds the caller's uid. Safe to repeat and to interrupt. */
export const deleteAccountData = defineCallable(
  deleteAccountRequestSchema,
  async (request, uid) => {
    await deleteUserDocuments(uid);
    if (request?.includeAuthUser) await deleteAuthUser(uid);
    return null;
  },
  // Longer than the app waits, so that a large deletion is complete when the app retries.
  { timeoutSeconds: 300 }
);

async function deleteAuthUser(uid: string): Promise<void> {
  const { getAuth } = await import('firebase-admin/auth');
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    // A token outlives its user, so a retry after a lost response gets this far.
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

async function deleteUserDocuments(uid: string): Promise<void> {
  const database = getDatabase();
  const authorRecords = await database
    .collection(POST_AUTHORS_COLLECTION)
    .where('authorUid', '==', uid)
    .get();
  await Promise.all(authorRecords.docs.map(({ id }) => deletePost(id)));

  // The counts on other people's posts stay: they name nobody.
  await Promise.all([
    deleteInPages(database.collectionGroup(MARKS_COLLECTION).where('uid', '==', uid)),
    deleteInPages(database.collection(REPORTS_COLLECTION).where('uid', '==', uid)),
  ]);
  await Promise.all(
    COLLECTIONS_KEYED_BY_UID.map((name) => database.collection(name).doc(uid).delete())
  );
}
