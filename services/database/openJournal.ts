import { failInterruptedRequests } from '../guidance/reflectionStore';
import { DatabaseError } from './DatabaseError';
import type { DatabaseDriver, SqlConnection } from './driver';
import { createJournalDatabase, type JournalDatabase } from './journalDatabase';
import { findJournalFileNames } from './journalFileNames';
import type { KeyStore } from './keyStore';
import { migrateDatabase } from './migrate';

export { JOURNAL_FILE_NAME } from './journalFileNames';

export type JournalStorage = { databaseDriver: DatabaseDriver; keyStore: KeyStore };

/** Opens the journal, creating it on the first run. Rejects with a DatabaseError. */
export async function openJournal(storage: JournalStorage): Promise<JournalDatabase> {
  const fileNames = await findJournalFileNames(storage.databaseDriver);
  // An interrupted repair leaves a copy, in which entries would outlive their deletion.
  await storage.databaseDriver.deleteDatabase(fileNames.next);
  const database = await openJournalFile(storage, fileNames.current);
  // A full disk must not prevent reading the journal.
  await failInterruptedRequests(database).catch(() => undefined);
  return database;
}

/** Opens `fileName` with the journal's key, and migrates it. */
export async function openJournalFile(
  storage: JournalStorage,
  fileName: string
): Promise<JournalDatabase> {
  const key = await getOrCreateKey(storage, fileName);
  const connect = () => openConnection(storage.databaseDriver, fileName, key);
  return createJournalDatabase(await connect(), connect);
}

async function openConnection(
  driver: DatabaseDriver,
  fileName: string,
  hexKey: string
): Promise<SqlConnection> {
  const connection = await driver.openDatabase(fileName, hexKey);
  try {
    // secure_delete overwrites deleted text instead of leaving it in free pages.
    await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

/** Deletes a closed journal. The file goes first, so an interruption never orphans it. */
export async function deleteJournal({ databaseDriver, keyStore }: JournalStorage): Promise<void> {
  const fileNames = await findJournalFileNames(databaseDriver);
  await databaseDriver.deleteDatabase(fileNames.next);
  await databaseDriver.deleteDatabase(fileNames.current);
  await keyStore.deleteKey();
}

async function getOrCreateKey(
  { databaseDriver, keyStore }: JournalStorage,
  fileName: string
): Promise<string> {
  const storedKey = await keyStore.readKey().catch(() => {
    throw new DatabaseError('key_unreadable');
  });
  if (storedKey !== null) return storedKey;

  // A lost key reads as null, exactly like a first run. Only the file tells them apart.
  if (await databaseDriver.hasDatabase(fileName)) throw new DatabaseError('key_missing');
  return keyStore.createKey();
}
