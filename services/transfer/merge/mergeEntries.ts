import { inArray } from 'drizzle-orm';
import type { ExportRow } from '@/core/transfer/exportFormat';
import type { Orm } from '../../database/journalDatabase';
import { confessions, reflections, type Reflection } from '../../database/schema/journal';
import { mergeReflections } from './mergeReflections';
import { upsertRows } from './upsertRows';

type EntryRow = ExportRow<'confessions'>;

export type EntryCounts = { addedEntryCount: number; updatedEntryCount: number };

/** Merges one batch of entries with their reflections, and writes only the rows that change. */
export async function mergeEntries(
  orm: Orm,
  incomingEntries: EntryRow[],
  incomingReflections: Map<string, Reflection[]>
): Promise<EntryCounts> {
  const entryIds = incomingEntries.map(({ id }) => id);
  const localEntries = await orm
    .select()
    .from(confessions)
    .where(inArray(confessions.id, entryIds));
  const localEntriesById = new Map(localEntries.map(({ rowId: _rowId, ...row }) => [row.id, row]));
  const localReflections = groupByEntry(
    await orm.select().from(reflections).where(inArray(reflections.confessionId, entryIds))
  );

  const changedEntries: EntryRow[] = [];
  const removedReflections: Reflection[] = [];
  const addedReflections: Reflection[] = [];
  for (const incoming of incomingEntries) {
    const local = localEntriesById.get(incoming.id);
    const merged = local ? mergeEntry(local, incoming) : incoming;
    if (merged !== local) changedEntries.push(merged);

    const localRows = localReflections.get(incoming.id) ?? [];
    const mergedRows = mergeReflections(
      merged.text,
      local && { text: local.text, reflections: localRows },
      { text: incoming.text, reflections: incomingReflections.get(incoming.id) ?? [] }
    );
    removedReflections.push(...localRows.filter((row) => !mergedRows.includes(row)));
    addedReflections.push(...mergedRows.filter((row) => !localRows.includes(row)));
  }

  await upsertRows(orm, confessions, changedEntries, { keyColumns: [confessions.id] });
  const removedIds = removedReflections.map(({ id }) => id);
  if (removedIds.length > 0) {
    await orm.delete(reflections).where(inArray(reflections.id, removedIds));
  }
  if (addedReflections.length > 0) await orm.insert(reflections).values(addedReflections);

  const addedEntryCount = incomingEntries.length - localEntries.length;
  return { addedEntryCount, updatedEntryCount: changedEntries.length - addedEntryCount };
}

export function groupByEntry(rows: Reflection[]): Map<string, Reflection[]> {
  const groups = new Map<string, Reflection[]>();
  for (const row of rows) {
    const group = groups.get(row.confessionId);
    if (group) group.push(row);
    else groups.set(row.confessionId, [row]);
  }
  return groups;
}

/** Returns `local` itself if nothing changes. */
function mergeEntry(local: EntryRow, incoming: EntryRow): EntryRow {
  const [newer, older] =
    incoming.updatedAt > local.updatedAt ? [incoming, local] : [local, incoming];
  // The server's crisis check sets the flag without changing updatedAt.
  const lacksCrisisFlag = older.crisisFlag && !newer.crisisFlag && older.text === newer.text;
  return lacksCrisisFlag ? { ...newer, crisisFlag: true } : newer;
}
