import type { CompiledQuery } from './compileQuery';
import type { IndexedVerse, SearchIndex } from './SearchIndex';

export interface RankedVerse {
  verse: IndexedVerse;
  score: number;
  hasAllWords: boolean;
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

// A verse remembered from another translation shares most of its words with this one, not all.
const PARTIAL_MATCHES = { minTermCount: 3, maxCompleteCount: 5, minCoverage: 0.55, limit: 20 };

function sumTermWeights({ termWeights }: CompiledQuery, termMask: number): number {
  return termWeights.reduce(
    (sum, weight, index) => (termMask & (1 << index) ? sum + weight : sum),
    0
  );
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

  // Integer scores sort faster, and ties keep canonical order.
  return Math.round(
    WEIGHTS.phrase * Number(hasPhrase) +
      WEIGHTS.coverage * sumTermWeights(query, termMask) +
      WEIGHTS.exactForms * sumTermWeights(query, exactTermMask) +
      WEIGHTS.wordOrder * sumTermWeights(query, orderedTermMask) +
      WEIGHTS.density * Math.sqrt(matchCount / (verse.wordEnd - verse.wordStart)) +
      WEIGHTS.prominence * verse.prominence
  );
}

/** Returns the verses with every term, best first, and then near misses if those are few. */
export function rankVerses(index: SearchIndex, query: CompiledQuery): RankedVerse[] {
  const termCount = query.termWeights.length;
  const allTermsMask = (1 << termCount) - 1;

  function rankMatches(isMatch: (termMask: number) => boolean): RankedVerse[] {
    const matches: RankedVerse[] = [];
    index.verses.forEach((verse, verseIndex) => {
      const termMask = query.verseMasks[verseIndex];
      if (!termMask || !isMatch(termMask)) return;
      const score = scoreVerse(query, verse, termMask);
      matches.push({ verse, score, hasAllWords: termMask === allTermsMask });
    });
    return matches.sort((first, second) => second.score - first.score);
  }

  const completeMatches = rankMatches((termMask) => termMask === allTermsMask);
  const { minTermCount, maxCompleteCount, minCoverage, limit } = PARTIAL_MATCHES;
  if (termCount < minTermCount || completeMatches.length > maxCompleteCount) return completeMatches;

  const partialMatches = rankMatches(
    (termMask) => termMask !== allTermsMask && sumTermWeights(query, termMask) >= minCoverage
  );
  return [...completeMatches, ...partialMatches.slice(0, limit)];
}
