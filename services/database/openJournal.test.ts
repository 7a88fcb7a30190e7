import { getTableColumns, getTableName, is, Table } from 'drizzle-orm';
import { createTestStorage, openTestJournal } from '@/test/support/journalStorage';
import { getEntryDetail, saveEntry } from '../journal/entryStore';
import { migrateDatabase, MIGRATIONS } from './migrate';
import { JOURNAL_FILE_NAME, openJournal } from './openJournal';
import * as bibleSchema from './schema/bible';
import * as entitlementSchema from './schema/entitlement';
import * as followThroughSchema from './schema/followThrough';
import * as journalSchema from './schema/journal';
import * as peaceSchema from './schema/peace';
import * as wallSchema from './schema/wall';

const ENTRY = { id: 'entry-1', text: 'secret-123', source: 'typed' };

async function createStorageWithEntry() {
  const storage = await createTestStorage();
  const database = await openJournal(storage);
  await saveEntry(database, ENTRY);
  await database.close();
  return storage;
}

test('an entry is read back after reopening', async () => {
  const database = await openJournal(await createStorageWithEntry());
  expect(await getEntryDetail(database, ENTRY.id)).toMatchObject(ENTRY);
});

test('a file without a key is reported, and no new key is written', async () => {
  const storage = await createStorageWithEntry();
  await storage.keyStore.deleteKey();
  await expect(openJournal(storage)).rejects.toMatchObject({ code: 'key_missing' });
  expect(await storage.keyStore.readKey()).toBeNull();
});

test('a key store failure is reported, and a retry opens the journal', async () => {
  const storage = await createStorageWithEntry();
  jest.spyOn(storage.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain locked'));
  await expect(openJournal(storage)).rejects.toMatchObject({ code: 'key_unreadable' });
  expect(await getEntryDetail(await openJournal(storage), ENTRY.id)).toMatchObject(ENTRY);
});

test('a wrong key is reported and leaves the file readable with the right one', async () => {
  const storage = await createStorageWithEntry();
  jest.spyOn(storage.keyStore, 'readKey').mockResolvedValueOnce('ab'.repeat(32));
  await expect(openJournal(storage)).rejects.toMatchObject({ code: 'corrupt' });
  expect(await getEntryDetail(await openJournal(storage), ENTRY.id)).toMatchObject(ENTRY);
});

test('a journal from a newer version is refused', async () => {
  const storage = await createTestStorage();
  const database = await openJournal(storage);
  await database.write((_orm, connection) => connection.execute('PRAGMA user_version = 999'));
  await database.close();
  await expect(openJournal(storage)).rejects.toMatchObject({ code: 'schema_too_new' });
});

test('a failed migration leaves the schema version unchanged', async () => {
  const { databaseDriver, keyStore } = await createStorageWithEntry();
  const connection = await databaseDriver.openDatabase(JOURNAL_FILE_NAME, await keyStore.readKey());
  const failingMigration = 'DELETE FROM confessions; NOT SQL';
  await expect(migrateDatabase(connection, [...MIGRATIONS, failingMigration])).rejects.toThrow();
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[MIGRATIONS.length]]);
  expect(await connection.query('SELECT text FROM confessions', [])).toEqual([[ENTRY.text]]);
});

test('the typed schema has the same columns as the migrated tables', async () => {
  const schemas = [
    bibleSchema,
    entitlementSchema,
    followThroughSchema,
    journalSchema,
    peaceSchema,
    wallSchema,
  ];
  const tables = schemas.flatMap(Object.values).filter((value) => is(value, Table));
  const database = await openTestJournal();
  for (const table of tables) {
    const rows = await database.read((_orm, connection) =>
      connection.query('SELECT name FROM pragma_table_info(?)', [getTableName(table)])
    );
    const expectedNames = Object.values(getTableColumns(table)).map((column) => column.name);
    expect(rows.flat().sort()).toEqual(expectedNames.sort());
  }
});
