import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { flattenPages, sortPosts } from '@/core/wall/feed';
import { WALL_PAGE_SIZE } from '@/core/wall/limits';
import { fetchAuthoredPostIds, fetchFeedPage, subscribeToPost } from '@/firebase/wallQueries';
import { getDatabase } from '@/functions/src/platform/firestore';
import { markPrayed } from '@/functions/src/wall/markPrayed';
import { reportPost } from '@/functions/src/wall/reportPost';
import { submitPost } from '@/functions/src/wall/submitPost';
import { callAs } from '../support/callables';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { buildPost, ORDINARY_SUMMARY, seedPost } from '../support/wallFixtures';

const adminFirestore = getDatabase();
let environment;
let firestore;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

beforeEach(async () => {
  await environment.clearFirestore();
  firestore = environment.authenticatedContext('reader').firestore();
});

afterAll(() => environment.cleanup());

async function seedPosts(postCount, getOverrides) {
  const posts = Array.from({ length: postCount }, (_, index) => buildPost(getOverrides(index)));
  await Promise.all(posts.map((post) => seedPost(adminFirestore, post)));
  return posts;
}

async function fetchAllPages(order) {
  const pages = [await fetchFeedPage(firestore, order, null)];
  while (pages.at(-1).nextCursor) {
    pages.push(await fetchFeedPage(firestore, order, pages.at(-1).nextCursor));
  }
  return pages;
}

describe.each(['newest', 'needsPrayer'])('the %s feed', (order) => {
  const now = Date.now();

  test('returns every post in order, one page at a time', async () => {
    const posts = await seedPosts(45, (index) => ({
      createdAt: now - index,
      prayedCount: index % 4,
    }));
    const pages = await fetchAllPages(order);
    expect(pages.map((page) => page.posts.length)).toEqual([WALL_PAGE_SIZE, WALL_PAGE_SIZE, 5]);
    expect(flattenPages(pages)).toEqual(sortPosts(posts, order));
  });

  test('skips no post when the sort keys are equal', async () => {
    await seedPosts(25, () => ({ createdAt: now }));
    expect(flattenPages(await fetchAllPages(order))).toHaveLength(25);
  });

  test('omits expired and unapproved posts', async () => {
    await seedPost(adminFirestore, { expiresAt: now - 1 });
    await seedPost(adminFirestore, { status: 'held' });
    expect(await fetchFeedPage(firestore, order, null)).toEqual({ posts: [], nextCursor: null });
  });
});

test('a post that was submitted, prayed for and reported shows a stranger no uid', async () => {
  const postId = randomUUID();
  await callAs('uid-author', submitPost, { id: postId, summary: ORDINARY_SUMMARY, approved: true });
  await callAs('uid-intercessor', markPrayed, { postId });
  await callAs('uid-reporter', reportPost, { postId, reason: 'other' });
  const snapshot = await getDoc(doc(firestore, 'posts', postId));
  expect(JSON.stringify(snapshot.data())).not.toMatch(/uid/i);
});

test('an author lists only their own post ids', async () => {
  const ownId = await seedPost(adminFirestore, { authorUid: 'reader', status: 'held' });
  await seedPost(adminFirestore);
  expect(await fetchAuthoredPostIds(firestore, 'reader')).toEqual([ownId]);
});

test("a stranger's listener receives null when the post is hidden", async () => {
  const postId = await seedPost(adminFirestore);
  const statuses = [];
  await new Promise((resolve) => {
    subscribeToPost(firestore, postId, (post) => {
      statuses.push(post?.status ?? null);
      if (post) adminFirestore.doc(`posts/${postId}`).update({ status: 'hidden' });
      else resolve();
    });
  });
  expect(statuses).toEqual(['approved', null]);
});
