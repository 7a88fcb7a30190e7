import { getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  serializeRow,
} from '@/core/transfer/exportFormat';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { BATCH_SIZE, createProgressCounter, type ProgressListener } from './batches';
import { SECTION_TABLES } from './exportSections';

export type SerializeOptions = {
  /** False if the posts could not be refreshed from the server first. */
  arePostsCurrent: boolean;
  onProgress?: ProgressListener;
};

/** Writes the export document in parts, one row to a line, from one consistent state. */
export function serializeJournal(
  database: JournalDatabase,
  writeText: (text: string) => Promise<unknown>,
  { arePostsCurrent, onProgress }: SerializeOptions
): Promise<void> {
  const headerFields = Object.entries({
    format: EXPORT_FORMAT_NAME,
    version: EXPORT_FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    postsState: arePostsCurrent ? 'current' : 'last_known',
  }).map(([name, value]) => `\n  "${name}": ${JSON.stringify(value)}`);

  return database.read(async (orm) => {
    const addProgress = createProgressCounter(await countRows(orm), onProgress);
    await writeText(`{${headerFields.join(',')}`);
    for (const [sectionName, table] of Object.entries(SECTION_TABLES)) {
      let separator = '';
      await writeText(`,\n  "${sectionName}": [`);
      await readInBatches(orm, table, async (rows) => {
        await writeText(separator + rows.map((row) => `\n    ${serializeRow(row)}`).join(','));
        separator = ',';
        addProgress(rows.length);
      });
      await writeText(separator ? '\n  ]' : ']');
    }
    await writeText('\n}\n');
  });
}

async function countRows(orm: Orm): Promise<number> {
  let rowCount = 0;
  for (const table of Object.values(SECTION_TABLES)) rowCount += await orm.$count(table);
  return rowCount;
}

async function readInBatches(
  orm: Orm,
  table: SQLiteTable,
  onBatch: (rows: Record<string, unknown>[]) => Promise<void>
): Promise<void> {
  const rowId = sql<number>`rowid`;
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: { rowId: number }[] = await orm
      .select({ ...getTableColumns(table), rowId })
      .from(table)
      .where(gt(rowId, lastRowId))
      .orderBy(rowId)
      .limit(BATCH_SIZE);
    if (rows.length > 0) await onBatch(rows.map(({ rowId: _rowId, ...fields }) => fields));
    lastRowId = rows[BATCH_SIZE - 1]?.rowId;
  }
}
