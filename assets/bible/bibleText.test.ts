import englishWords from 'an-array-of-english-words';

import { BOOKS } from '@/core/bible/books';
import { layOutChapter } from '@/core/bible/chapterLayout';

import { loadBook, loadPassageText } from '.';

const WORDS_MISSING_FROM_DICTIONARY = `
  assaria assarion baladan batos beka christs covetings cumi maacah metretes nekeb payim
  pilneser sabachthani seah seahs searchings shophan stumblings watchings
`.match(/\w+/g);

let chapters;
let verses;
let texts;

beforeAll(async () => {
  const books = await Promise.all(BOOKS.map(({ id }) => loadBook(id)));
  chapters = books.flatMap((book, bookIndex) =>
    book.chapters.map((chapter, index) => ({
      ...chapter,
      id: `${BOOKS[bookIndex].id}.${index + 1}`,
    }))
  );
  verses = chapters.flatMap((chapter) =>
    chapter.verses.map((text, index) => ({ id: `${chapter.id}.${index + 1}`, text }))
  );
  const headings = chapters.flatMap(layOutChapter).filter(({ type }) => type === 'heading');
  texts = [...verses, ...headings].map(({ text }) => text).filter((text) => text !== null);
});

const getBlocks = (chapterId) => layOutChapter(chapters.find(({ id }) => id === chapterId));

describe('the bundled text', () => {
  test('has 66 books, 1,189 chapters and 31,098 verses', () => {
    const verseCount = verses.filter(({ text }) => text).length;
    expect([BOOKS.length, chapters.length, verseCount]).toEqual([66, 1189, 31098]);
  });

  test('marks the omitted verses with null', () => {
    expect(verses.filter(({ text }) => text === null).map(({ id }) => id)).toEqual([
      'Luke.17.36',
      'Acts.8.37',
      'Acts.15.34',
      'Acts.24.7',
      'Rom.16.25',
      'Rom.16.26',
      'Rom.16.27',
    ]);
  });

  test.each([
    ['markup or unexpected characters', /[^A-Za-z0-9 ,.;:!?()“”‘’—-]/],
    ['leading, trailing or double spaces', /^ | $| {2}/],
    ['spaces inside punctuation', / [,.;:!?”’)]|[“‘(] /],
    ['missing spaces beside punctuation', /[,.;:!?”)]’?[A-Za-z“‘(]|[a-z][“‘(]/],
    ['capitals inside words', /[a-z][A-Z]/],
  ])('has no %s', (_, pattern) => {
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });

  test('has no run-together words', () => {
    const dictionary = new Set(englishWords);
    const lowerCaseWords = new Set(
      texts
        .join(' ')
        .replace(/n’t\b/g, '')
        .match(/\b[a-z]{4,}\b/g)
    );
    const unlistedWords = [...lowerCaseWords].filter((word) => !dictionary.has(word));
    expect(unlistedWords.sort()).toEqual(WORDS_MISSING_FROM_DICTIONARY);
  });

  test('has no common name joined to the next word', () => {
    const joinedName =
      /\b(Yahweh|Jesus|Moses|David|Lord|God(?!l)|Christ(?!ian)|Israel(?!ite))[a-z]{2}/;
    expect(texts.filter((text) => joinedName.test(text))).toEqual([]);
  });
});

describe('layOutChapter', () => {
  test('reproduces every verse, with one verse number each', () => {
    for (const chapter of chapters) {
      const rebuiltVerses = chapter.verses.map(() => null);
      for (const { verse, text, startsVerse } of layOutChapter(chapter).flatMap(
        ({ segments = [] }) => segments
      )) {
        rebuiltVerses[verse - 1] = startsVerse ? text : `${rebuiltVerses[verse - 1]} ${text}`;
      }
      expect(rebuiltVerses).toEqual(chapter.verses);
    }
  });

  test('returns no empty block', () => {
    expect(
      chapters.flatMap(layOutChapter).filter(({ segments }) => segments?.length === 0)
    ).toEqual([]);
  });

  test('groups verses into paragraphs', () => {
    expect(getBlocks('Gen.1')[0]).toMatchObject({
      kind: 'paragraph',
      segments: [{ verse: 1 }, { verse: 2 }],
    });
  });

  test('sets a psalm as a title and indented lines', () => {
    expect(
      getBlocks('Ps.3')
        .slice(0, 6)
        .map(({ kind }) => kind)
    ).toEqual([
      'psalmTitle',
      'poetryLine',
      'indentedPoetryLine',
      'poetryLine',
      'indentedPoetryLine',
      'selah',
    ]);
  });

  test('marks the first line of a stanza', () => {
    const block = getBlocks('Ps.41').findLast(({ startsStanza }) => startsStanza);
    expect(block.segments).toMatchObject([{ verse: 13, startsVerse: true }]);
  });

  test('gives Psalm 119 its 22 letter headings', () => {
    expect(getBlocks('Ps.119').filter(({ kind }) => kind === 'acrosticLetter')).toHaveLength(22);
  });
});

describe('loadPassageText', () => {
  test.each([
    ['John 3:16', /his only born Son, that/],
    ['Psalm 51:1-2', /^Have mercy on me, God, .* transgressions\. Wash me .* from my sin\.$/],
    ['Psalm 117', /^Praise Yahweh, all you nations! .* Praise Yah!$/],
    ['1 John 1:10-2:1', /^If we say .* not in us\. My little children, .* the righteous\.$/],
    ['Romans 14:23', /is sin\.$/],
    ['Romans 14:25', /^but now is revealed, .* nations;$/],
    ['Acts 8:36-38', /baptized\?” He commanded/],
    ['Revelation 22:21', /^The grace .* saints\. Amen\.$/],
  ])('returns the text of %s', async (reference, expected) => {
    expect(await loadPassageText(reference)).toMatch(expected);
  });

  test.each(['John 22', 'John 3:37', 'John 3:35-37', 'Acts 8:37'])(
    'rejects %s',
    async (reference) => {
      await expect(loadPassageText(reference)).rejects.toThrow('does not resolve');
    }
  );
});
