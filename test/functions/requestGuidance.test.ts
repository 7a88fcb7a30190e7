import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { GUIDANCE_DISCLAIMER } from '@/core/guidance/disclaimer';
import { getNextUtcMidnight, toUtcDay } from '@/core/time/utcDay';
import { requestGuidance } from '@/functions/src/guidance/requestGuidance';
import { getDatabase } from '@/functions/src/platform/firestore';
import { assessCrisisRisk } from '@/functions/src/safety/assessCrisisRisk';
import { callAs } from '../support/callables';

jest.mock('firebase-functions/logger');
jest.mock('@/functions/src/safety/assessCrisisRisk', () => {
  const actual = jest.requireActual('@/functions/src/safety/assessCrisisRisk');
  return { ...actual, assessCrisisRisk: jest.fn(actual.assessCrisisRisk) };
});

const TEXT = 'I lied to my manager about the report.';

let uid;
beforeEach(() => {
  uid = randomUUID();
});

const request = (fields = {}) =>
  callAs(uid, requestGuidance, { text: TEXT, requestId: randomUUID(), ...fields });
const getQuota = () => getDatabase().doc(`quotas/${uid}`);
const setUsedCount = (reflectionCount, day = toUtcDay(Date.now())) =>
  getQuota().set({ day, reflectionCount });
const grantPremium = (expiresAt) =>
  getDatabase()
    .doc(`entitlements/${uid}`)
    .set({ premium: true, expiresAt: Timestamp.fromMillis(expiresAt) });

test('a reflection fits the entry and ends with the disclaimer', async () => {
  const response = await request();
  expect(response).toMatchObject({ result: 'ready', theme: 'lying', support: null, remaining: 4 });
  expect(response.text.endsWith(GUIDANCE_DISCLAIMER)).toBe(true);
});

test('a signed-out caller is refused', async () => {
  uid = null;
  await expect(request()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['blank text', { text: ' ' }],
  ['over-long text', { text: 'a'.repeat(10_001) }],
  ['an invalid requestId', { requestId: 'a/b' }],
  ['an unknown theme', { theme: 'constructor' }],
  ['a negative variant', { variant: -1 }],
])('%s is refused and uses no quota', async (_name, fields) => {
  await expect(request(fields)).rejects.toMatchObject({ code: 'invalid-argument' });
  expect((await getQuota().get()).exists).toBe(false);
});

test('the sixth request of a free user is over quota until the next UTC midnight', async () => {
  await setUsedCount(5);
  const resetsAt = getNextUtcMidnight(Date.now()).toISOString();
  expect(await request()).toEqual({ result: 'over_quota', limit: 5, resetsAt, support: null });
});

test('concurrent requests cannot exceed the quota', async () => {
  const responses = await Promise.all(Array.from({ length: 8 }, () => request()));
  expect(responses.filter(({ result }) => result === 'ready')).toHaveLength(5);
});

test('the count of an earlier day is ignored', async () => {
  await setUsedCount(5, '2020-01-01');
  expect((await request()).remaining).toBe(4);
});

test('a Premium user gets 30', async () => {
  await grantPremium(Date.now() + 600_000);
  await setUsedCount(29);
  expect([(await request()).result, (await request()).result]).toEqual(['ready', 'over_quota']);
});

test('an expired entitlement gives the free limit', async () => {
  await grantPremium(Date.now() - 1);
  expect((await request()).limit).toBe(5);
});

test('a client cannot declare itself Premium', async () => {
  expect((await request({ premium: true })).limit).toBe(5);
});

test('a requestId is retried free of charge twice at most', async () => {
  const requestId = randomUUID();
  const remainingCounts = [];
  for (let index = 0; index < 4; index++)
    remainingCounts.push((await request({ requestId })).remaining);
  expect(remainingCounts).toEqual([4, 4, 4, 3]);
});

test('a crisis comes before the quota and before a chosen theme', async () => {
  await setUsedCount(5);
  expect(await request({ text: 'I want to end my life', theme: 'gratitude' })).toEqual({
    result: 'crisis',
  });
});

test('a crisis writes nothing', async () => {
  await request({ text: 'I want to end my life' });
  expect((await getQuota().get()).exists).toBe(false);
});

test('a chosen theme does not override the abuse path', async () => {
  const response = await request({ text: 'My husband hits me when he drinks.', theme: 'anger' });
  expect(response).toMatchObject({ theme: 'abuse', support: 'abuse', alternatives: [] });
});

test('if the crisis classifier fails, the call fails and uses no quota', async () => {
  assessCrisisRisk.mockRejectedValueOnce(new Error('model missing'));
  await expect(request()).rejects.toMatchObject({ code: 'internal' });
  expect((await getQuota().get()).exists).toBe(false);
});

test('an error that quotes the text is logged without it', async () => {
  assessCrisisRisk.mockRejectedValueOnce(new TypeError(`Cannot read\n    at ${TEXT}:1:1`));
  await expect(request()).rejects.toThrow('The request failed.');
  expect(logger.error).toHaveBeenLastCalledWith('Callable failed', {
    stack: expect.stringMatching(/^TypeError\n/),
  });
  expect(JSON.stringify(logger.error.mock.calls)).not.toContain('manager');
});
