import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Orm } from '../../database/journalDatabase';

type ConflictRule = {
  keyColumns: SQLiteColumn[];
  /** If given, an existing row is replaced only by one with a greater value in this column. */
  versionColumn?: SQLiteColumn;
};

/** Inserts `rows` in one statement, replacing the existing rows that have the same key. */
export async function upsertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
  { keyColumns, versionColumn }: ConflictRule
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.primary && !keyColumns.includes(column))
    .map(([name, column]) => [name, getIncomingValue(column)] as const);
  await orm
    .insert<SQLiteTable>(table)
    .values(rows)
    .onConflictDoUpdate({
      target: keyColumns,
      set: Object.fromEntries(assignments),
      setWhere: versionColumn && sql`${getIncomingValue(versionColumn)} > ${versionColumn}`,
    });
}

function getIncomingValue(column: SQLiteColumn): SQL {
  return sql`excluded.${sql.identifier(column.name)}`;
}
