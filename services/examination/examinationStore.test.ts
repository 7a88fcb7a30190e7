import { openTestJournal } from '@/test/support/journalStorage';
import { getDraft, NEW_DRAFT_ID, writeDraft } from '../journal/draftStore';
import {
  discardProgress,
  finishExamination,
  getAllProgress,
  saveProgress,
} from './examinationStore';

const EXAMINATION = {
  id: 'day',
  pages: [{ id: 'first', questions: [{ id: 'lie', sentence: 'I lied.' }] }],
};
const ANSWERS = { first: { questionIds: ['lie'], note: 'To my sister' } };

let database;
beforeEach(async () => {
  database = await openTestJournal();
});
afterEach(() => jest.restoreAllMocks());

const saveAnswers = (currentPageId, answers = ANSWERS, examinationId = 'day') =>
  saveProgress(database, { examinationId, progress: { currentPageId, answers } });
const finishWithAnswers = (answers) =>
  finishExamination(database, { examination: EXAMINATION, answers });
const readDraftText = async () => (await getDraft(database, NEW_DRAFT_ID))?.text;

test('answers and an unanswered current page are read back', async () => {
  await saveAnswers('second');
  expect((await getAllProgress(database)).day).toMatchObject({
    currentPageId: 'second',
    answers: ANSWERS,
  });
});

test('the current page is stored after the clock goes back', async () => {
  const answers = { ...ANSWERS, second: { questionIds: [], note: 'Later' } };
  await saveAnswers('second', answers);
  jest.spyOn(Date, 'now').mockReturnValue(1000);
  await saveAnswers('first', answers);
  expect((await getAllProgress(database)).day.currentPageId).toBe('first');
});

test('discarding one examination keeps the others', async () => {
  await saveAnswers('first');
  await saveAnswers('first', ANSWERS, 'love');
  await discardProgress(database, 'day');
  expect(Object.keys(await getAllProgress(database))).toEqual(['love']);
});

test('finishing appends to an existing draft', async () => {
  await writeDraft(database, NEW_DRAFT_ID, { text: 'My words', source: 'typed' });
  await finishWithAnswers(ANSWERS);
  expect(await readDraftText()).toBe('My words\n\nI lied.\nTo my sister');
});

test('finishing deletes the progress', async () => {
  await saveAnswers('first');
  await finishWithAnswers(ANSWERS);
  expect(await getAllProgress(database)).toEqual({});
});

test('finishing without answers creates no draft', async () => {
  await finishWithAnswers({});
  expect(await readDraftText()).toBeUndefined();
});

test('a draft over the entry limit is stored in full', async () => {
  const note = 'a'.repeat(12_000);
  await finishWithAnswers({ first: { questionIds: [], note } });
  expect(await readDraftText()).toBe(note);
});

test('finishing on a full disk keeps the progress', async () => {
  const answers = { first: { questionIds: [], note: 'word '.repeat(2_000) } };
  await saveAnswers('first', answers);
  await database.read((_orm, connection) => connection.execute('PRAGMA max_page_count = 1'));
  await expect(finishWithAnswers(answers)).rejects.toMatchObject({ code: 'disk_full' });
  expect((await getAllProgress(database)).day.answers).toEqual(answers);
});
