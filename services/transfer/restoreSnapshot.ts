import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { JournalSnapshot } from '@/core/transfer/exportFormat';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { deleteJournal, openJournal, type JournalStorage } from '../database/openJournal';
import { createProgressCounter, splitIntoBatches, type ProgressListener } from './batches';
import { SECTION_TABLES } from './exportSections';
import { mergeDrafts } from './merge/mergeDrafts';
import { groupByEntry, mergeEntries, type MergeCounts } from './merge/mergeEntries';
import { mergeStoredValues } from './merge/mergeStoredValues';
import { selectRestorableRows, type RestorableRows } from './merge/selectRestorableRows';
import { upsertRows } from './merge/upsertRows';

export type RestoreOptions = {
  /** The account signed in on this phone. Only its posts, marks and reports are restored. */
  uid: string | null;
  onProgress?: ProgressListener;
};

export type RestoreResult = MergeCounts;

type SimpleSectionName = Exclude<
  keyof RestorableRows,
  'confessions' | 'reflections' | 'drafts' | 'storedValues'
>;
type MergeRule = 'keep_local' | { keyColumns: SQLiteColumn[]; versionColumn: SQLiteColumn };

const { keptSteps, examinationAnswers, pastoralVisits, checkIns, verseNotes } = SECTION_TABLES;

/** What happens when the phone already has a row with the same key. */
const MERGE_RULES: Record<SimpleSectionName, MergeRule> = {
  keptSteps: { keyColumns: [keptSteps.id], versionColumn: keptSteps.updatedAt },
  examinationAnswers: {
    keyColumns: [examinationAnswers.examinationId, examinationAnswers.pageId],
    versionColumn: examinationAnswers.updatedAt,
  },
  pastoralVisits: { keyColumns: [pastoralVisits.id], versionColumn: pastoralVisits.visitedAt },
  checkIns: { keyColumns: [checkIns.id], versionColumn: checkIns.updatedAt },
  verseNotes: { keyColumns: [verseNotes.id], versionColumn: verseNotes.updatedAt },
  planProgress: 'keep_local',
  posts: 'keep_local',
  prayerMarks: 'keep_local',
  postReports: 'keep_local',
};

/** Merges `snapshot` into the journal in one transaction. Repeating it changes nothing. */
export function restoreSnapshot(
  database: JournalDatabase,
  snapshot: JournalSnapshot,
  { uid, onProgress }: RestoreOptions
): Promise<RestoreResult> {
  const { drafts, reflections, storedValues, ...rows } = selectRestorableRows(snapshot, uid);
  const rowCount = Object.values(rows).reduce((total, section) => total + section.length, 0);
  const addProgress = createProgressCounter(rowCount, onProgress);
  // An audio path names a file on the phone that made the export.
  const reflectionsByEntry = groupByEntry(reflections.map((row) => ({ ...row, audioPath: null })));

  return database.write(async (orm) => {
    const appendedDraftCount = await mergeDrafts(orm, drafts);
    const result = { addedEntryCount: 0, updatedEntryCount: 0, appendedDraftCount };
    for (const batch of splitIntoBatches(rows.confessions)) {
      const counts = await mergeEntries(orm, batch, reflectionsByEntry);
      result.addedEntryCount += counts.addedEntryCount;
      result.updatedEntryCount += counts.updatedEntryCount;
      result.appendedDraftCount += counts.appendedDraftCount;
      addProgress(batch.length);
    }
    for (const sectionName of Object.keys(MERGE_RULES) as SimpleSectionName[]) {
      for (const batch of splitIntoBatches<object>(rows[sectionName])) {
        await mergeRows(orm, SECTION_TABLES[sectionName], batch, MERGE_RULES[sectionName]);
        addProgress(batch.length);
      }
    }
    await mergeStoredValues(orm, storedValues);
    return result;
  });
}

/** Erases a journal that cannot be opened, and leaves a closed one that holds `snapshot`. */
export async function replaceJournal(
  storage: JournalStorage,
  snapshot: JournalSnapshot,
  options: RestoreOptions
): Promise<RestoreResult> {
  await deleteJournal(storage);
  const database = await openJournal(storage);
  try {
    return await restoreSnapshot(database, snapshot, options);
  } finally {
    await database.close();
  }
}

async function mergeRows(orm: Orm, table: SQLiteTable, rows: object[], rule: MergeRule) {
  if (rule === 'keep_local') await orm.insert(table).values(rows).onConflictDoNothing();
  else await upsertRows(orm, table, rows, rule);
}
