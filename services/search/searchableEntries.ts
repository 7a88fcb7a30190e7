import { integer, sqliteView, text } from 'drizzle-orm/sqlite-core';

/** Each entry with its unfolded texts, one column for each SearchSource. */
export const searchableEntries = sqliteView('searchable_entries', {
  rowId: integer('row_id').notNull(),
  id: text('id').notNull(),
  createdAt: integer('created_at').notNull(),
  laidDownAt: integer('laid_down_at'),
  entry: text('entry').notNull(),
  note: text('note'),
  step: text('step'),
  reflection: text('reflection'),
}).existing();
