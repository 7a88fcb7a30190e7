import fc from 'fast-check';
import { computeVerseBounds, extendRowRange, findRowIndex } from './readerGeometry';

const createPoetryRow = (verse, lineCount = 2) => ({
  type: 'poetry',
  verse,
  lines: Array(lineCount).fill({ kind: 'poetryLine', text: 'A line' }),
});

const createProseRow = (textByVerse) => ({
  type: 'prose',
  segments: Object.entries(textByVerse).map(([verse, text]) => ({ verse: Number(verse), text })),
});

const createHeights = (rows, height) => new Map(rows.map((row) => [row, height]));

describe('extendRowRange', () => {
  test('adds the rows that fill the requested lines on each side', () => {
    const rows = Array.from({ length: 100 }, (_, index) => createPoetryRow(index + 1, 2));
    fc.assert(
      fc.property(fc.nat(99), fc.nat(60), fc.nat(60), (index, before, after) => {
        expect(extendRowRange(rows, { start: index, end: index + 1 }, { before, after })).toEqual({
          start: Math.max(index - Math.ceil(before / 2), 0),
          end: Math.min(index + 1 + Math.ceil(after / 2), 100),
        });
      })
    );
  });

  test('counts a long paragraph as several lines', () => {
    const rows = [1, 2, 3].map((verse) => createProseRow({ [verse]: 'a'.repeat(900) }));
    expect(extendRowRange(rows, { start: 0, end: 1 }, { before: 0, after: 10 }).end).toBe(2);
  });
});

describe('findRowIndex', () => {
  const rows = [{ type: 'heading' }, createProseRow({ 1: 'a', 2: 'b' }), createPoetryRow(4)];

  test('finds a verse inside a paragraph', () => {
    expect(findRowIndex(rows, 2)).toBe(1);
  });

  test('uses the next verse for an omitted one', () => {
    expect(findRowIndex(rows, 3)).toBe(2);
  });
});

describe('computeVerseBounds', () => {
  test('divides a paragraph by text length', () => {
    const rows = [createProseRow({ 1: 'a', 2: 'bbb' })];
    expect(computeVerseBounds(rows, createHeights(rows, 100))).toEqual([
      { verse: 1, top: 0, bottom: 25 },
      { verse: 2, top: 25, bottom: 100 },
    ]);
  });

  test('joins the parts of a verse that spans rows', () => {
    const rows = [{ type: 'heading' }, createProseRow({ 1: 'He said,' }), createPoetryRow(1)];
    expect(computeVerseBounds(rows, createHeights(rows, 30))).toEqual([
      { verse: 1, top: 30, bottom: 90 },
    ]);
  });

  test('returns null until every row is measured', () => {
    expect(computeVerseBounds([createPoetryRow(1)], new Map())).toBeNull();
  });
});
