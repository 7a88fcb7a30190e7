import { buildPost } from '@/test/support/wallFixtures';
import { loadCachedPosts, saveCachedPosts } from './wallCache';

function createStore(value = null) {
  return { getItem: async () => value, setItem: async (_key, json) => void (value = json) };
}

test('the cache keeps the first 100 posts', async () => {
  const store = createStore();
  const posts = Array.from({ length: 101 }, () => buildPost());
  await saveCachedPosts(store, posts);
  expect(await loadCachedPosts(store)).toEqual(posts.slice(0, 100));
});

test.each([null, '[{"id":', '[{"id":1}]'])(
  'the stored value %s loads as no posts',
  async (value) => {
    expect(await loadCachedPosts(createStore(value))).toEqual([]);
  }
);
