import { createTestStorage } from '@/test/support/journalStorage';
import { getAllProgress } from '../../examination/examinationStore';
import { keepStep, listVisibleSteps } from '../../followThrough/keptStepStore';
import { layDownEntry } from '../../followThrough/layDownStore';
import { getVisitCandidates } from '../../followThrough/visitStore';
import { getDraft, NEW_DRAFT_ID } from '../../journal/draftStore';
import { listEntries } from '../../journal/entryList';
import { getEntryDetail } from '../../journal/entryStore';
import { migrateDatabase, MIGRATIONS } from '../migrate';
import { JOURNAL_FILE_NAME, openJournal } from '../openJournal';

const VERSION_5_ROWS = `
INSERT INTO confessions (id, created_at, updated_at, local_date, source, crisis_flag, text)
  VALUES ('older', 1000, 1500, '2026-03-01', 'typed', 0, 'I lied to José 🙏'),
         ('newer', 2000, 2000, '2026-03-02', 'voice', 1, 'I cannot go on');
INSERT INTO reflections (id, confession_id, created_at, status, is_outdated, text)
  VALUES ('reflection-1', 'older', 1600, 'ready', 0, 'A reflection');
INSERT INTO drafts (id, updated_at, source, text) VALUES ('new', 3000, 'typed', 'Unfinished');
`;

let database;
beforeEach(async () => {
  const storage = await createTestStorage();
  const key = await storage.keyStore.createKey();
  const connection = await storage.databaseDriver.openDatabase(JOURNAL_FILE_NAME, key);
  await migrateDatabase(connection, MIGRATIONS.slice(0, 5));
  await connection.execute(VERSION_5_ROWS);
  await connection.close();
  database = await openJournal(storage);
});

describe('after migrating from version 5', () => {
  test('an entry and its reflection are unchanged', async () => {
    expect(await getEntryDetail(database, 'older')).toMatchObject({
      text: 'I lied to José 🙏',
      createdAt: 1000,
      updatedAt: 1500,
      laidDownNote: null,
      reflection: { text: 'A reflection' },
    });
  });

  test('the draft is unchanged', async () => {
    expect((await getDraft(database, NEW_DRAFT_ID)).text).toBe('Unfinished');
  });

  test('every entry is in the open list', async () => {
    const { entries } = await listEntries(database, 'open', null);
    expect(entries.map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  test('an existing entry can be laid down', async () => {
    await layDownEntry(database, { entryId: 'older', note: 'I told him' });
    expect((await listEntries(database, 'laid_down', null)).entries).toMatchObject([
      { id: 'older' },
    ]);
  });

  test('a step of an existing entry can be kept', async () => {
    await keepStep(database, { confessionId: 'older', text: 'Tell him' });
    expect(await listVisibleSteps(database)).toMatchObject([{ text: 'Tell him' }]);
  });

  test('no examination is in progress', async () => {
    expect(await getAllProgress(database)).toEqual({});
  });

  test('no visit is recorded', async () => {
    expect((await getVisitCandidates(database)).lastVisitedAt).toBeNull();
  });
});
