import { loadOnce } from '../../language/loadOnce';
import {
  CONTEXT_NAMES,
  createWordSet,
  NAMES_IN_DICTIONARY,
  NEUTRAL_WORDS,
  PLURAL_RELATIONS,
  RELATIONS,
  TITLE_REPLACEMENTS,
  WORD_NAMES,
} from './wordLists';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const VOWELS = [...'aeiou'];
const PREFIX = /^(?:un|re|non|mis|pre|anti)(?=.{5})/;
const SUFFIX = /(?<=.{5})(?:ed|ing|ism|ness|ful|less|tion|itis|osis)$/;
const MIN_COMPOUND_PART_LENGTH = 4;

export type Lexicon = Record<
  'commonWords' | 'rareWords' | 'givenNames' | 'surnames' | 'biblicalNames',
  Set<string>
>;

/** `wordName` and `contextName` are the members of WORD_NAMES and CONTEXT_NAMES. */
export type WordKind = 'neutral' | 'word' | 'wordName' | 'contextName' | 'name' | 'unknown';

export const loadLexicon = loadOnce(async (): Promise<Lexicon> => {
  const { default: lists } = await import('./lexicon.generated.json');
  return {
    commonWords: createWordSet(lists.commonWords),
    rareWords: createWordSet(lists.rareWords),
    givenNames: createWordSet(lists.givenNames),
    surnames: createWordSet(lists.surnames),
    biblicalNames: createWordSet(lists.biblicalNames),
  };
});

/** Classifies one folded word without its context. */
export function classifyWord(word: string, lexicon: Lexicon): WordKind {
  if (NEUTRAL_WORDS.has(word)) return 'neutral';
  if (WORD_NAMES.has(word)) return 'wordName';
  if (CONTEXT_NAMES.has(word)) return 'contextName';
  if (NAMES_IN_DICTIONARY.has(word)) return 'name';
  const wordSets = [lexicon.commonWords, lexicon.rareWords, RELATIONS, PLURAL_RELATIONS];
  if (word.length === 1 || wordSets.some((words) => words.has(word))) return 'word';
  if (TITLE_REPLACEMENTS.has(word)) return 'word';
  if (lexicon.givenNames.has(word)) return 'name';
  return NEUTRAL_WORDS.has(word.replace(/s$/, '')) ? 'neutral' : 'unknown';
}

/** True if one dropped, added or swapped letter, or one wrong vowel, explains `word`. */
function isLikelyTypo(word: string, lexicon: Lexicon): boolean {
  const corrections = [word.replace(/(.)\1+/g, '$1')];
  for (let index = 1; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const replacements = VOWELS.includes(tail.charAt(0)) ? VOWELS : [];
    corrections.push(
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.map((letter) => head + letter + tail),
      ...replacements.map((vowel) => head + vowel + tail.slice(1))
    );
  }
  return corrections.some((correction) => lexicon.commonWords.has(correction));
}

function isCompound(word: string, { commonWords }: Lexicon): boolean {
  const maxIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= maxIndex; index++) {
    if (commonWords.has(word.slice(0, index)) && commonWords.has(word.slice(index))) return true;
  }
  return false;
}

/** True if `word`, which the dictionary lacks, is probably a misspelled or derived English word. */
export function resemblesWord(word: string, lexicon: Lexicon): boolean {
  return (
    SUFFIX.test(word) ||
    lexicon.commonWords.has(word.replace(PREFIX, '')) ||
    isCompound(word, lexicon) ||
    isLikelyTypo(word, lexicon)
  );
}
