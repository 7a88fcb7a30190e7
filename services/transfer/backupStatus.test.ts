import { createJournal } from '@/test/support/journalFiles';
import { createEntry } from '@/test/support/sampleJournal';
import { dismissBackupOffer, readBackupStatus, recordBackup } from './backupStatus';

async function openJournalWithEntries(entryCount) {
  const confessions = Array.from({ length: entryCount }, (_item, index) =>
    createEntry({ id: `entry-${index}` })
  );
  return (await createJournal({ confessions })).database;
}

test.each([
  [4, false],
  [5, true],
])('with %i entries, isOffered is %s', async (entryCount, isOffered) => {
  const database = await openJournalWithEntries(entryCount);
  expect(await readBackupStatus(database)).toEqual({ lastBackupAt: null, isOffered });
});

test.each([
  ['it is dismissed', dismissBackupOffer],
  ['a backup is made', recordBackup],
])('the offer ends once %s', async (_name, endOffer) => {
  const database = await openJournalWithEntries(6);
  await endOffer(database);
  expect((await readBackupStatus(database)).isOffered).toBe(false);
});
