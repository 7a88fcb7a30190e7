import fc from 'fast-check';
import { buildPost } from '@/test/support/wallFixtures';
import { applyPostUpdate, flattenPages, sortPosts } from './feed';
import { buildFeedItems } from './feedItems';

const NO_INTERACTIONS = {
  prayedIds: new Set(),
  reportedIds: new Set(),
  latestCounts: {},
  optimisticCounts: new Map(),
};

const buildPage = (...ids) => ({ posts: ids.map((id) => buildPost({ id })), nextCursor: null });
const listIds = (pages) => flattenPages(pages).map(({ id }) => id);

function buildItems(posts, interactions = {}) {
  return buildFeedItems(posts, { ...NO_INTERACTIONS, ...interactions }, new Set(), Date.now());
}

test('a post that is on two pages appears once, at its first index', () => {
  expect(listIds([buildPage('a', 'b'), buildPage('c', 'a')])).toEqual(['a', 'b', 'c']);
});

test('no change of count reorders the feed', () => {
  fc.assert(
    fc.property(fc.constantFrom('a', 'b', 'c', 'absent'), fc.nat(), (id, prayedCount) => {
      const pages = [buildPage('a', 'b'), buildPage('c')];
      const updatedPages = applyPostUpdate(pages, id, buildPost({ id, prayedCount }));
      expect(listIds(updatedPages)).toEqual(['a', 'b', 'c']);
    })
  );
});

test.each([
  ['null', null],
  ['hidden', buildPost({ id: 'a', status: 'hidden' })],
])('a %s update removes the post', (_name, update) => {
  expect(listIds(applyPostUpdate([buildPage('a', 'b')], 'a', update))).toEqual(['b']);
});

test('Needs prayer sorts by fewest prayers, then by longest wait', () => {
  const prayedFor = buildPost({ prayedCount: 2, createdAt: 1 });
  const older = buildPost({ createdAt: 2 });
  const newer = buildPost({ createdAt: 3 });
  expect(sortPosts([prayedFor, newer, older], 'needsPrayer')).toEqual([older, newer, prayedFor]);
});

test.each([
  [4, 5],
  [5, 5],
  [7, 7],
])(
  'with a mark in flight from count 4, a server count of %i shows as %i',
  (prayedCount, expected) => {
    const posts = [buildPost({ id: 'a', prayedCount })];
    const [item] = buildItems(posts, { optimisticCounts: new Map([['a', 5]]) });
    expect(item).toMatchObject({ prayedCount: expected, hasPrayed: true });
  }
);

test('a stale page does not lower a count that was already received', () => {
  const [item] = buildItems([buildPost({ id: 'a', prayedCount: 4 })], { latestCounts: { a: 6 } });
  expect(item.prayedCount).toBe(6);
});

test('expired, empty and reported posts yield no item', () => {
  const posts = [buildPost({ expiresAt: 1 }), buildPost({ summary: '' }), buildPost({ id: 'a' })];
  expect(buildItems(posts, { reportedIds: new Set(['a']) })).toEqual([]);
});
