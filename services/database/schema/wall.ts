import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last known state of each of the user's posts, and its link to an entry. */
export const ownPosts = sqliteTable('own_posts', {
  postId: text('post_id').primaryKey(),
  /** Never sent, so the server cannot learn which entry a post came from. */
  confessionId: text('confession_id'),
  authorUid: text('author_uid').notNull(),
  summary: text('summary').notNull(),
  status: text('status', {
    enum: ['screening', 'approved', 'held', 'rejected', 'withdrawn', 'hidden'],
  }).notNull(),
  rejectReason: text('reject_reason'),
  prayedCount: integer('prayed_count').notNull(),
  createdAt: integer('created_at').notNull(),
  expiresAt: integer('expires_at').notNull(),
});

export const prayerMarks = sqliteTable('prayer_marks', {
  postId: text('post_id').primaryKey(),
  createdAt: integer('created_at').notNull(),
});

export const postReports = sqliteTable('post_reports', {
  postId: text('post_id').primaryKey(),
  reason: text('reason', { enum: ['harmful', 'identifying', 'spam', 'other'] }).notNull(),
  createdAt: integer('created_at').notNull(),
});

export type OwnPost = typeof ownPosts.$inferSelect;
