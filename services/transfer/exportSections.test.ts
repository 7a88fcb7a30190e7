import { getTableColumns, getTableName } from 'drizzle-orm';
import { ROW_SCHEMAS } from '@/core/transfer/exportFormat';
import { openTestJournal } from '@/test/support/journalStorage';
import { SECTION_TABLES } from './exportSections';

/** Exported but deliberately not restored. A new column belongs here or in ROW_SCHEMAS. */
const IGNORED_FIELDS = {
  account: [
    'id',
    'createdAt',
    'isAnonymous',
    'lockEnabled',
    'lockDelaySec',
    'reminderTime',
    'regionCode',
  ],
  entitlement: ['id', 'premium', 'productId', 'expiresAt', 'inTrial', 'lastVerifiedAt'],
  confessions: ['rowId'],
  reflections: ['audioPath'],
};

test('the export covers every table and column of the database', async () => {
  const database = await openTestJournal();
  // The search index is a virtual table with shadow tables, all derived from the entries.
  const rows = await database.read((_orm, connection) =>
    connection.query(
      `SELECT tables.name || '.' || columns.name
       FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'`,
      []
    )
  );
  const exportedColumns = Object.values(SECTION_TABLES).flatMap((table) =>
    Object.values(getTableColumns(table)).map(({ name }) => `${getTableName(table)}.${name}`)
  );
  expect(exportedColumns.sort()).toEqual(rows.flat().sort());
});

test.each(Object.entries(SECTION_TABLES))(
  'every field of %s is either restored or deliberately ignored',
  (sectionName, table) => {
    const restoredFields = Object.keys(ROW_SCHEMAS[sectionName]?.shape ?? {});
    const decidedFields = [...restoredFields, ...(IGNORED_FIELDS[sectionName] ?? [])];
    expect(decidedFields.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  }
);
