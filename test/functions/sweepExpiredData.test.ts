import { DAY_MS } from '@/core/time/utcDay';
import { getDatabase } from '@/functions/src/platform/firestore';
import { SWEEP_PAGE_SIZE, sweepExpiredData } from '@/functions/src/wall/sweepExpiredData';
import { dumpFirestore } from '../support/dumpFirestore';
import { seedPost } from '../support/wallFixtures';

const EXPIRED = { expiresAt: Date.now() - 1 };

const firestore = getDatabase();

const runSweep = () => sweepExpiredData.run({});

async function seedPostWithActivity(overrides, markCount = 1) {
  const postId = await seedPost(firestore, overrides);
  const batch = firestore.batch();
  for (let index = 0; index < markCount; index++) {
    batch.set(firestore.doc(`posts/${postId}/marks/user${index}`), { uid: `user${index}`, postId });
  }
  batch.set(firestore.doc(`reports/${postId}_user0`), { uid: 'user0', postId, reason: 'spam' });
  await batch.commit();
  return postId;
}

afterEach(async () => {
  for (const collection of await firestore.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
});

test('an expired post is deleted with several pages of marks, its reports and its author record', async () => {
  await seedPostWithActivity(EXPIRED, 450);
  await runSweep();
  expect(await dumpFirestore(firestore)).toBe('');
});

test('more than one page of expired posts is deleted', async () => {
  await Promise.all(
    Array.from({ length: SWEEP_PAGE_SIZE * 2 + 1 }, () => seedPost(firestore, EXPIRED))
  );
  await runSweep();
  expect(await dumpFirestore(firestore)).toBe('');
});

test('an interrupted deletion is completed', async () => {
  const postId = await seedPostWithActivity(EXPIRED);
  await firestore.doc(`posts/${postId}`).delete();
  await runSweep();
  expect(await dumpFirestore(firestore)).toBe('');
});

test('an expired quota counter is deleted', async () => {
  await firestore.doc('quotas/user0').set({ expiresAt: new Date(EXPIRED.expiresAt) });
  await runSweep();
  expect(await dumpFirestore(firestore)).toBe('');
});

test('current posts, current quota counters and bans are unchanged', async () => {
  await seedPostWithActivity({});
  await firestore.doc('quotas/user0').set({ expiresAt: new Date(Date.now() + DAY_MS) });
  await firestore.doc('bans/user0').set({ note: 'spam' });
  const expectedDump = await dumpFirestore(firestore);
  await runSweep();
  expect(await dumpFirestore(firestore)).toBe(expectedDump);
});
