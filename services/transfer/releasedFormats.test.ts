import { createJournal, readSections, restoreFile } from '@/test/support/journalFiles';
import { createTestStorage } from '@/test/support/journalStorage';
import { FIXTURE_KEY, FIXTURE_PASSPHRASE, readFixture } from '@/test/support/readFixture';
import { RESTORED_SAMPLE_JOURNAL, SAMPLE_JOURNAL, SAMPLE_UID } from '@/test/support/sampleJournal';
import { JOURNAL_FILE_NAME, openJournal } from '../database/openJournal';
import { searchArchive } from '../search/searchArchive';

async function openFixtureJournal(fileName) {
  const storage = await createTestStorage();
  storage.writeDatabaseFile(JOURNAL_FILE_NAME, readFixture(fileName));
  return openJournal({ ...storage, keyStore: { readKey: async () => FIXTURE_KEY } });
}

test('a version 1 database is migrated with every row', async () => {
  const { account, confessions, reflections, drafts, storedValues } = SAMPLE_JOURNAL;
  expect(await readSections(await openFixtureJournal('journal-v1.db'))).toMatchObject({
    account,
    confessions: confessions.map((entry) => ({ ...entry, laidDownAt: null, laidDownNote: null })),
    reflections,
    drafts,
    storedValues,
  });
});

test.each([7, 8])('a version %i database opens with every row', async (version) => {
  expect(await readSections(await openFixtureJournal(`journal-v${version}.db`))).toEqual(
    SAMPLE_JOURNAL
  );
});

test.each(['journal-v1.db', 'journal-v7.db'])('%s can be searched', async (fileName) => {
  const { results } = await searchArchive(await openFixtureJournal(fileName), 'jose');
  expect(results).toHaveLength(1);
});

test('restored entries can be searched', async () => {
  const journal = await createJournal();
  await restoreFile(journal, readFixture('export-v1.json'));
  expect((await searchArchive(journal.database, 'jose')).results).toHaveLength(1);
});

test.each(['export-v1.json', 'backup-v1.hyssop'])(
  '%s is restored with every row',
  async (fileName) => {
    const journal = await createJournal();
    await restoreFile(journal, readFixture(fileName), {
      passphrase: FIXTURE_PASSPHRASE,
      uid: SAMPLE_UID,
    });
    expect(await readSections(journal.database)).toEqual(RESTORED_SAMPLE_JOURNAL);
  }
);
