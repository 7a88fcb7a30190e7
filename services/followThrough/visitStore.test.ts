import { createJournal, readSections } from '@/test/support/journalFiles';
import { createEntry } from '@/test/support/sampleJournal';
import { getVisitCandidates, listVisitEntries, recordVisit } from './visitStore';

let database;
beforeEach(async () => {
  ({ database } = await createJournal({
    confessions: [
      createEntry({ id: 'newer', createdAt: 3000 }),
      createEntry({ id: 'older', createdAt: 1000 }),
      createEntry({ id: 'laid-down', createdAt: 4000, laidDownAt: 5000 }),
    ],
  }));
});
afterEach(() => jest.restoreAllMocks());

function recordVisitAt(timestamp) {
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
  return recordVisit(database);
}

test('before the first visit, every open entry is selected by default', async () => {
  expect((await getVisitCandidates(database)).defaultEntryIds).toEqual(['older', 'newer']);
});

test('after a visit, only later entries are selected by default', async () => {
  await recordVisitAt(2000);
  expect(await getVisitCandidates(database)).toEqual({
    lastVisitedAt: 2000,
    entryIds: ['older', 'newer'],
    defaultEntryIds: ['newer'],
  });
});

test('visits store nothing but the latest timestamp', async () => {
  const sectionsBefore = await readSections(database);
  await recordVisitAt(2000);
  await recordVisitAt(6000);
  expect(await readSections(database)).toEqual({
    ...sectionsBefore,
    pastoralVisits: [{ id: 1, visitedAt: 6000 }],
  });
});

test('the list is ordered oldest first', async () => {
  const entries = await listVisitEntries(database, ['newer', 'older']);
  expect(entries.map(({ id }) => id)).toEqual(['older', 'newer']);
});
