import { inArray, isNotNull } from 'drizzle-orm';
import { layDownFormSchema } from '@/core/followThrough/layDownSchema';
import type { JournalDatabase } from '../database/journalDatabase';
import { confessions, type Entry } from '../database/schema/journal';
import { buildNextUpdatedAt } from '../database/nextUpdatedAt';

/** Replaces the entry's note. A blank `note` is stored as null. */
export async function layDownEntry(
  database: JournalDatabase,
  { entryId, note }: { entryId: string; note: string }
): Promise<void> {
  layDownFormSchema.parse({ note });
  const changes = { laidDownAt: Date.now(), laidDownNote: note.trim() || null };
  await updateEntries(database, [entryId], changes);
}

/** Leaves existing notes unchanged. */
export function layDownEntries(database: JournalDatabase, entryIds: string[]): Promise<void> {
  return updateEntries(database, entryIds, { laidDownAt: Date.now() });
}

/** Returns the entry to the main list. Its note is the user's writing, so it is retained. */
export function bringBackEntry(database: JournalDatabase, entryId: string): Promise<void> {
  return updateEntries(database, [entryId], { laidDownAt: null });
}

export async function hasLaidDownEntries(database: JournalDatabase): Promise<boolean> {
  const rows = await database.read((orm) =>
    orm
      .select({ createdAt: confessions.createdAt })
      .from(confessions)
      .where(isNotNull(confessions.laidDownAt))
      // The ordering selects the partial index laid_down_confessions instead of a table scan.
      .orderBy(confessions.createdAt)
      .limit(1)
  );
  return rows.length > 0;
}

async function updateEntries(
  database: JournalDatabase,
  entryIds: string[],
  changes: Partial<Pick<Entry, 'laidDownAt' | 'laidDownNote'>>
): Promise<void> {
  await database.write((orm) =>
    orm
      .update(confessions)
      .set({ ...changes, updatedAt: buildNextUpdatedAt(confessions.updatedAt) })
      .where(inArray(confessions.id, entryIds))
  );
}
