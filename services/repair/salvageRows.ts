import { getTableColumns, gte, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getDatabaseErrorCode } from '../database/DatabaseError';
import type { JournalDatabase } from '../database/journalDatabase';
import { findJournalFileNames } from '../database/journalFileNames';
import { openJournalFile, type JournalStorage } from '../database/openJournal';
import { BATCH_SIZE } from '../transfer/batches';
import { SECTION_TABLES } from '../transfer/exportSections';

type SectionTables = typeof SECTION_TABLES;

export type SalvagedRows = { [Name in keyof SectionTables]: SectionTables[Name]['$inferSelect'][] };

type Row = { rowId: number };

/** Rowids in a corrupt range are probed one by one up to this count, then in growing steps. */
const SINGLE_STEP_COUNT = 64;
/** A longer corrupt range is treated as the end of the table. */
const MAX_SKIPPED_COUNT = 30_000;

/** Reads every row that a corrupt journal still yields. Rejects if its schema is unreadable. */
export async function salvageRows(storage: JournalStorage): Promise<SalvagedRows> {
  const { current: fileName } = await findJournalFileNames(storage.databaseDriver);
  const database = await openJournalFile(storage, fileName);
  try {
    const sections: Record<string, object[]> = {};
    for (const [sectionName, table] of Object.entries(SECTION_TABLES)) {
      sections[sectionName] = await salvageTable(database, table);
    }
    return sections as SalvagedRows;
  } finally {
    await database.close();
  }
}

async function salvageTable(database: JournalDatabase, table: SQLiteTable): Promise<object[]> {
  const salvagedRows: object[] = [];
  let nextRowId = 1;
  let limit = BATCH_SIZE;
  let skippedCount = 0;

  while (skippedCount < MAX_SKIPPED_COUNT) {
    const rows = await readBatch(database, table, nextRowId, limit);
    if (rows?.length === 0) break;
    if (rows) {
      for (const { rowId, ...fields } of rows) {
        salvagedRows.push(fields);
        nextRowId = rowId + 1;
      }
      limit = Math.min(limit * 2, BATCH_SIZE);
      skippedCount = 0;
    } else if (limit > 1) {
      limit = 1;
    } else {
      const step = 1 + Math.floor(skippedCount / SINGLE_STEP_COUNT);
      nextRowId += step;
      skippedCount += step;
    }
  }
  return salvagedRows;
}

/** Resolves to null if the read reaches a corrupt page. */
async function readBatch(
  database: JournalDatabase,
  table: SQLiteTable,
  firstRowId: number,
  limit: number
): Promise<Row[] | null> {
  const rowId = sql<number>`rowid`;
  const columns = { ...getTableColumns(table), rowId };
  try {
    return await database.read((orm) =>
      orm.select(columns).from(table).where(gte(rowId, firstRowId)).orderBy(rowId).limit(limit)
    );
  } catch (error) {
    if (getDatabaseErrorCode(error) === 'corrupt') return null;
    throw error;
  }
}
