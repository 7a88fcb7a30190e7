import { loadPassageVerses } from '@/assets/bible';
import { BOOK_OUTLINES, KIND_PROMPTS, PASSAGE_PROMPTS } from '@/assets/bible/prompts';
import { BOOKS } from '@/core/bible/books';
import { parseCanonicalReference } from '@/core/bible/reference';

import { loadPassagePrompt } from './passagePrompts';

describe('loadPassagePrompt', () => {
  it.each([11, 17, 24])('returns the prompt of Luke 15:11-24 for verse %i', async (verse) => {
    expect(await loadPassagePrompt('Luke', 15, verse)).toBe(PASSAGE_PROMPTS.Luke['15:11-24']);
  });

  it.each([10, 25])('excludes verse %i from Luke 15:11-24', async (verse) => {
    expect(await loadPassagePrompt('Luke', 15, verse)).not.toBe(PASSAGE_PROMPTS.Luke['15:11-24']);
  });

  it('prefers the narrower of two nested passages', async () => {
    expect(await loadPassagePrompt('Ps', 23, 4)).toBe(PASSAGE_PROMPTS.Ps['23:4']);
  });

  it('returns the same prompt on repeated calls', async () => {
    expect(await loadPassagePrompt('Num', 1, 20)).toBe(await loadPassagePrompt('Num', 1, 20));
  });

  it('varies the prompt between adjacent verses of one kind', async () => {
    expect(await loadPassagePrompt('Num', 1, 20)).not.toBe(await loadPassagePrompt('Num', 1, 21));
  });

  it.each([
    ['Genesis 5:6', 'genealogy'],
    ['Genesis 11:9', 'story'],
    ['Genesis 11:10', 'genealogy'],
    ['Genesis 34:2', 'sexualViolence'],
    ['Exodus 22:5', 'law'],
    ['Exodus 26:7', 'building'],
    ['Leviticus 3:3', 'ritual'],
    ['Leviticus 15:19', 'purity'],
    ['Numbers 1:21', 'census'],
    ['Deuteronomy 22:28', 'sexualViolence'],
    ['Deuteronomy 28:22', 'curse'],
    ['Judges 9:5', 'violence'],
    ['Judges 19:25', 'sexualViolence'],
    ['1 Samuel 31:4', 'suicide'],
    ['2 Samuel 12:18', 'childHarm'],
    ['2 Samuel 13:14', 'sexualViolence'],
    ['Job 8:4', 'jobFriends'],
    ['Job 9:21', 'despair'],
    ['Psalm 88:6', 'lament'],
    ['Psalm 109:9', 'imprecation'],
    ['Psalm 150:3', 'praise'],
    ['Proverbs 12:11', 'proverb'],
    ['Proverbs 23:13', 'discipline'],
    ['Jeremiah 6:19', 'judgement'],
    ['Ezekiel 16:37', 'shamingImagery'],
    ['Zechariah 6:1', 'vision'],
    ['Matthew 13:31', 'parable'],
    ['Matthew 27:5', 'suicide'],
    ['Mark 9:43', 'hyperbole'],
    ['Galatians 1:2', 'greeting'],
    ['Ephesians 5:22', 'household'],
    ['Hebrews 6:6', 'severeWarning'],
    ['Jude 1:1', 'greeting'],
  ])('classifies %s as %s', async (reference, kind) => {
    const { bookId, chapter, verse } = parseCanonicalReference(reference);
    const { introduction } = BOOK_OUTLINES[bookId];
    const expectedPrompts = KIND_PROMPTS[kind].map((prompt) => `${introduction} ${prompt}`);

    expect(expectedPrompts).toContain(await loadPassagePrompt(bookId, chapter, verse));
  });

  it.each(BOOKS)('returns a question for every verse of $name', async ({ id, chapterCount }) => {
    const verses = await loadPassageVerses({ bookId: id, chapter: 1, endChapter: chapterCount });
    const prompts = await Promise.all(
      verses.map(({ chapter, verse }) => loadPassagePrompt(id, chapter, verse))
    );

    expect(prompts.filter((prompt) => !prompt.endsWith('?'))).toEqual([]);
  });
});
