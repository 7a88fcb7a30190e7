import type { CompiledQuery } from './compileQuery';
import type { SearchIndex } from './SearchIndex';
import { tokenizeWords } from './tokenizeWords';

/** Arguments for `text.slice`. */
export interface HighlightRange {
  start: number;
  end: number;
}

const FUNCTION_WORD = /^(a|an|and|be|do|for|i|in|is|me|my|not|of|that|the|to|will|you|your)$/i;

/** Returns the ascending, disjoint ranges of matching words. Adjacent words share one range. */
export function findHighlights(
  index: SearchIndex,
  query: CompiledQuery,
  text: string
): HighlightRange[] {
  const ranges: HighlightRange[] = [];
  let openRange: HighlightRange | null = null;
  for (const { word, start, end } of tokenizeWords(text)) {
    const indexedWord = index.findWord(word);
    if (!indexedWord || !query.wordMasks[indexedWord.id]) {
      openRange = null;
    } else if (openRange) {
      openRange.end = end;
    } else {
      openRange = { start, end };
      ranges.push(openRange);
    }
  }
  // An isolated "of" or "the" distracts from the match, unless nothing else matched.
  const contentRanges = ranges.filter(
    ({ start, end }) => !FUNCTION_WORD.test(text.slice(start, end))
  );
  return contentRanges.length > 0 ? contentRanges : ranges;
}
