import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { createWasmConnection } from '@/dev/sqlite/wasmConnection';
import { openJournal } from '@/services/database/openJournal';
import { insertSections, readSections } from './journalFiles';
import { createEntry, SAMPLE_JOURNAL } from './sampleJournal';
import { SimulatedDisk } from './SimulatedDisk';
import { openOnDisk } from './simulatedVfs';

export const KEY_FILE_NAME = 'key';
export const PAGE_SIZE = 4096;

/** A database driver and a key store that keep all their state on `disk`. */
export function createDiskStorage(disk) {
  const databaseDriver = {
    hasDatabase: async (fileName) => disk.files.has(fileName),
    openDatabase: async (fileName, hexKey) =>
      createWasmConnection(openOnDisk(await globalThis.loadSqlite(), disk, fileName), hexKey),
    async deleteDatabase(fileName) {
      disk.deleteFile(fileName);
      disk.deleteFile(`${fileName}-journal`);
    },
  };
  const keyStore = {
    readKey: async () => disk.readFile(KEY_FILE_NAME)?.toString('hex') ?? null,
    async createKey() {
      disk.writeBytes(KEY_FILE_NAME, 0, randomBytes(32));
      return keyStore.readKey();
    },
    deleteKey: async () => disk.deleteFile(KEY_FILE_NAME),
  };
  return { databaseDriver, keyStore };
}

/** Opens the journal on `disk` as a launch does, runs `task` and closes it. */
export async function runWithJournal(disk, task) {
  const database = await openJournal(createDiskStorage(disk));
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

/** Seeded entries, from a few words to several pages long. */
export function createVariedEntries(entryCount, idPrefix = 'varied') {
  return fc.sample(fc.noBias(fc.integer({ min: 1, max: 15 })), entryCount).map((size, index) =>
    createEntry({
      id: `${idPrefix}-${index}`,
      text: `I regret day ${index} again. `.repeat(size ** 2),
    })
  );
}

/** Rows in every table, with enough entries to span many pages. */
export function createLargeSample() {
  const confessions = [...SAMPLE_JOURNAL.confessions, ...createVariedEntries(40)];
  return { ...SAMPLE_JOURNAL, confessions };
}

export async function createDiskWithJournal(sections = createLargeSample()) {
  const disk = new SimulatedDisk();
  await runWithJournal(disk, (database) => insertSections(database, sections));
  return disk.clone();
}

/** Relaunches on `disk`, checks the file and its search index, and returns every row. */
export function readVerifiedSections(disk) {
  return runWithJournal(disk, async (database) => {
    const runPragma = (name) =>
      database.read((_orm, connection) => connection.query(`PRAGMA ${name}`, []));
    expect(await runPragma('integrity_check')).toEqual([['ok']]);
    expect(await runPragma('foreign_key_check')).toEqual([]);
    return readSections(database);
  });
}
