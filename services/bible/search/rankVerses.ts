import type { CompiledQuery } from './compileQuery';
import type { IndexedVerse, SearchIndex } from './SearchIndex';

export interface Ranking {
  /** Indexes into `SearchIndex.verses`, best match first. */
  verseIndexes: Uint32Array;
  /** How many of the leading verses have every term. */
  completeCount: number;
}

// Each signal is between 0 and 1, except prominence (0 to 9). A phrase outweighs all the others.
const WEIGHTS = {
  phrase: 1000,
  coverage: 200,
  exactForms: 100,
  wordOrder: 80,
  density: 30,
  prominence: 4,
};

// Exceeds every score that these weights can give.
const SCORE_LIMIT = 10_000;

// A verse remembered from another translation shares most of its words with this one, not all.
const PARTIAL_MATCHES = { minTermCount: 3, maxCompleteCount: 5, minCoverage: 0.55, limit: 20 };

function sumTermWeights({ termWeights }: CompiledQuery, termMask: number): number {
  let sum = 0;
  for (let index = 0; index < termWeights.length; index++) {
    if (termMask & (1 << index)) sum += termWeights[index] ?? 0;
  }
  return sum;
}

function scoreVerse(query: CompiledQuery, verse: IndexedVerse, termMask: number): number {
  const lastTermBit = 1 << (query.termWeights.length - 1);
  let exactTermMask = 0;
  let orderedTermMask = 0;
  let previousWordMask = 0;
  let phraseState = 0;
  let hasPhrase = false;
  let matchCount = 0;

  for (let position = verse.wordStart; position < verse.wordEnd; position++) {
    const wordId = verse.chapterWordIds[position] ?? 0;
    const wordMask = query.wordMasks[wordId] ?? 0;
    // Shift-and matching: bit n is set when terms 0 to n end at this word.
    phraseState = ((phraseState << 1) | 1) & wordMask;
    if (wordMask !== 0) {
      matchCount++;
      exactTermMask |= query.exactWordMasks[wordId] ?? 0;
      orderedTermMask |= (previousWordMask << 1) & wordMask;
      hasPhrase ||= (phraseState & lastTermBit) !== 0;
    }
    previousWordMask = wordMask;
  }

  return Math.round(
    WEIGHTS.phrase * Number(hasPhrase) +
      WEIGHTS.coverage * sumTermWeights(query, termMask) +
      WEIGHTS.exactForms * sumTermWeights(query, exactTermMask) +
      WEIGHTS.wordOrder * sumTermWeights(query, orderedTermMask) +
      WEIGHTS.density * Math.sqrt(matchCount / (verse.wordEnd - verse.wordStart)) +
      WEIGHTS.prominence * verse.prominence
  );
}

/** Sorts one integer for each verse: its score, then its index, so ties keep canonical order. */
function rankMatches(
  { verses }: SearchIndex,
  query: CompiledQuery,
  isMatch: (termMask: number) => boolean
): Uint32Array {
  const sortKeys: number[] = [];
  verses.forEach((verse, verseIndex) => {
    const termMask = query.verseMasks[verseIndex];
    if (!termMask || !isMatch(termMask)) return;
    sortKeys.push((SCORE_LIMIT - scoreVerse(query, verse, termMask)) * verses.length + verseIndex);
  });
  return new Uint32Array(sortKeys).sort().map((sortKey) => sortKey % verses.length);
}

/** Ranks the verses with every term, best first, and then near misses if those are few. */
export function rankVerses(index: SearchIndex, query: CompiledQuery): Ranking {
  const termCount = query.termWeights.length;
  const allTermsMask = (1 << termCount) - 1;
  const completeMatches = rankMatches(index, query, (termMask) => termMask === allTermsMask);
  const completeCount = completeMatches.length;
  const { minTermCount, maxCompleteCount, minCoverage, limit } = PARTIAL_MATCHES;
  if (termCount < minTermCount || completeCount > maxCompleteCount) {
    return { verseIndexes: completeMatches, completeCount };
  }

  const partialMatches = rankMatches(
    index,
    query,
    (termMask) => termMask !== allTermsMask && sumTermWeights(query, termMask) >= minCoverage
  );
  const verseIndexes = Uint32Array.of(...completeMatches, ...partialMatches.slice(0, limit));
  return { verseIndexes, completeCount };
}
