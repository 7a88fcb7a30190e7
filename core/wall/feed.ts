import { isPublicPost, type Post } from './post';

export type FeedOrder = 'newest' | 'needsPrayer';

/** The sort keys of a page's last post, as they were when the page was read. */
export type FeedCursor = Pick<Post, 'id' | 'prayedCount' | 'expiresAt'>;
export type FeedPage = { posts: Post[]; nextCursor: FeedCursor | null };

/** A post whose count rose between two reads can be on both pages. It keeps its first index. */
export function flattenPages(pages: FeedPage[]): Post[] {
  const postsById = new Map(pages.flatMap(({ posts }) => posts).map((post) => [post.id, post]));
  return [...postsById.values()];
}

/** Updates a post without reordering. A null or non-public `update` removes it. */
export function applyPostUpdate(pages: FeedPage[], postId: string, update: Post | null) {
  const replacement = update && isPublicPost(update, Date.now()) ? [update] : [];
  return pages.map((page) => ({
    ...page,
    posts: page.posts.flatMap((post) => (post.id === postId ? replacement : [post])),
  }));
}

/** Sorts cached posts as the server's query for `order` would. */
export function sortPosts(posts: Post[], order: FeedOrder): Post[] {
  return [...posts].sort((first, second) =>
    order === 'newest'
      ? second.expiresAt - first.expiresAt
      : first.prayedCount - second.prayedCount || first.expiresAt - second.expiresAt
  );
}
