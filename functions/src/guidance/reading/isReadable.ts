import { stemWords, tokenizeWords } from '../../language/ngramFeatures';
import type { ThemeModel } from './themeModel';

const MIN_DISTINCT_WORDS = 2;
const MIN_KNOWN_SHARE = 0.6;

/** False for gibberish, a single word, emoji alone and languages other than English. */
export function isReadable({ vocabulary }: ThemeModel, text: string): boolean {
  const stems = stemWords(tokenizeWords(text).filter((word) => !/^\d/.test(word)));
  const knownStems = stems.filter((stem) => vocabulary.has(stem));
  return (
    new Set(knownStems).size >= MIN_DISTINCT_WORDS &&
    knownStems.length / stems.length > MIN_KNOWN_SHARE
  );
}
