import { z } from 'zod/v3';

export const POSTS_COLLECTION = 'posts';
export const POST_AUTHORS_COLLECTION = 'postAuthors';

/**
 * Timestamps are Unix milliseconds. A post holds nothing about its author. The fields that a
 * moderator edits have fallbacks, so that one mistyped value cannot fail a whole page.
 */
export const postSchema = z.object({
  id: z.string(),
  /** Empty on the server once the post is withdrawn, or rejected for its content. */
  summary: z.string().catch(''),
  status: z
    .enum(['screening', 'approved', 'held', 'rejected', 'withdrawn', 'hidden'])
    .catch('hidden'),
  rejectReason: z.string().nullable().catch(null),
  prayedCount: z.number(),
  createdAt: z.number(),
  expiresAt: z.number(),
});

export type Post = z.infer<typeof postSchema>;
export type PostStatus = Post['status'];

/** The part of Timestamp that the client SDK and the Admin SDK have in common. */
type Timestamp = { toMillis(): number };

export function parsePostDocument(
  id: string,
  data: { createdAt?: Timestamp; expiresAt?: Timestamp }
): Post {
  const createdAt = data.createdAt?.toMillis();
  return postSchema.parse({ ...data, id, createdAt, expiresAt: data.expiresAt?.toMillis() });
}

type PostState = Pick<Post, 'status' | 'expiresAt'>;

export function isPublicPost({ status, expiresAt }: PostState, now: number): boolean {
  return status === 'approved' && expiresAt > now;
}

/** Whether the post counts toward MAX_ACTIVE_POSTS. */
export function isActivePost({ status, expiresAt }: PostState, now: number): boolean {
  return (status === 'approved' || status === 'held') && expiresAt > now;
}

/** Whether the post can no longer become public. Any other post can be withdrawn. */
export function isClosedPost({ status, expiresAt }: PostState, now: number): boolean {
  return status === 'rejected' || status === 'withdrawn' || expiresAt <= now;
}
