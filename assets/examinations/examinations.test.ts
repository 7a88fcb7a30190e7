import { loadPassageText } from '@/assets/bible';
import { composeDraft } from '@/core/examination/composeDraft';
import { getNoteSupport } from '@/core/followThrough/noteSupport';
import { MAX_ENTRY_LENGTH } from '@/core/limits';

import { EXAMINATIONS } from '.';

const allPages = EXAMINATIONS.flatMap((examination) => examination.pages);
const allQuestions = allPages.flatMap((page) => page.questions);
const allSentences = allQuestions.map((question) => question.sentence);

const hasDuplicateIds = (items) => new Set(items.map(({ id }) => id)).size < items.length;

function composeFullDraft(examination) {
  const answers = examination.pages.map((page) => [
    page.id,
    { questionIds: page.questions.map(({ id }) => id), note: '' },
  ]);
  return composeDraft(examination, Object.fromEntries(answers));
}

test('the examination and page ids that journals store are unchanged', () => {
  const pageIds = EXAMINATIONS.map(({ id, pages }) => [id, pages.map((page) => page.id).join(' ')]);
  expect(Object.fromEntries(pageIds)).toEqual({
    day: 'stillness thanks review sorrow tomorrow',
    commandments: 'god-first name rest family life faithfulness property truth contentment',
    beatitudes:
      'poor-in-spirit mourning gentle righteousness merciful pure-in-heart peacemakers persecuted',
    love: 'patience humility generosity temper truth hope',
  });
});

test('question ids are unique within a page', () => {
  expect(allPages.filter((page) => hasDuplicateIds(page.questions))).toEqual([]);
});

test('every reference resolves in the bundled Bible', async () => {
  for (const { ref } of allPages) expect(await loadPassageText(ref)).not.toBe('');
});

test('every question ends with a question mark', () => {
  expect(allQuestions.filter(({ text }) => !text.endsWith('?'))).toEqual([]);
});

test('every sentence is a first-person statement', () => {
  expect(allSentences.filter((sentence) => !/\b(I|me|my)\b.*\.$/i.test(sentence))).toEqual([]);
});

test('the text has no straight apostrophe, exclamation mark or em dash', () => {
  expect(JSON.stringify(EXAMINATIONS)).not.toMatch(/['!—]/);
});

test.each([
  ['commandments', 'family'],
  ['commandments', 'faithfulness'],
  ['beatitudes', 'gentle'],
  ['beatitudes', 'merciful'],
  ['beatitudes', 'peacemakers'],
  ['beatitudes', 'persecuted'],
  ['love', 'temper'],
  ['love', 'hope'],
])('%s page "%s" offers abuse helplines', (examinationId, pageId) => {
  const { pages } = EXAMINATIONS.find(({ id }) => id === examinationId);
  expect(pages.find(({ id }) => id === pageId).reassurance.offersAbuseHelp).toBe(true);
});

describe.each(EXAMINATIONS)('the draft of $id with every question checked', (examination) => {
  test('matches no crisis or abuse phrase', () => {
    expect(getNoteSupport(composeFullDraft(examination))).toBeNull();
  });

  test('uses less than a quarter of the entry limit', () => {
    expect(composeFullDraft(examination).length).toBeLessThan(MAX_ENTRY_LENGTH / 4);
  });
});
