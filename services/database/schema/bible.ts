import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A verse can have several notes, for example after two journals are merged by a restore. */
export const verseNotes = sqliteTable('verse_notes', {
  id: text('id').primaryKey(),
  /** A canonical reference to one verse, such as "John 3:16". */
  ref: text('ref').notNull(),
  updatedAt: integer('updated_at').notNull(),
  text: text('text').notNull(),
});

export const planProgress = sqliteTable('plan_progress', {
  planId: text('plan_id').notNull(),
  day: integer('day').notNull(),
  doneAt: integer('done_at').notNull(),
  localDate: text('local_date').notNull(),
});

export type VerseNote = typeof verseNotes.$inferSelect;
