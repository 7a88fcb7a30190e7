import { desc, eq } from 'drizzle-orm';
import type { Post } from '@/core/wall/post';
import type { JournalDatabase } from '../database/journalDatabase';
import { ownPosts, type OwnPost } from '../database/schema/wall';

/** Newest first. Includes the posts of any earlier uid, which can no longer be withdrawn. */
export function listOwnPosts(database: JournalDatabase): Promise<OwnPost[]> {
  return database.read((orm) => orm.select().from(ownPosts).orderBy(desc(ownPosts.createdAt)));
}

export async function updateOwnPost(
  database: JournalDatabase,
  postId: string,
  changes: Partial<OwnPost>
): Promise<void> {
  await database.write((orm) =>
    orm.update(ownPosts).set(changes).where(eq(ownPosts.postId, postId))
  );
}

export async function deleteOwnPost(database: JournalDatabase, postId: string): Promise<void> {
  await database.write((orm) => orm.delete(ownPosts).where(eq(ownPosts.postId, postId)));
}

/** Stores the server's state of a post, keeping its entry link. Resolves to whether it changed. */
export function saveServerPost(
  database: JournalDatabase,
  authorUid: string,
  { id: postId, ...fields }: Post
): Promise<boolean> {
  return database.write(async (orm) => {
    const matchesId = eq(ownPosts.postId, postId);
    const storedPost = await orm.select().from(ownPosts).where(matchesId).get();
    if (!storedPost) {
      await orm.insert(ownPosts).values({ postId, authorUid, ...fields });
      return true;
    }
    const isUnchanged =
      storedPost.status === fields.status && storedPost.prayedCount === fields.prayedCount;
    // Withdrawal is final, so any other status comes from a read that started before it.
    if (isUnchanged || storedPost.status === 'withdrawn') return false;

    // The server erases a withdrawn summary. The author keeps their copy.
    const summary = fields.status === 'withdrawn' ? storedPost.summary : fields.summary;
    await orm
      .update(ownPosts)
      .set({ ...fields, summary, authorUid })
      .where(matchesId);
    return true;
  });
}
