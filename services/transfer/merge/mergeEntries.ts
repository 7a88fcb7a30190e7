import { inArray } from 'drizzle-orm';
import type { ExportRow } from '@/core/transfer/exportFormat';
import type { Orm } from '../../database/journalDatabase';
import { confessions, reflections, type Reflection } from '../../database/schema/journal';
import { appendToNewDraft } from '../../journal/draftStore';
import { mergeReflections } from './mergeReflections';
import { upsertRows } from './upsertRows';

type EntryRow = ExportRow<'confessions'>;

export type MergeCounts = {
  addedEntryCount: number;
  updatedEntryCount: number;
  /** Texts appended to the new entry's draft, because no other place could keep them. */
  appendedDraftCount: number;
};

/** Merges one batch of entries with their reflections, and writes only the rows that change. */
export async function mergeEntries(
  orm: Orm,
  incomingEntries: EntryRow[],
  incomingReflections: Map<string, Reflection[]>
): Promise<MergeCounts> {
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
  const displacedTexts: string[] = [];
  const removedReflections: Reflection[] = [];
  const addedReflections: Reflection[] = [];
  for (const incoming of incomingEntries) {
    const local = localEntriesById.get(incoming.id);
    const merged = local ? mergeEntry(local, incoming) : incoming;
    if (merged !== local) changedEntries.push(merged);
    if (local && mayReplaceNewerText(local, merged)) displacedTexts.push(local.text);

    const localRows = localReflections.get(incoming.id) ?? [];
    const mergedRows = mergeReflections(
      merged.text,
      local && { text: local.text, reflections: localRows },
      { text: incoming.text, reflections: incomingReflections.get(incoming.id) ?? [] }
    );
    removedReflections.push(...localRows.filter((row) => !mergedRows.includes(row)));
    addedReflections.push(...mergedRows.filter((row) => !localRows.includes(row)));
  }

  for (const text of displacedTexts) await appendToNewDraft(orm, text);
  await upsertRows(orm, confessions, changedEntries, { keyColumns: [confessions.id] });
  const removedIds = removedReflections.map(({ id }) => id);
  if (removedIds.length > 0) {
    await orm.delete(reflections).where(inArray(reflections.id, removedIds));
  }
  if (addedReflections.length > 0) await orm.insert(reflections).values(addedReflections);

  const addedEntryCount = incomingEntries.length - localEntries.length;
  return {
    addedEntryCount,
    updatedEntryCount: changedEntries.length - addedEntryCount,
    appendedDraftCount: displacedTexts.length,
  };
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

/** Laying an entry down also raises updatedAt, so the later row can hold the earlier wording. */
function mayReplaceNewerText(local: EntryRow, merged: EntryRow): boolean {
  const isEditedLocally = local.updatedAt > local.createdAt;
  const isLaidDownLater = merged.laidDownAt !== null && merged.laidDownAt > local.updatedAt;
  return merged.text !== local.text && isEditedLocally && isLaidDownLater;
}
