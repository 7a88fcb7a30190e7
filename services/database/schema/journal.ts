import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ComposedReflection, ReflectionParts, SupportKind } from '@/core/guidance/contract';
import type { ThemeId } from '@/core/guidance/themes';

// In every table, a timestamp is Unix milliseconds and a `localDate` is "YYYY-MM-DD".

/** Holds one row, created when the disclaimers are accepted. */
export const accounts = sqliteTable('account', {
  id: integer('id').primaryKey(),
  uid: text('uid'),
  createdAt: integer('created_at').notNull(),
  isAnonymous: integer('is_anonymous', { mode: 'boolean' }).notNull().default(true),
  lockEnabled: integer('lock_enabled', { mode: 'boolean' }).notNull().default(false),
  lockDelaySec: integer('lock_delay_sec').$type<0 | 60 | 300>().notNull().default(0),
  reminderTime: text('reminder_time'),
  regionCode: text('region_code').notNull(),
});

export const confessions = sqliteTable('confessions', {
  /** A rowid that VACUUM keeps. It orders ties and keys the search index; it is not exported. */
  rowId: integer('row_id').primaryKey(),
  id: text('id').notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  localDate: text('local_date').notNull(),
  source: text('source', { enum: ['typed', 'voice'] }).notNull(),
  crisisFlag: integer('crisis_flag', { mode: 'boolean' }).notNull(),
  text: text('text').notNull(),
  laidDownAt: integer('laid_down_at'),
  laidDownNote: text('laid_down_note'),
});

/** An entry has at most one result (ready, crisis_redirect) and one request (pending, failed). */
export const reflections = sqliteTable('reflections', {
  /** Also the `requestId` sent to the server. */
  id: text('id').primaryKey(),
  confessionId: text('confession_id').notNull(),
  createdAt: integer('created_at').notNull(),
  status: text('status', { enum: ['pending', 'ready', 'failed', 'crisis_redirect'] }).notNull(),
  failure: text('failure', { enum: ['offline', 'timeout', 'interrupted', 'unavailable'] }),
  /** True once the entry's text differs from the text that was sent. */
  isOutdated: integer('is_outdated', { mode: 'boolean' }).notNull().default(false),
  /** On a request, the theme that the user chose, if any. */
  theme: text('theme').$type<ThemeId>(),
  support: text('support').$type<SupportKind>(),
  audioPath: text('audio_path'),
  text: text('text').notNull().default(''),
  parts: text('parts', { mode: 'json' }).$type<ReflectionParts>(),
  alternatives: text('alternatives', { mode: 'json' }).$type<ComposedReflection[]>(),
});

export const drafts = sqliteTable('drafts', {
  /** The id of the entry being edited, or NEW_DRAFT_ID. */
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  source: text('source', { enum: ['typed', 'voice'] }).notNull(),
  text: text('text').notNull(),
});

export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});

export type Account = typeof accounts.$inferSelect;
export type Entry = typeof confessions.$inferSelect;
export type Reflection = typeof reflections.$inferSelect;
export type Draft = typeof drafts.$inferSelect;
