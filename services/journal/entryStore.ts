import { and, eq, inArray } from 'drizzle-orm';
import { entryTextSchema } from '@/core/journal/entrySchema';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { toLocalDate } from '@/core/time/dates';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { buildNextUpdatedAt } from '../database/nextUpdatedAt';
import {
  confessions,
  drafts,
  reflections,
  type Entry,
  type Reflection,
} from '../database/schema/journal';
import { NEW_DRAFT_ID } from './draftStore';

export type EntryInput = Pick<Entry, 'id' | 'text' | 'source'>;

export type EntryDetail = Entry & {
  /** The latest result: a reflection or the supportive crisis text. */
  reflection: Reflection | null;
  /** A pending or failed request. It replaces `reflection` only when it succeeds. */
  request: Reflection | null;
};

/** Creates or updates an entry and removes its draft, in one transaction. */
export async function saveEntry(database: JournalDatabase, input: EntryInput): Promise<Entry> {
  entryTextSchema.parse(input.text);
  return database.write(async (orm) => {
    const existingEntry = await findEntry(orm, input.id);
    await orm.delete(drafts).where(eq(drafts.id, existingEntry?.id ?? NEW_DRAFT_ID));
    if (!existingEntry) return insertEntry(orm, input);
    return existingEntry.text === input.text
      ? existingEntry
      : updateEntry(orm, existingEntry, input);
  });
}

export function getEntryDetail(
  database: JournalDatabase,
  entryId: string
): Promise<EntryDetail | null> {
  return database.read(async (orm) => {
    const entry = await findEntry(orm, entryId);
    if (!entry) return null;
    const rows = await orm.select().from(reflections).where(eq(reflections.confessionId, entryId));
    const request = rows.find(({ status }) => status === 'pending' || status === 'failed') ?? null;
    return { ...entry, request, reflection: rows.find((row) => row !== request) ?? null };
  });
}

/** Deletes entries with their drafts. Foreign keys remove or unlink everything else. */
export function deleteEntries(database: JournalDatabase, entryIds: string[]): Promise<void> {
  return database.write(async (orm) => {
    await orm.delete(drafts).where(inArray(drafts.id, entryIds));
    await orm.delete(confessions).where(inArray(confessions.id, entryIds));
  });
}

function findEntry(orm: Orm, entryId: string): Promise<Entry | undefined> {
  return orm.select().from(confessions).where(eq(confessions.id, entryId)).get();
}

function insertEntry(orm: Orm, { id, text, source }: EntryInput): Promise<Entry> {
  const now = Date.now();
  const timestamps = { createdAt: now, updatedAt: now, localDate: toLocalDate(now) };
  return orm
    .insert(confessions)
    .values({ id, text, source, crisisFlag: hasCrisisPhrase(text), ...timestamps })
    .returning()
    .get();
}

async function updateEntry(orm: Orm, entry: Entry, { text, source }: EntryInput): Promise<Entry> {
  const belongsToEntry = eq(reflections.confessionId, entry.id);
  // Retrying would send the new text under the old request's id.
  await orm.delete(reflections).where(and(belongsToEntry, eq(reflections.status, 'failed')));
  await orm.update(reflections).set({ isOutdated: true }).where(belongsToEntry);

  const updatedAt = buildNextUpdatedAt(confessions.updatedAt);
  return orm
    .update(confessions)
    .set({ text, source, updatedAt, crisisFlag: hasCrisisPhrase(text) })
    .where(eq(confessions.id, entry.id))
    .returning()
    .get();
}
