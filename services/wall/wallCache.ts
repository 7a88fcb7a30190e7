import { z } from 'zod/v3';
import { postSchema, type Post } from '@/core/wall/post';
import type { KeyValueStore } from '../system';

// The store is unencrypted, so it holds only what any reader sees: no ownership, mark or report.
const STORAGE_KEY = 'hyssop.wall';
const MAX_CACHED_POSTS = 100;

export async function loadCachedPosts(store: KeyValueStore): Promise<Post[]> {
  try {
    return z.array(postSchema).parse(JSON.parse((await store.getItem(STORAGE_KEY)) ?? '[]'));
  } catch {
    // The next successful read of the wall replaces an unreadable cache.
    return [];
  }
}

export async function saveCachedPosts(store: KeyValueStore, posts: Post[]): Promise<void> {
  try {
    await store.setItem(STORAGE_KEY, JSON.stringify(posts.slice(0, MAX_CACHED_POSTS)));
  } catch {
    // The cache holds none of the user's data, and the wall works without it.
  }
}
