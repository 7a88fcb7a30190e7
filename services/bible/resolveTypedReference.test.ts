import fc from 'fast-check';

import { loadBook } from '@/assets/bible';
import { BOOKS } from '@/core/bible/books';
import { formatReference } from '@/core/bible/reference';
import '@/test/support/mockReferenceParser';

import { resolveTypedReference } from './resolveTypedReference';

test.each([
  ...[
    'LUKE 15:20',
    'lk 15 20',
    'Lk. 15.20',
    'luke15:20',
    'Luke 15 : 20',
    'Luke 15v20',
    'Luke chapter 15 verse 20',
    'St Luke 15:20',
    'Gospel of Luke 15:20',
    'the book of Luke 15:20',
    'Luke 15:20 (NIV).',
    'Luke 15:20 WEB',
    'Luke 15:20b',
    'Luke 15;20',
    ' “Luke\u00A015:20”\n',
    '(Luke 15:20)',
    'Luke 15:20-',
  ].map((input) => [input, 'Luke 15:20']),
  ...['1 Jn 4:18', 'I John 4.18', '1jn4:18', '1st John 4 18', 'First John 4:18'].map((input) => [
    input,
    '1 John 4:18',
  ]),
  ...['Ps 32:1–5', 'Psalm 32:1 — 5', 'ps 32 1-5', 'Psalm 32 verses 1 to 5'].map((input) => [
    input,
    'Psalm 32:1-5',
  ]),
  ['ps130', 'Psalm 130'],
  ['91st Psalm', 'Psalm 91'],
  ['Luke 15:', 'Luke 15'],
  ['Song of Songs 8', 'Song of Solomon 8'],
  ['John 14-16', 'John 14-16'],
  ['Isa 52:13-53:3', 'Isaiah 52:13-53:3'],
  ['Luke 15:11-Luke 15:13', 'Luke 15:11-13'],
  ['Luke 15:11ff', 'Luke 15:11-32'],
  ['Rom 16:20ff', 'Romans 16:20-24'],
  ['Rom 14:25', 'Romans 14:25'],
  ['Acts 8:36-38', 'Acts 8:36-38'],
  ['Mic 7:18,19', 'Micah 7:18-19'],
  ['Ps 103:8 & 12', 'Psalm 103:8; Psalm 103:12'],
  ['Isa 1:18; 43:25', 'Isaiah 1:18; Isaiah 43:25'],
  ['Joel 2:13; Jas 4:8-10', 'Joel 2:13; James 4:8-10'],
  ['Mal 4 - Matt 1', 'Malachi 4; Matthew 1'],
  ['Jude 21', 'Jude 1:21'],
  ['Jude 1', 'Jude 1'],
  ['III John 2', '3 John 1:2'],
  ['Phillipians 1:6', 'Philippians 1:6'],
  ['Mathew 5:4', 'Matthew 5:4'],
  ['Pslam 6', 'Psalm 6'],
])('resolves %j to %s', async (input, expected) => {
  const { passages } = await resolveTypedReference(input);
  expect(passages.map(formatReference).join('; ')).toBe(expected);
});

test.each([
  '',
  'love',
  'is',
  'am',
  'son',
  '15:20',
  'I am 2 weeks sober',
  'mark of the beast',
  'John the Baptizer',
  '3 Timothy 1:1',
  'Sirach 2:1',
])('treats %j as words', async (input) => {
  expect(await resolveTypedReference(input)).toEqual({ kind: 'notReference' });
});

test('resolves each book name alone to that book', async () => {
  const results = await Promise.all(BOOKS.map(({ name }) => resolveTypedReference(name)));
  expect(results).toEqual(BOOKS.map(({ id }) => ({ kind: 'book', bookId: id })));
});

test.each([
  ['Mark 17:1', { kind: 'noSuchChapter', bookId: 'Mark', chapter: 17, chapterCount: 16 }],
  ['Mark 0', { kind: 'noSuchChapter', chapter: 0 }],
  ['Psalm 400', { kind: 'noSuchChapter', chapter: 400 }],
  ['Psalm 23:7', { kind: 'noSuchVerse', bookId: 'Ps', chapter: 23, verse: 7, verseCount: 6 }],
  ['Psalm 23:4-9', { kind: 'noSuchVerse', verse: 9 }],
  ['Psalm 23:4-999', { kind: 'noSuchVerse', verse: 999 }],
  ['Psalm 23:0', { kind: 'noSuchVerse', verse: 0 }],
  ['Philemon 30', { kind: 'noSuchVerse', verse: 30, verseCount: 25 }],
  ['Acts 8:37', { kind: 'omittedVerse', printedAt: null }],
  ['Rom 16:25-27', { kind: 'omittedVerse', printedAt: { chapter: 14, verse: 24 } }],
  ['3 John 15', { kind: 'omittedVerse', printedAt: { chapter: 1, verse: 14 } }],
])('reports the problem with %s', async (input, expected) => {
  expect(await resolveTypedReference(input)).toMatchObject(expected);
});

test('opens exactly the typed verse or none', async () => {
  const numberArbitrary = fc.oneof(fc.nat(30), fc.nat(1200));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...BOOKS),
      numberArbitrary,
      numberArbitrary,
      async ({ id, name }, chapter, verse) => {
        const text = (await loadBook(id)).chapters[chapter - 1]?.verses[verse - 1];
        const { passages } = await resolveTypedReference(`${name} ${chapter}:${verse}`);
        expect(passages).toEqual(text ? [{ bookId: id, chapter, verse }] : undefined);
      }
    ),
    { numRuns: 1000 }
  );
});

test('returns a result for any mix of reference fragments', async () => {
  const fragment = fc.constantFrom(
    ...'john|jude|ps|1|3|99|0| |:|-|,|;|.|ff|v|title|niv|(|\u001f'.split('|')
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fragment }), async (input) => {
      expect(await resolveTypedReference(input)).toHaveProperty('kind');
    }),
    { numRuns: 2000 }
  );
});
