import {
  createDiskStorage,
  createDiskWithJournal,
  runWithJournal,
} from '@/test/support/diskStorage';
import { deleteNote } from '../bible/noteStore';
import { deleteEntries, getEntryDetail, saveEntry } from '../journal/entryStore';
import { deleteCheckIn } from '../peace/checkInStore';
import { compactJournal, compactWhenIdle, MIN_IDLE_TIME_MS } from './compactJournal';
import { openJournal } from './openJournal';

const deleteEntry = (database) => deleteEntries(database, ['entry-1']);

/** True if compacting after a relaunch would rewrite the file. */
async function isCompactionPending(disk) {
  const relaunchedDisk = disk.clone();
  await runWithJournal(relaunchedDisk, compactJournal);
  return relaunchedDisk.mutations.length > 0;
}

let disk, database;
beforeEach(async () => {
  disk = await createDiskWithJournal();
  jest.useFakeTimers();
  database = await openJournal(createDiskStorage(disk));
});
afterEach(() => {
  jest.useRealTimers();
  return database.close();
});

test.each([
  ['an entry', deleteEntry],
  ['a check-in', (journal) => deleteCheckIn(journal, 'check-in-1')],
  ['a verse note', (journal) => deleteNote(journal, { ref: '1 John 1:9', noteId: 'note-1' })],
])('deleting %s requests a compaction that survives a kill', async (_name, deleteRow) => {
  await deleteRow(database);
  expect(await isCompactionPending(disk)).toBe(true);
});

test('saving an entry requests no compaction', async () => {
  await saveEntry(database, { id: 'added', text: 'I was late.', source: 'typed' });
  expect(await isCompactionPending(disk)).toBe(false);
});

test('an idle journal is compacted', async () => {
  await deleteEntry(database);
  compactWhenIdle(database);
  await jest.advanceTimersByTimeAsync(MIN_IDLE_TIME_MS);
  expect(await isCompactionPending(disk)).toBe(false);
});

test('a query postpones the compaction', async () => {
  await deleteEntry(database);
  compactWhenIdle(database);
  await jest.advanceTimersByTimeAsync(MIN_IDLE_TIME_MS - 1);
  await getEntryDetail(database, 'entry-2');
  await jest.advanceTimersByTimeAsync(MIN_IDLE_TIME_MS - 1);
  expect(await isCompactionPending(disk)).toBe(true);
});

test('a compaction that fails on a full disk stays pending', async () => {
  await deleteEntry(database);
  disk.capacity = disk.getUsedByteCount();
  await expect(compactJournal(database)).rejects.toMatchObject({ code: 'disk_full' });
  expect(await isCompactionPending(disk)).toBe(true);
});
