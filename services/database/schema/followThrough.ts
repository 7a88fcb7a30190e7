import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const keptSteps = sqliteTable('kept_steps', {
  id: text('id').primaryKey(),
  confessionId: text('confession_id').notNull(),
  status: text('status', { enum: ['open', 'done', 'dismissed'] }).notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  text: text('text').notNull(),
});

/** One row for each visited page of an unfinished examination. The latest is the current page. */
export const examinationAnswers = sqliteTable('examination_answers', {
  examinationId: text('examination_id').notNull(),
  pageId: text('page_id').notNull(),
  updatedAt: integer('updated_at').notNull(),
  questionIds: text('question_ids', { mode: 'json' }).$type<string[]>().notNull(),
  note: text('note').notNull(),
});

/** Holds at most one row: when entries were last brought to a pastor or priest. */
export const pastoralVisits = sqliteTable('pastoral_visit', {
  id: integer('id').primaryKey(),
  visitedAt: integer('visited_at').notNull(),
});

export type KeptStep = typeof keptSteps.$inferSelect;
