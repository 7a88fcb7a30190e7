import { randomUUID } from 'node:crypto';
import { toUtcDay } from '@/core/time/utcDay';
import { getDatabase } from '@/functions/src/platform/firestore';
import { markPrayed } from '@/functions/src/wall/markPrayed';
import { reportPost } from '@/functions/src/wall/reportPost';
import { withdrawPost } from '@/functions/src/wall/withdrawPost';
import { callAs } from '../support/callables';
import { readPostData, seedPost } from '../support/wallFixtures';

const AUTHOR_UID = 'author';

const firestore = getDatabase();
let postId;
let readerUid;

beforeEach(async () => {
  postId = await seedPost(firestore, { authorUid: AUTHOR_UID });
  readerUid = randomUUID();
});

const readPost = () => readPostData(firestore, postId);
const updatePost = (changes) => firestore.doc(`posts/${postId}`).update(changes);
const prayAs = (uid) => callAs(uid, markPrayed, { postId });
const reportAs = (uid) => callAs(uid, reportPost, { postId, reason: 'spam' });
const withdrawAs = (uid) => callAs(uid, withdrawPost, { postId });

function callAsDistinctUsers(userCount, callAction) {
  return Promise.all(Array.from({ length: userCount }, () => callAction(randomUUID())));
}

describe.each([
  ['markPrayed', prayAs],
  ['reportPost', reportAs],
  ['withdrawPost', withdrawAs],
])('%s input', (_name, callAction) => {
  const NOT_FOUND = { code: 'not-found', message: 'This prayer is no longer on the wall.' };

  test('a signed-out caller is refused', async () => {
    await expect(callAction(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each(['a/marks/b', '', '..', '__name__'])('the id "%s" is refused', async (invalidId) => {
    postId = invalidId;
    await expect(callAction(readerUid)).rejects.toThrow('id is not valid');
  });

  test('a missing post is refused', async () => {
    postId = randomUUID();
    await expect(callAction(readerUid)).rejects.toMatchObject(NOT_FOUND);
  });

  test.each([
    { status: 'held' },
    { status: 'hidden' },
    { status: 'withdrawn' },
    { expiresAt: new Date(1) },
  ])('to a stranger, a post with %j is the same as a missing one', async (changes) => {
    await updatePost(changes);
    await expect(callAction(readerUid)).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('markPrayed', () => {
  test('300 concurrent users give a count of exactly 300', async () => {
    await callAsDistinctUsers(300, prayAs);
    expect((await readPost()).prayedCount).toBe(300);
  });

  test('a repeated call returns the same count', async () => {
    expect(await prayAs(readerUid)).toEqual({ prayedCount: 1 });
    expect(await prayAs(readerUid)).toEqual({ prayedCount: 1 });
  });

  test('concurrent calls by one user count once', async () => {
    await Promise.all([prayAs(readerUid), prayAs(readerUid), prayAs(readerUid)]);
    expect((await readPost()).prayedCount).toBe(1);
  });

  test('the author is refused', async () => {
    await expect(prayAs(AUTHOR_UID)).rejects.toThrow('your own');
  });
});

describe('reportPost', () => {
  test('3 reports by one user hide nothing', async () => {
    for (let attempt = 0; attempt < 3; attempt++) await reportAs(readerUid);
    expect(await readPost()).toMatchObject({ status: 'approved', reportCount: 1 });
  });

  test('3 concurrent reports by distinct users hide the post', async () => {
    await callAsDistinctUsers(3, reportAs);
    expect(await readPost()).toMatchObject({ status: 'hidden', reportCount: 3 });
  });

  test('a post restored by a status edit needs 3 new reports', async () => {
    for (const uid of ['first', 'second', 'third']) await reportAs(uid);
    await updatePost({ status: 'approved' });

    for (const uid of ['first', 'fourth', 'fifth']) await reportAs(uid);
    expect((await readPost()).status).toBe('approved');
    await reportAs('sixth');
    expect((await readPost()).status).toBe('hidden');
  });

  test('the 21st report of a day is refused', async () => {
    await firestore.doc(`quotas/${readerUid}`).set({ day: toUtcDay(Date.now()), reportCount: 19 });
    await reportAs(readerUid);
    postId = await seedPost(firestore);
    await expect(reportAs(readerUid)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('an unknown reason is refused', async () => {
    const call = callAs(readerUid, reportPost, { postId, reason: 'boring' });
    await expect(call).rejects.toThrow('Choose a reason');
  });

  test('the author is refused', async () => {
    await expect(reportAs(AUTHOR_UID)).rejects.toThrow('your own');
  });

  test('a banned user is refused', async () => {
    await firestore.doc(`bans/${readerUid}`).set({});
    await expect(reportAs(readerUid)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('withdrawPost', () => {
  test.each(['approved', 'held', 'hidden', 'withdrawn'])(
    'the author withdraws a post that is %s, which erases its summary',
    async (status) => {
      await updatePost({ status });
      await withdrawAs(AUTHOR_UID);
      expect(await readPost()).toMatchObject({ status: 'withdrawn', summary: '' });
    }
  );

  test('a stranger cannot withdraw a post', async () => {
    await expect(withdrawAs(readerUid)).rejects.toMatchObject({ code: 'permission-denied' });
    expect((await readPost()).status).toBe('approved');
  });
});
