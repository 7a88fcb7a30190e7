import { toLocalDate } from '@/core/time/dates';
import type { JournalDatabase } from '../database/journalDatabase';
import { BACKUP_EXTENSION, writeBackupFile } from './backupFile';
import { MAX_RESTORE_BYTE_COUNT, type CachedFile, type TransferStorage } from './fileExchange';
import { serializeJournal, type SerializeOptions } from './serializeJournal';

export type JournalFile = CachedFile & { mimeType: string; isTooLargeToRestore: boolean };

export async function createExportFile(
  storage: TransferStorage,
  database: JournalDatabase,
  options: SerializeOptions
): Promise<JournalFile> {
  const name = `hyssop-export-${toLocalDate(Date.now())}.json`;
  return createFile(storage, name, 'application/json', (file) =>
    serializeJournal(database, (text) => storage.fileExchange.appendText(file, text), options)
  );
}

export async function createBackupFile(
  storage: TransferStorage,
  database: JournalDatabase,
  { passphrase, ...options }: SerializeOptions & { passphrase: string }
): Promise<JournalFile> {
  const name = `hyssop-backup-${toLocalDate(Date.now())}${BACKUP_EXTENSION}`;
  return createFile(storage, name, 'application/octet-stream', (file) =>
    writeBackupFile({ databaseDriver: storage.databaseDriver, file, passphrase }, (writeText) =>
      serializeJournal(database, writeText, options)
    )
  );
}

/** The new file replaces the previous one, and stays cached until the next launch or deletion. */
async function createFile(
  { fileExchange }: TransferStorage,
  name: string,
  mimeType: string,
  writeContent: (file: CachedFile) => Promise<void>
): Promise<JournalFile> {
  await fileExchange.deleteAllFiles();
  const file = await fileExchange.createFile(name);
  try {
    await writeContent(file);
  } catch (error) {
    await fileExchange.deleteAllFiles();
    throw error;
  }
  const isTooLargeToRestore = (await fileExchange.getByteCount(file)) > MAX_RESTORE_BYTE_COUNT;
  return { ...file, mimeType, isTooLargeToRestore };
}
