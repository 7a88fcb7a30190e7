import { sumTextLengths, type ReaderRow } from './readerRows';

/** Exceeds the characters that fit on one line at the smallest font size in the widest column. */
const MAX_LINE_LENGTH = 90;

/** Row indexes. `end` is exclusive. */
export type RowRange = { start: number; end: number };

/** Vertical offsets from the top of the first mounted row. */
export type VerseBounds = { verse: number; top: number; bottom: number };

function getMinLineCount(row: ReaderRow): number {
  if (row.type === 'heading') return 1;
  if (row.type === 'poetry') return row.lines.length;
  return Math.ceil(sumTextLengths(row.segments) / MAX_LINE_LENGTH);
}

/** Returns how many leading `rows` occupy at least `lineCount` lines, or all if they are fewer. */
function countRowsToFill(rows: ReaderRow[], lineCount: number): number {
  let filledLineCount = 0;
  for (const [index, row] of rows.entries()) {
    if (filledLineCount >= lineCount) return index;
    filledLineCount += getMinLineCount(row);
  }
  return rows.length;
}

/** Extends `range` by at least the given number of lines on each side, within `rows`. */
export function extendRowRange(
  rows: ReaderRow[],
  { start, end }: RowRange,
  lineCounts: { before: number; after: number }
): RowRange {
  return {
    start: start - countRowsToFill(rows.slice(0, start).reverse(), lineCounts.before),
    end: end + countRowsToFill(rows.slice(end), lineCounts.after),
  };
}

/** Returns each verse's fraction of the row. A nested native Text cannot be measured. */
function getVerseFractions(row: ReaderRow): { verse: number; fraction: number }[] {
  if (row.type === 'heading') return [];
  if (row.type === 'poetry') return [{ verse: row.verse, fraction: 1 }];
  const rowLength = sumTextLengths(row.segments);
  return row.segments.map(({ verse, text }) => ({ verse, fraction: text.length / rowLength }));
}

/** Returns the index of the first row with `verse` or a later one, or 0 if there is none. */
export function findRowIndex(rows: ReaderRow[], verse: number): number {
  const index = rows.findIndex((row) => getVerseFractions(row).some((part) => part.verse >= verse));
  return Math.max(index, 0);
}

/** Returns the bounds in reading order, or null if a row is missing from `rowHeights`. */
export function computeVerseBounds(
  rows: ReaderRow[],
  rowHeights: Map<ReaderRow, number>
): VerseBounds[] | null {
  const boundsByVerse = new Map<number, VerseBounds>();
  let rowTop = 0;
  for (const row of rows) {
    const rowHeight = rowHeights.get(row);
    if (rowHeight === undefined) return null;
    let bottom = rowTop;
    for (const { verse, fraction } of getVerseFractions(row)) {
      const top = boundsByVerse.get(verse)?.top ?? bottom;
      bottom += fraction * rowHeight;
      boundsByVerse.set(verse, { verse, top, bottom });
    }
    rowTop += rowHeight;
  }
  return [...boundsByVerse.values()];
}
