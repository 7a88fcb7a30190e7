import { isTermMatch, type MatchKind, type SearchTerm } from './searchQuery';
import { SEARCH_SOURCES, type SearchSource } from './searchSources';
import { splitWords, type SearchWord, type TextRange } from './searchWords';

export const MAX_EXCERPT_LENGTH = 110;
const LEADING_CONTEXT_LENGTH = 36;
const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export type Excerpt = { source: SearchSource; text: string; highlights: TextRange[] };

type Match = TextRange & { terms: SearchTerm[] };

/** Returns an excerpt of each source that contains a term which no earlier source contains. */
export function createExcerpts(
  texts: Record<SearchSource, string | null>,
  terms: SearchTerm[],
  matchKind: MatchKind
): Excerpt[] {
  const excerpts: Excerpt[] = [];
  const remainingTerms = new Set(terms);

  for (const source of SEARCH_SOURCES) {
    if (remainingTerms.size === 0) break;
    const text = (texts[source] ?? '').replace(/\s+/g, ' ').trim();
    const words = splitWords(text);
    const matches = findMatches(words, terms, matchKind);
    const matchedTerms = matches.flatMap((match) => match.terms);
    if (!matchedTerms.some((term) => remainingTerms.has(term))) continue;

    matchedTerms.forEach((term) => remainingTerms.delete(term));
    const window = selectWindow(text, words, findDensestOffset(matches));
    excerpts.push({ source, ...sliceExcerpt(text, window, matches) });
  }
  return excerpts;
}

function findMatches(words: SearchWord[], terms: SearchTerm[], matchKind: MatchKind): Match[] {
  const matches: Match[] = [];
  for (const { folded, start, end } of words) {
    const matchedTerms = terms.filter((term) => isTermMatch(term, matchKind, folded));
    if (matchedTerms.length > 0) matches.push({ start, end, terms: matchedTerms });
  }
  return matches;
}

/** Returns the offset of the earliest match that is closely followed by the most distinct terms. */
function findDensestOffset(matches: Match[]): number {
  const spanLength = MAX_EXCERPT_LENGTH - LEADING_CONTEXT_LENGTH;
  let densest = { offset: 0, termCount: -1 };
  matches.forEach(({ start }, index) => {
    const nearbyMatches = matches
      .slice(index, index + spanLength)
      .filter(({ end }) => end <= start + spanLength);
    const termCount = new Set(nearbyMatches.flatMap((match) => match.terms)).size;
    if (termCount > densest.termCount) densest = { offset: start, termCount };
  });
  return densest.offset;
}

/** The window starts and ends at word boundaries, unless the matching word is too long for it. */
function selectWindow(text: string, words: SearchWord[], matchOffset: number): TextRange {
  const minStart = Math.min(matchOffset - LEADING_CONTEXT_LENGTH, text.length - MAX_EXCERPT_LENGTH);
  const start = minStart <= 0 ? 0 : (words.find((word) => word.start >= minStart)?.start ?? 0);
  const maxEnd = start + MAX_EXCERPT_LENGTH;
  if (maxEnd >= text.length) return { start, end: text.length };

  const lastWord = words.filter((word) => word.start >= matchOffset && word.end <= maxEnd).pop();
  return { start, end: lastWord?.end ?? maxEnd };
}

function sliceExcerpt(text: string, window: TextRange, matches: Match[]) {
  const prefix = window.start > 0 ? ELLIPSIS : '';
  const suffix = window.end < text.length ? ELLIPSIS : '';
  const body = text.slice(window.start, window.end).replace(TRAILING_HIGH_SURROGATE, '');
  const toExcerptOffset = (offset: number) =>
    prefix.length + Math.min(offset - window.start, body.length);

  return {
    text: prefix + body + suffix,
    highlights: matches
      .filter(({ start }) => start >= window.start && start < window.end)
      .map(({ start, end }) => ({ start: toExcerptOffset(start), end: toExcerptOffset(end) })),
  };
}
