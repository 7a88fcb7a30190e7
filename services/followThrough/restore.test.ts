import { createJournal, exportToText, restoreFile } from '@/test/support/journalFiles';
import { createEntry } from '@/test/support/sampleJournal';
import { getAllProgress, saveProgress } from '../examination/examinationStore';
import { getEntryDetail } from '../journal/entryStore';
import { keepStep, listVisibleSteps, setStepStatus } from './keptStepStore';
import { bringBackEntry, layDownEntry } from './layDownStore';
import { getVisitCandidates, recordVisit } from './visitStore';

const ENTRY = createEntry();
const PROGRESS = {
  currentPageId: 'thanks',
  answers: { stillness: { questionIds: ['tired'], note: 'a'.repeat(12_000) } },
};

let sourceJournal;
let exportText;
beforeEach(async () => {
  sourceJournal = await createJournal({ confessions: [ENTRY] });
  const { database } = sourceJournal;
  await keepStep(database, { confessionId: ENTRY.id, text: 'Say sorry' });
  await layDownEntry(database, { entryId: ENTRY.id, note: 'I said “sorry” 🙏' });
  await saveProgress(database, { examinationId: 'day', progress: PROGRESS });
  await recordVisit(database);
  exportText = await exportToText(sourceJournal);
});

test.each([
  ['kept steps', listVisibleSteps],
  ['a laid-down entry and its note', (database) => getEntryDetail(database, ENTRY.id)],
  ['examination progress', getAllProgress],
  ['the last visit', getVisitCandidates],
])('a restore on a fresh installation reproduces %s', async (_name, readState) => {
  const targetJournal = await createJournal();
  await restoreFile(targetJournal, exportText);
  expect(await readState(targetJournal.database)).toEqual(await readState(sourceJournal.database));
});

test('an older export does not lay down an entry that was brought back', async () => {
  await bringBackEntry(sourceJournal.database, ENTRY.id);
  await restoreFile(sourceJournal, exportText);
  expect((await getEntryDetail(sourceJournal.database, ENTRY.id)).laidDownAt).toBeNull();
});

test('an older export does not reopen a step that is done', async () => {
  const [{ id }] = await listVisibleSteps(sourceJournal.database);
  await setStepStatus(sourceJournal.database, { id, status: 'done' });
  await restoreFile(sourceJournal, exportText);
  expect(await listVisibleSteps(sourceJournal.database)).toEqual([]);
});
