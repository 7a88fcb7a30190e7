import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { deleteAccountData } from '@/functions/src/account/deleteAccountData';
import { getDatabase } from '@/functions/src/platform/firestore';
import { markPrayed } from '@/functions/src/wall/markPrayed';
import { createPost } from '@/functions/src/wall/postStore';
import { reportPost } from '@/functions/src/wall/reportPost';
import { callAs } from '../support/callables';
import { dumpFirestore } from '../support/dumpFirestore';

async function seedPost(authorUid, status = 'approved') {
  const now = Date.now();
  const post = {
    id: randomUUID(),
    summary: 'Please pray for patience.',
    status,
    rejectReason: null,
    prayedCount: 0,
    createdAt: now,
    expiresAt: now + 3_600_000,
  };
  await getDatabase().runTransaction(async (transaction) =>
    createPost(transaction, post, authorUid)
  );
  return post.id;
}

async function markAndReport(uid, postId) {
  await callAs(uid, markPrayed, { postId });
  await callAs(uid, reportPost, { postId, reason: 'spam' });
}

/** Creates a user who has a document in every collection. */
async function seedUser() {
  const uid = randomUUID();
  await Promise.all(['approved', 'held', 'withdrawn'].map((status) => seedPost(uid, status)));
  await markAndReport(uid, await seedPost(randomUUID()));
  await getDatabase().doc(`entitlements/${uid}`).set({ premium: true });
  await getDatabase().doc(`bans/${uid}`).set({});
  return uid;
}

test('the uid is nowhere in Firestore afterwards', async () => {
  const uid = await seedUser();
  expect(await dumpFirestore(getDatabase())).toContain(`quotas/${uid}`);
  await callAs(uid, deleteAccountData, null);
  expect(await dumpFirestore(getDatabase())).not.toContain(uid);
});

test('the user’s post goes with other people’s marks and reports on it', async () => {
  const uid = randomUUID();
  const postId = await seedPost(uid);
  await markAndReport(randomUUID(), postId);
  await callAs(uid, deleteAccountData, {});
  expect(await dumpFirestore(getDatabase())).not.toContain(postId);
});

test('a user with 2,000 marks leaves none', async () => {
  const uid = randomUUID();
  const batch = getDatabase().batch();
  for (let index = 0; index < 2000; index++) {
    batch.set(getDatabase().doc(`posts/post-${index}/marks/${uid}`), { uid });
  }
  await batch.commit();
  await callAs(uid, deleteAccountData, {});
  expect(await dumpFirestore(getDatabase())).not.toContain(uid);
});

test('naming another user deletes nothing of theirs', async () => {
  const otherUid = await seedUser();
  const dumpBefore = await dumpFirestore(getDatabase());
  await callAs(randomUUID(), deleteAccountData, { uid: otherUid });
  expect(await dumpFirestore(getDatabase())).toBe(dumpBefore);
});

test('includeAuthUser also deletes the Auth user', async () => {
  const uid = await seedUser();
  await getAuth().createUser({ uid });
  await callAs(uid, deleteAccountData, { includeAuthUser: true });
  await expect(getAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a signed-out caller is refused', async () => {
  await expect(callAs(null, deleteAccountData, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('includeAuthUser succeeds if the Auth user is already deleted', async () => {
  expect(await callAs('deleted-user', deleteAccountData, { includeAuthUser: true })).toBeNull();
});
