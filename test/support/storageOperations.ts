import { compactJournal } from '@/services/database/compactJournal';
import { saveNote } from '@/services/bible/noteStore';
import { NEW_DRAFT_ID, writeDraft } from '@/services/journal/draftStore';
import { deleteEntries, saveEntry } from '@/services/journal/entryStore';
import { saveCheckIn } from '@/services/peace/checkInStore';
import { restoreSnapshot } from '@/services/transfer/restoreSnapshot';
import { JOURNAL_FILE_NAME } from '@/services/database/openJournal';
import { createContent } from './checkIns';
import {
  createDiskWithJournal,
  createVariedEntries,
  KEY_FILE_NAME,
  runWithJournal,
} from './diskStorage';
import { FIXTURE_KEY, readFixture } from './readFixture';
import { SAMPLE_JOURNAL, SAMPLE_UID } from './sampleJournal';
import { SimulatedDisk } from './SimulatedDisk';

const LONG_CONTENT = { text: 'I was impatient again today. '.repeat(300), source: 'typed' };

export const BACKUP_SNAPSHOT = {
  ...SAMPLE_JOURNAL,
  confessions: [...SAMPLE_JOURNAL.confessions, ...createVariedEntries(30, 'restored')],
};

const deleteSampleEntries = (database) =>
  deleteEntries(database, ['entry-1', 'entry-2', 'varied-7', 'varied-20']);

async function createDiskAfterDeletion() {
  const disk = await createDiskWithJournal();
  await runWithJournal(disk, deleteSampleEntries);
  return disk;
}

async function createDiskAtVersion1() {
  const disk = new SimulatedDisk();
  disk.writeBytes(KEY_FILE_NAME, 0, Buffer.from(FIXTURE_KEY, 'hex'));
  disk.writeBytes(JOURNAL_FILE_NAME, 0, readFixture('journal-v1.db'));
  return disk;
}

function defineOperation(name, task, createDisk = createDiskWithJournal) {
  return { name, createDisk, runOperation: (disk) => runWithJournal(disk, task) };
}

/** Writes that must be atomic and idempotent. They are deterministic if Date.now is fixed. */
export const STORAGE_OPERATIONS = [
  defineOperation('saving a new entry', (database) =>
    saveEntry(database, { id: 'added', ...LONG_CONTENT })
  ),
  defineOperation('saving an edit', (database) =>
    saveEntry(database, { id: 'entry-2', ...LONG_CONTENT })
  ),
  defineOperation('saving a draft', (database) => writeDraft(database, NEW_DRAFT_ID, LONG_CONTENT)),
  defineOperation('saving a check-in', (database) =>
    saveCheckIn(database, createContent({ id: 'added', localDate: '2026-03-09' }))
  ),
  defineOperation('saving a verse note', (database) =>
    saveNote(database, { ref: '1 John 1:9', noteId: 'note-1', text: 'Even this, today.' })
  ),
  // Opening the journal runs the migration.
  defineOperation('migrating', () => undefined, createDiskAtVersion1),
  defineOperation('restoring', (database) =>
    restoreSnapshot(database, BACKUP_SNAPSHOT, { uid: SAMPLE_UID })
  ),
  defineOperation('deleting entries', deleteSampleEntries),
  defineOperation('compacting', compactJournal, createDiskAfterDeletion),
];

export function freezeClock() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-10T12:00:00Z'));
}
