import { loadPassageText } from '@/assets/bible';
import { BOOKS } from '@/core/bible/books';
import { parseCanonicalReference } from '@/core/bible/reference';
import { parseRangeBounds } from '@/services/bible/passagePrompts';

import { BOOK_OUTLINES, KIND_PROMPTS, PASSAGE_PROMPTS } from '.';

const outlines = Object.values(BOOK_OUTLINES);
const passagePrompts = Object.values(PASSAGE_PROMPTS).flatMap(Object.values);
const allTexts = [
  ...passagePrompts,
  ...Object.values(KIND_PROMPTS).flat(),
  ...outlines.map(({ introduction }) => introduction),
];
const rangeLists = BOOKS.flatMap((book) => [
  { book, ranges: Object.keys(PASSAGE_PROMPTS[book.id] ?? {}) },
  { book, ranges: Object.keys(BOOK_OUTLINES[book.id].kindsByRange) },
]);

function findPartialOverlaps({ book, ranges }) {
  const bounds = ranges.map((range) => ({ range, ...parseRangeBounds(book.id, range) }));
  return bounds.flatMap((first) =>
    bounds
      .filter(({ start, end }) => first.start < start && start <= first.end && first.end < end)
      .map((second) => `${book.name} ${first.range} and ${second.range}`)
  );
}

describe('passage prompt data', () => {
  it('resolves every range', async () => {
    for (const { book, ranges } of rangeLists) {
      for (const range of ranges) {
        expect(await loadPassageText(`${book.name} ${range}`)).not.toBe('');
      }
    }
  });

  it('has only nested or disjoint ranges, so the narrowest match is unambiguous', () => {
    expect(rangeLists.flatMap(findPartialOverlaps)).toEqual([]);
  });

  it('has at least 200 passage prompts', () => {
    expect(passagePrompts.length).toBeGreaterThanOrEqual(200);
  });

  it('has at least 3 prompts for each kind', () => {
    expect(Object.entries(KIND_PROMPTS).filter(([, prompts]) => prompts.length < 3)).toEqual([]);
  });

  it('defines exactly the kinds that the outlines use', () => {
    const usedKinds = outlines.flatMap(({ defaultKind, kindsByRange }) => [
      defaultKind,
      ...Object.values(kindsByRange),
    ]);

    expect(new Set(usedKinds)).toEqual(new Set(Object.keys(KIND_PROMPTS)));
  });

  it('assigns an explicit kind to all 150 psalms', () => {
    const mappedPsalms = Object.keys(BOOK_OUTLINES.Ps.kindsByRange).flatMap((range) => {
      const { chapter, endChapter = chapter } = parseCanonicalReference(`Psalms ${range}`);
      return Array.from({ length: endChapter - chapter + 1 }, (_, offset) => chapter + offset);
    });

    expect(new Set(mappedPsalms).size).toBe(150);
  });

  it('has no duplicate text', () => {
    expect(new Set(allTexts).size).toBe(allTexts.length);
  });

  it('has no straight quote, exclamation mark or em dash', () => {
    expect(allTexts.filter((text) => /['"!—]/.test(text))).toEqual([]);
  });
});
