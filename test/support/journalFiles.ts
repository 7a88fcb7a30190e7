import { sql } from 'drizzle-orm';
import { openJournal } from '@/services/database/openJournal';
import { createBackupFile, createExportFile } from '@/services/transfer/createJournalFile';
import { SECTION_TABLES } from '@/services/transfer/exportSections';
import { insertSectionRows } from '@/services/transfer/insertSectionRows';
import { pickJournalFile, readJournalFile } from '@/services/transfer/readJournalFile';
import { restoreSnapshot } from '@/services/transfer/restoreSnapshot';
import { createTestStorage } from './journalStorage';

export function insertSections(database, sections) {
  return database.write((orm) => insertSectionRows(orm, sections));
}

/** Returns the rows of every table by section name, in insertion order. */
export function readSections(database) {
  return database.read(async (orm) => {
    const sections = {};
    for (const [sectionName, table] of Object.entries(SECTION_TABLES)) {
      const rows = await orm
        .select()
        .from(table)
        .orderBy(sql`rowid`);
      sections[sectionName] = rows.map(({ rowId, ...fields }) => fields);
    }
    return sections;
  });
}

export async function createJournal(sections = {}) {
  const storage = await createTestStorage();
  const database = await openJournal(storage);
  await insertSections(database, sections);
  return { storage, database };
}

export async function exportToText({ storage, database }, options = {}) {
  const file = await createExportFile(storage, database, { arePostsCurrent: true, ...options });
  return storage.cachedBlobs.get(file.uri).text();
}

export async function backUpToBytes({ storage, database }, passphrase) {
  const file = await createBackupFile(storage, database, { arePostsCurrent: true, passphrase });
  return Buffer.from(await storage.cachedBlobs.get(file.uri).arrayBuffer());
}

/** Picks, reads and merges a file, as the Restore sheets do. `content` is text or bytes. */
export async function restoreFile({ storage, database }, content, options = {}) {
  const { fileName = 'backup (1).txt', passphrase, uid = null, onProgress } = options;
  storage.filesToPick.push(new File([content], fileName));
  const file = await pickJournalFile(storage.fileExchange);
  const snapshot = await readJournalFile(storage, file, { passphrase });
  return restoreSnapshot(database, snapshot, { uid, onProgress });
}
