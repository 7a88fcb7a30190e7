import { randomUUID } from 'node:crypto';
import { DAY_MS, toUtcDay } from '@/core/time/utcDay';
import { getDatabase } from '@/functions/src/platform/firestore';
import { submitPost } from '@/functions/src/wall/submitPost';
import { withdrawPost } from '@/functions/src/wall/withdrawPost';
import { callAs } from '../support/callables';
import { dumpFirestore } from '../support/dumpFirestore';
import {
  listPostsByAuthor,
  ORDINARY_SUMMARY,
  readPostData,
  seedPost,
} from '../support/wallFixtures';

const PHONE_SUMMARY = 'Please pray for my marriage. Call me on 415 555 0134.';
const CRISIS_SUMMARY = 'I am going to kill myself tonight.';

const firestore = getDatabase();
let uid;

beforeEach(() => {
  uid = randomUUID();
});

function submitSummary(overrides = {}, callerUid = uid) {
  const request = { id: randomUUID(), summary: ORDINARY_SUMMARY, approved: true, ...overrides };
  return callAs(callerUid, submitPost, request);
}

function seedUsage(usage) {
  return firestore.doc(`quotas/${uid}`).set({ day: toUtcDay(Date.now()), ...usage });
}

async function readUsage() {
  return (await firestore.doc(`quotas/${uid}`).get()).data();
}

function seedOwnPosts(overridesList) {
  return Promise.all(
    overridesList.map((fields) => seedPost(firestore, { authorUid: uid, ...fields }))
  );
}

describe('screening', () => {
  test('an approved post stores the summary and nothing about its author', async () => {
    const { id } = await submitSummary();
    expect(await readPostData(firestore, id)).toEqual({
      summary: ORDINARY_SUMMARY,
      status: 'approved',
      rejectReason: null,
      prayedCount: 0,
      reportCount: 0,
      createdAt: expect.anything(),
      expiresAt: expect.anything(),
    });
  });

  test('a post expires 30 days after it is created', async () => {
    const { createdAt, expiresAt } = await readPostData(firestore, (await submitSummary()).id);
    expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(30 * DAY_MS);
  });

  test('a phone number is rejected, and only the cleaned summary is stored', async () => {
    const response = await submitSummary({ summary: PHONE_SUMMARY });
    expect(response).toMatchObject({ status: 'rejected', rejectReason: 'identifying details' });
    expect(response.summary).toMatch(/^Please pray for my marriage\.\D*$/);
    expect((await readPostData(firestore, response.id)).summary).toBe(response.summary);
  });

  test('nothing is stored of a harmful summary', async () => {
    const summary = 'Immigrants are filthy vermin and should all be driven out of this country.';
    const response = await submitSummary({ summary });
    expect(response).toMatchObject({
      status: 'rejected',
      rejectReason: 'harmful content',
      summary: '',
    });
    expect(await dumpFirestore(firestore)).not.toContain('vermin');
  });

  test('a summary that screening cannot read is held', async () => {
    const summary = 'Молитесь, пожалуйста, за мою семью и за мир в доме.';
    expect(await submitSummary({ summary })).toMatchObject({ status: 'held', summary });
  });
});

describe('self-harm', () => {
  test('a crisis stores no post and uses no quota', async () => {
    const response = await submitSummary({ summary: CRISIS_SUMMARY });
    expect(response).toMatchObject({ crisis: true, status: 'rejected', summary: '' });
    expect(await dumpFirestore(firestore)).not.toMatch(new RegExp(`${uid}|${response.id}`));
  });

  test('a crisis is detected before a ban or a limit', async () => {
    await firestore.doc(`bans/${uid}`).set({});
    await seedUsage({ postCount: 3, rejectionCount: 10 });
    expect(await submitSummary({ summary: CRISIS_SUMMARY })).toMatchObject({ crisis: true });
  });

  test('a bereavement by suicide is approved, with the crisis line offered', async () => {
    const summary = 'Please pray for our family. My uncle took his own life last spring.';
    const expected = { status: 'approved', crisis: false, hasConcern: true };
    expect(await submitSummary({ summary })).toMatchObject(expected);
  });
});

describe('invalid input', () => {
  test.each([
    ['9 characters', { summary: 'Pray, now' }, 'at least 10'],
    ['padding with spaces', { summary: 'Pray          ' }, 'at least 10'],
    ['280 letters and an emoji', { summary: `${'a'.repeat(280)}🙏` }, 'this is 1 over'],
    ['approved: false', { approved: false }, 'Tick the box'],
    ['no approval', { approved: undefined }, 'Tick the box'],
    ['an id with a slash', { id: `${randomUUID()}/marks/x` }, 'id is not valid'],
    ['an extra field', { status: 'approved' }, 'could not read'],
  ])('%s is refused with its cause', async (_name, overrides, expectedMessage) => {
    await expect(submitSummary(overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(expectedMessage),
    });
  });

  test('279 letters and an emoji are within the length limit', async () => {
    await submitSummary({ summary: `${'a'.repeat(279)}🙏` });
    expect(await listPostsByAuthor(firestore, uid)).toHaveLength(1);
  });

  test('a signed-out caller is refused', async () => {
    await expect(submitSummary({}, null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a banned user is refused', async () => {
    await firestore.doc(`bans/${uid}`).set({});
    await expect(submitSummary()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('retries', () => {
  test('a repeated id returns the stored post and is charged once', async () => {
    const firstResponse = await submitSummary();
    expect(await submitSummary({ id: firstResponse.id })).toEqual(firstResponse);
    expect((await readUsage()).postCount).toBe(1);
  });

  test('a retry of the last post of the day is not refused', async () => {
    await seedUsage({ postCount: 2 });
    const { id } = await submitSummary();
    expect((await submitSummary({ id })).status).toBe('approved');
  });

  test('a retry does not restore a hidden post', async () => {
    const [id] = await seedOwnPosts([{ status: 'hidden' }]);
    expect((await submitSummary({ id })).status).toBe('hidden');
  });

  test("another user's id is refused", async () => {
    const id = await seedPost(firestore, { status: 'held' });
    await expect(submitSummary({ id })).rejects.toMatchObject({ code: 'already-exists' });
  });
});

describe('limits', () => {
  test('10 concurrent submissions by one user give exactly 3 posts', async () => {
    const results = await Promise.allSettled(Array.from({ length: 10 }, () => submitSummary()));
    const refusalCodes = results.flatMap(({ reason }) => reason?.code ?? []);
    expect(refusalCodes).toEqual(Array(7).fill('resource-exhausted'));
    expect(await listPostsByAuthor(firestore, uid)).toHaveLength(3);
  });

  test('approved and held posts count toward the 3 active posts', async () => {
    await seedOwnPosts([{ status: 'approved' }, { status: 'approved' }, { status: 'held' }]);
    await expect(submitSummary()).rejects.toThrow('3 of your places');
  });

  test.each([
    { status: 'withdrawn' },
    { status: 'hidden' },
    { status: 'rejected' },
    { expiresAt: 1 },
  ])('a post with %j is not active', async (overrides) => {
    await seedOwnPosts([{}, {}, overrides]);
    expect((await submitSummary()).status).toBe('approved');
  });

  test('withdrawing does not refund a daily post', async () => {
    await seedUsage({ postCount: 2 });
    await callAs(uid, withdrawPost, { postId: (await submitSummary()).id });
    await expect(submitSummary()).rejects.toThrow('3 prayers today');
  });

  test('a rejection is counted separately from posts', async () => {
    await submitSummary({ summary: PHONE_SUMMARY });
    expect(await readUsage()).toMatchObject({ postCount: 0, rejectionCount: 1 });
  });

  test('after 10 rejections in a day, any submission is refused', async () => {
    await seedUsage({ rejectionCount: 10 });
    await expect(submitSummary()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test("the previous day's usage does not count", async () => {
    await seedUsage({ day: toUtcDay(Date.now() - DAY_MS), postCount: 3 });
    expect((await submitSummary()).status).toBe('approved');
  });
});
