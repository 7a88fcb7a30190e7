import { buildPost } from '@/test/support/wallFixtures';
import { getPostUsage } from './postUsage';

const CREATED_AT = Date.parse('2027-03-01T23:59:00Z');

const buildPosts = (statuses) =>
  statuses.map((status) => buildPost({ status, createdAt: CREATED_AT }));

test('a withdrawn post is not active but still counts toward the daily limit', () => {
  const usage = getPostUsage(buildPosts(['approved', 'held', 'withdrawn']), CREATED_AT);
  expect(usage).toEqual({ activeCount: 2, isDailyLimitReached: true });
});

test('the daily limit resets at midnight UTC', () => {
  const usage = getPostUsage(buildPosts(Array(3).fill('approved')), CREATED_AT + 60_000);
  expect(usage.isDailyLimitReached).toBe(false);
});

test.each([
  [9, false],
  [10, true],
])('after %i rejections, isDailyLimitReached is %s', (rejectionCount, expected) => {
  const usage = getPostUsage(buildPosts(Array(rejectionCount).fill('rejected')), CREATED_AT);
  expect(usage.isDailyLimitReached).toBe(expected);
});
