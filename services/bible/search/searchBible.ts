import type { VerseReference } from '@/core/bible/reference';
import { countCharacters } from '@/core/text/count';
import { foldText } from '@/core/text/foldText';

import { MAX_QUERY_LENGTH, MAX_QUERY_WORDS } from '../queryLimits';
import { compileQuery } from './compileQuery';
import { findHighlights, type HighlightRange } from './findHighlights';
import { loadSearchIndex } from './loadSearchIndex';
import { rankVerses } from './rankVerses';
import { tokenizeWords } from './tokenizeWords';

export const SEARCH_PAGE_SIZE = 30;

export interface SearchMatch {
  reference: VerseReference;
  text: string;
  highlights: HighlightRange[];
  /** False for a near miss. These follow the verses that have every word. */
  hasAllWords: boolean;
}

export interface SearchPage {
  status: 'ready';
  matches: SearchMatch[];
  totalCount: number;
  /** The `offset` of the next page, or null on the last. */
  nextOffset: number | null;
}

export type SearchResult = SearchPage | { status: 'tooLong' } | { status: 'cancelled' };

export interface SearchOptions {
  offset?: number;
  limit?: number;
  signal?: AbortSignal;
}

/** Searches the whole Bible for the words of `input` and returns one page, best match first. */
export async function searchBible(
  input: string,
  { offset = 0, limit = SEARCH_PAGE_SIZE, signal }: SearchOptions = {}
): Promise<SearchResult> {
  if (countCharacters(input) > MAX_QUERY_LENGTH) return { status: 'tooLong' };
  const terms = tokenizeWords(foldText(input)).map(({ word }) => word);
  if (terms.length > MAX_QUERY_WORDS) return { status: 'tooLong' };
  if (terms.length === 0) return { status: 'ready', matches: [], totalCount: 0, nextOffset: null };

  const index = await loadSearchIndex(signal);
  if (!index) return { status: 'cancelled' };

  const query = compileQuery(index, terms);
  const { verseIndexes, completeCount } = rankVerses(index, query);
  const pageEnd = offset + limit;
  const matches = [...verseIndexes.slice(offset, pageEnd)]
    .flatMap((verseIndex) => index.verses[verseIndex] ?? [])
    .map(({ bookId, chapter, verse, text }, matchIndex) => ({
      reference: { bookId, chapter, verse },
      text,
      highlights: findHighlights(index, query, text),
      hasAllWords: offset + matchIndex < completeCount,
    }));
  const totalCount = verseIndexes.length;
  return {
    status: 'ready',
    matches,
    totalCount,
    nextOffset: pageEnd < totalCount ? pageEnd : null,
  };
}
