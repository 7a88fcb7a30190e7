import { isPublicPost, type Post } from './post';

/** Keyed by post id. */
export type PrayedCounts = Record<string, number>;

export type Interactions = {
  prayedIds: Set<string>;
  reportedIds: Set<string>;
  latestCounts: PrayedCounts;
  /** For each mark in flight, the post's count at the tap plus one. */
  optimisticCounts: Map<string, number>;
};

export type FeedItem = { post: Post; prayedCount: number; hasPrayed: boolean; isOwn: boolean };

/** Combines public posts with what only this phone knows about them. */
export function buildFeedItems(
  posts: Post[],
  { prayedIds, reportedIds, latestCounts, optimisticCounts }: Interactions,
  ownIds: Set<string>,
  now: number
): FeedItem[] {
  return (
    posts
      // A summary is empty if a moderator approved a withdrawn post by mistake.
      .filter((post) => isPublicPost(post, now) && post.summary !== '' && !reportedIds.has(post.id))
      .map((post) => ({
        post,
        // Not a sum: the listener can deliver the new count before the request resolves.
        prayedCount: Math.max(
          post.prayedCount,
          latestCounts[post.id] ?? 0,
          optimisticCounts.get(post.id) ?? 0
        ),
        hasPrayed: prayedIds.has(post.id) || optimisticCounts.has(post.id),
        isOwn: ownIds.has(post.id),
      }))
  );
}
