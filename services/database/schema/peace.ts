import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const checkIns = sqliteTable('check_ins', {
  id: text('id').primaryKey(),
  at: integer('at').notNull(),
  /** Stored rather than derived from `at`, so travel and clock changes move no check-in. */
  localDate: text('local_date').notNull(),
  updatedAt: integer('updated_at').notNull(),
  mood: integer('mood').notNull(),
  calm: integer('calm'),
  tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
  note: text('note'),
});

export type CheckIn = typeof checkIns.$inferSelect;
