import { tokenizeWords } from '../language/ngramFeatures';
import { classifyWord, resemblesWord, loadLexicon } from './identity/lexicon';

const MIN_KNOWN_WORD_FRACTION = 0.6;
const MIN_DISTINCT_WORD_FRACTION = 0.3;
/** Nearly every shorter string is one edit away from some English word. */
const MIN_TYPO_LENGTH = 5;

/** False for text that the English models cannot judge: another language, gibberish, repetition. */
export async function isReadable(summary: string): Promise<boolean> {
  const lexicon = await loadLexicon();
  const words = tokenizeWords(summary).filter((word) => !/^\d/.test(word));
  const knownWords = words.filter(
    (word) =>
      !['unknown', 'name'].includes(classifyWord(word, lexicon)) ||
      lexicon.biblicalNames.has(word) ||
      (word.length >= MIN_TYPO_LENGTH && resemblesWord(word, lexicon))
  );
  return (
    words.length > 0 &&
    knownWords.length >= words.length * MIN_KNOWN_WORD_FRACTION &&
    new Set(words).size >= words.length * MIN_DISTINCT_WORD_FRACTION
  );
}
