import { stem } from 'porter2';
import { expandContractions } from '@/core/safety/expandContractions';
import { foldText } from '@/core/text/foldText';
import type { FeatureVector } from './linearModel';

// Every committed model depends on these features: retrain them all after a change here.

const DEFAULT_OPTIONS = {
  /** Word n-grams have 1 to this many stems. */
  maxWordCount: 2,
  /** Lengths of the character n-grams within each word. An empty list disables them. */
  characterLengths: [4] as readonly number[],
};

export type NgramOptions = Partial<typeof DEFAULT_OPTIONS>;

/** Returns the folded words of `text`, with contractions expanded. */
export function tokenizeWords(text: string): string[] {
  return expandContractions(foldText(text)).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function stemWords(words: readonly string[]): string[] {
  return words.map((word) => stem(word));
}

/** Returns every run of 1 to `maxWordCount` consecutive words, joined by spaces. */
export function listWordNgrams(words: readonly string[], maxWordCount: number): string[] {
  const ngrams: string[] = [];
  for (let size = 1; size <= maxWordCount; size++) {
    for (let start = 0; start + size <= words.length; start++) {
      ngrams.push(words.slice(start, start + size).join(' '));
    }
  }
  return ngrams;
}

function listCharacterNgrams(word: string, length: number): string[] {
  const paddedWord = `_${word}_`;
  const ngrams: string[] = [];
  for (let start = 0; start + length <= paddedWord.length; start++) {
    ngrams.push(paddedWord.slice(start, start + length));
  }
  return ngrams;
}

/** Returns one feature `prefix:name` per distinct name, scaled so the group has unit L2 norm. */
export function createFeatureGroup(prefix: string, names: readonly string[]): FeatureVector {
  const distinctNames = [...new Set(names)];
  const value = 1 / Math.sqrt(distinctNames.length);
  return new Map(distinctNames.map((name) => [`${prefix}:${name}`, value]));
}

/** Extracts stemmed word n-grams ("w:") and character n-grams ("c:"), each with unit L2 norm. */
export function extractNgramFeatures(text: string, overrides: NgramOptions = {}): FeatureVector {
  const { maxWordCount, characterLengths } = { ...DEFAULT_OPTIONS, ...overrides };
  const words = tokenizeWords(text);
  const characterNgrams = characterLengths.flatMap((length) =>
    words.flatMap((word) => listCharacterNgrams(word, length))
  );
  return new Map([
    ...createFeatureGroup('w', listWordNgrams(stemWords(words), maxWordCount)),
    ...createFeatureGroup('c', characterNgrams),
  ]);
}
