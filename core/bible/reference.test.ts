import fc from 'fast-check';

import { BOOKS } from './books';
import { parseOsisReference } from './osis';
import {
  createReference,
  findPassage,
  formatReference,
  parseCanonicalReference,
} from './reference';

describe('parseCanonicalReference', () => {
  test.each([
    ['Psalm 6', { bookId: 'Ps', chapter: 6 }],
    ['1 John 1:9', { bookId: '1John', chapter: 1, verse: 9 }],
    ['Psalm 51:1-4', { bookId: 'Ps', chapter: 51, verse: 1, endVerse: 4 }],
    ['John 14-16', { bookId: 'John', chapter: 14, endChapter: 16 }],
    ['Isaiah 52:13-53:3', { bookId: 'Isa', chapter: 52, verse: 13, endChapter: 53, endVerse: 3 }],
    ['Jude 20-21', { bookId: 'Jude', chapter: 1, verse: 20, endVerse: 21 }],
  ])('parses %s', (text, expected) => {
    expect(parseCanonicalReference(text)).toStrictEqual(expected);
  });

  test.each(['', 'John', 'Jn 1:1', 'John 0', 'John 3:18-16', 'John 4-3', 'John 3-4:2'])(
    'rejects "%s"',
    (text) => {
      expect(() => parseCanonicalReference(text)).toThrow('not a canonical');
    }
  );

  test('is the inverse of formatReference', () => {
    const referenceArbitrary = fc
      .record({
        book: fc.constantFrom(...BOOKS),
        chapterIndex: fc.nat(149),
        chapterSpan: fc.nat(2),
        verse: fc.option(fc.integer({ min: 1, max: 176 }), { nil: undefined }),
        verseSpan: fc.nat(3),
      })
      .map(({ book, chapterIndex, chapterSpan, verse, verseSpan }) => {
        const chapter = (chapterIndex % book.chapterCount) + 1;
        const endChapter = Math.min(chapter + chapterSpan, book.chapterCount);
        const end = { chapter: endChapter, verse: verse && verse + verseSpan };
        return createReference(book.id, { chapter, verse }, end);
      });
    fc.assert(
      fc.property(referenceArbitrary, (reference) => {
        expect(parseCanonicalReference(formatReference(reference))).toEqual(reference);
      })
    );
  });
});

describe('parseOsisReference', () => {
  test('parses a range', () => {
    expect(formatReference(parseOsisReference('1Pet.5.6-1Pet.5.7'))).toBe('1 Peter 5:6-7');
  });

  test.each(['Tob.1.1', 'Mal.4-Matt.1', 'Gen'])('returns null for %s', (osis) => {
    expect(parseOsisReference(osis)).toBeNull();
  });
});

test.each([
  ['John 21:1', { bookId: 'John', chapter: 21, verse: 1 }],
  ['John 22:1', null],
  ['Hezekiah 1:1', null],
])('findPassage("%s") returns %o', (text, expected) => {
  expect(findPassage(text)).toEqual(expected);
});
