import type { IndexedWord, SearchIndex } from './SearchIndex';
import { getWordStem, toAmericanSpelling } from './wordForms';

/** In each mask, bit n stands for the query's term n. */
export interface CompiledQuery {
  /** The inverse document frequency of each term, scaled to sum to 1. */
  termWeights: number[];
  /** By word id: the terms that the word matches in any form. */
  wordMasks: Int32Array;
  /** By word id: the terms that the word matches as typed. */
  exactWordMasks: Int32Array;
  /** By verse index: the terms that the verse contains. */
  verseMasks: Int32Array;
}

// Where most translations print "the LORD", this one has the divine name.
const SYNONYMS = new Map([
  ['lord', ['yahweh', 'yah']],
  ['lords', ['yahwehs']],
  ['jehovah', ['yahweh']],
]);

// Keeps one rare or absent word from outweighing the rest of a half-remembered verse.
const MAX_INVERSE_FREQUENCY = 5;

function findExactWords(index: SearchIndex, term: string): IndexedWord[] {
  const spelling = index.findWord(term) ? term : toAmericanSpelling(term);
  return [spelling, ...(SYNONYMS.get(term) ?? [])].flatMap((word) => index.findWord(word) ?? []);
}

function findWordForms(index: SearchIndex, term: string, exactWords: IndexedWord[]): IndexedWord[] {
  const stems = new Set([getWordStem(term), ...exactWords.map(({ stem }) => stem)]);
  const forms = [...stems].flatMap((stem) => index.findWordsWithStem(stem));
  // A whole word is never a prefix: "sin" must not find "sing" or "Sinai".
  if (exactWords.length > 0) return forms;
  return [...forms, ...index.words.filter(({ spelling }) => spelling.startsWith(term))];
}

/** Returns true if the bit was not yet set. */
function setBit(masks: Int32Array, maskIndex: number, bit: number): boolean {
  const previousMask = masks[maskIndex] ?? 0;
  masks[maskIndex] = previousMask | bit;
  return (previousMask & bit) === 0;
}

export function compileQuery(index: SearchIndex, terms: string[]): CompiledQuery {
  const wordMasks = new Int32Array(index.words.length);
  const exactWordMasks = new Int32Array(index.words.length);
  const verseMasks = new Int32Array(index.verses.length);
  const inverseFrequencies: number[] = [];

  for (const [termIndex, term] of terms.entries()) {
    const termBit = 1 << termIndex;
    const exactWords = findExactWords(index, term);
    for (const { id } of exactWords) setBit(exactWordMasks, id, termBit);

    let verseCount = 0;
    for (const { id, verseIndexes } of findWordForms(index, term, exactWords)) {
      setBit(wordMasks, id, termBit);
      for (const verseIndex of verseIndexes) {
        if (setBit(verseMasks, verseIndex, termBit)) verseCount++;
      }
    }
    const inverseFrequency = Math.log(1 + index.verses.length / (1 + verseCount));
    inverseFrequencies.push(Math.min(inverseFrequency, MAX_INVERSE_FREQUENCY));
  }

  const total = inverseFrequencies.reduce((sum, value) => sum + value, 0);
  const termWeights = inverseFrequencies.map((value) => value / total);
  return { termWeights, wordMasks, exactWordMasks, verseMasks };
}
