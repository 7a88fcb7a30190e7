import { inArray, isNull } from 'drizzle-orm';
import type { JournalDatabase } from '../database/journalDatabase';
import { pastoralVisits } from '../database/schema/followThrough';
import { confessions, type Entry } from '../database/schema/journal';

const VISIT_ROW_ID = 1;

export type VisitCandidates = {
  lastVisitedAt: number | null;
  /** Every entry that is not laid down, oldest first. */
  entryIds: string[];
  /** The subset created after `lastVisitedAt`: all of them before the first visit. */
  defaultEntryIds: string[];
};

export type VisitEntry = Pick<Entry, 'id' | 'createdAt' | 'text'>;

export function getVisitCandidates(database: JournalDatabase): Promise<VisitCandidates> {
  return database.read(async (orm) => {
    const lastVisit = await orm.select().from(pastoralVisits).get();
    const entries = await orm
      .select({ id: confessions.id, createdAt: confessions.createdAt })
      .from(confessions)
      .where(isNull(confessions.laidDownAt))
      .orderBy(confessions.createdAt, confessions.rowId);
    const newEntries = entries.filter(
      (entry) => !lastVisit || entry.createdAt > lastVisit.visitedAt
    );
    return {
      lastVisitedAt: lastVisit?.visitedAt ?? null,
      entryIds: entries.map((entry) => entry.id),
      defaultEntryIds: newEntries.map((entry) => entry.id),
    };
  });
}

/** Returns the full text of the given entries, oldest first. */
export function listVisitEntries(
  database: JournalDatabase,
  entryIds: string[]
): Promise<VisitEntry[]> {
  return database.read((orm) =>
    orm
      .select({ id: confessions.id, createdAt: confessions.createdAt, text: confessions.text })
      .from(confessions)
      .where(inArray(confessions.id, entryIds))
      .orderBy(confessions.createdAt, confessions.rowId)
  );
}

/** Overwrites the previous visit's timestamp. The selected entries are never stored. */
export async function recordVisit(database: JournalDatabase): Promise<void> {
  const visitedAt = Date.now();
  await database.write((orm) =>
    orm
      .insert(pastoralVisits)
      .values({ id: VISIT_ROW_ID, visitedAt })
      .onConflictDoUpdate({ target: pastoralVisits.id, set: { visitedAt } })
  );
}
