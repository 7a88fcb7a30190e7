import { failInterruptedRequests } from '../guidance/reflectionStore';
import { DatabaseError } from './DatabaseError';
import type { DatabaseDriver } from './driver';
import { createJournalDatabase, type JournalDatabase } from './journalDatabase';
import type { KeyStore } from './keyStore';
import { migrateDatabase } from './migrate';

export const JOURNAL_FILE_NAME = 'journal.db';

export type JournalStorage = { databaseDriver: DatabaseDriver; keyStore: KeyStore };

/** Opens the journal, creating it on the first run. Rejects with a DatabaseError. */
export async function openJournal(storage: JournalStorage): Promise<JournalDatabase> {
  const key = await getOrCreateKey(storage);
  const connection = await storage.databaseDriver.openDatabase(JOURNAL_FILE_NAME, key);
  try {
    // secure_delete overwrites deleted text instead of leaving it in free pages.
    await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const database = createJournalDatabase(connection);
  // A full disk must not prevent reading the journal.
  await failInterruptedRequests(database).catch(() => undefined);
  return database;
}

/** Deletes a closed journal. The file goes first, so an interruption never orphans it. */
export async function deleteJournal({ databaseDriver, keyStore }: JournalStorage): Promise<void> {
  await databaseDriver.deleteDatabase(JOURNAL_FILE_NAME);
  await keyStore.deleteKey();
}

async function getOrCreateKey({ databaseDriver, keyStore }: JournalStorage): Promise<string> {
  const storedKey = await keyStore.readKey().catch(() => {
    throw new DatabaseError('key_unreadable');
  });
  if (storedKey !== null) return storedKey;

  // A lost key reads as null, exactly like a first run. Only the file tells them apart.
  if (await databaseDriver.hasDatabase(JOURNAL_FILE_NAME)) throw new DatabaseError('key_missing');
  return keyStore.createKey();
}
