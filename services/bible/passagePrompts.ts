import type { RangeMap } from '@/assets/bible/prompts';
import { getBook, type BookId } from '@/core/bible/books';
import { parseCanonicalReference } from '@/core/bible/reference';

interface RangeBounds {
  start: number;
  end: number;
}

interface RangeEntry extends RangeBounds {
  value: string;
}

/** Exceeds the verse count of every chapter, so positions sort in reading order. */
const POSITIONS_PER_CHAPTER = 1000;

const sortedEntriesCache = new Map<RangeMap, RangeEntry[]>();

function getVersePosition(chapter: number, verse: number): number {
  return chapter * POSITIONS_PER_CHAPTER + verse;
}

/** Returns the inclusive verse positions that bound `range`, a key of a `RangeMap`. */
export function parseRangeBounds(bookId: BookId, range: string): RangeBounds {
  const reference = parseCanonicalReference(`${getBook(bookId).name} ${range}`);
  const { chapter, verse, endChapter = chapter, endVerse = verse } = reference;
  return {
    start: getVersePosition(chapter, verse ?? 1),
    end: getVersePosition(endChapter, endVerse ?? POSITIONS_PER_CHAPTER - 1),
  };
}

/** Returns the entries of `rangeMap`, narrowest first. Each map is parsed once. */
function getSortedEntries(bookId: BookId, rangeMap: RangeMap): RangeEntry[] {
  const cachedEntries = sortedEntriesCache.get(rangeMap);
  if (cachedEntries) return cachedEntries;

  const entries = Object.entries(rangeMap)
    .map(([range, value]) => ({ ...parseRangeBounds(bookId, range), value }))
    .sort((first, second) => first.end - first.start - (second.end - second.start));
  sortedEntriesCache.set(rangeMap, entries);
  return entries;
}

function findNarrowestMatch(
  bookId: BookId,
  position: number,
  rangeMap: RangeMap | undefined
): string | undefined {
  if (!rangeMap) return undefined;
  const entries = getSortedEntries(bookId, rangeMap);
  return entries.find(({ start, end }) => start <= position && position <= end)?.value;
}

/**
 * Returns the prompt of the narrowest passage that contains the verse or, if there is none, the
 * book's introduction and a prompt for the verse's kind. The result is deterministic.
 */
export async function loadPassagePrompt(
  bookId: BookId,
  chapter: number,
  verse: number
): Promise<string> {
  const { BOOK_OUTLINES, KIND_PROMPTS, PASSAGE_PROMPTS } = await import('@/assets/bible/prompts');
  const position = getVersePosition(chapter, verse);

  const passagePrompt = findNarrowestMatch(bookId, position, PASSAGE_PROMPTS[bookId]);
  if (passagePrompt) return passagePrompt;

  const { introduction, defaultKind, kindsByRange } = BOOK_OUTLINES[bookId];
  const kind = findNarrowestMatch(bookId, position, kindsByRange) ?? defaultKind;
  const kindPrompts = KIND_PROMPTS[kind];
  if (!kindPrompts) throw new Error(`Unknown kind "${kind}" in the outline of "${bookId}"`);

  // Adjacent verses of one kind get different prompts.
  return `${introduction} ${kindPrompts[(chapter + verse) % kindPrompts.length]}`;
}
