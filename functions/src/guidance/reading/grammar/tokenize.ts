import { matchMention, type Mention } from './mentions';
import {
  ADVERBS,
  FILLERS,
  getLemma,
  isNumber,
  isPastForm,
  isProgressiveForm,
  splitWords,
} from './words';

export type Token = {
  word: string;
  lemma: string;
  /** The classes that a pattern can match in place of the lemma, most specific first: "@child". */
  classes: string[];
  mention: Mention | null;
};

const NAMES_OF_GOD = new Set(['god', 'lord', 'jesus', 'christ']);
const MAX_WORDS_BEFORE_MAIN_VERB = 3;

/**
 * Reduces a sentence to the tokens that carry its meaning. A mention of a person is one token, and
 * fillers and auxiliaries are dropped, so "my wife has really been lying" matches "wife lie".
 */
export function tokenizeSentence(sentence: string): Token[] {
  const words = splitWords(sentence);
  const tokens: Token[] = [];
  let index = 0;
  while (index < words.length) {
    const word = words[index] ?? '';
    const match = matchMention(words, index);
    if (match) tokens.push(createMentionToken(match.mention.noun ?? word, match.mention));
    else if (!FILLERS.has(word) && !isAuxiliary(words, index)) tokens.push(createWordToken(word));
    index += match?.wordCount ?? 1;
  }
  return tokens;
}

function createWordToken(word: string): Token {
  const classes = [];
  if (isNumber(word)) classes.push('@number');
  if (NAMES_OF_GOD.has(word)) classes.push('@god');
  return { word, lemma: getLemma(word), classes, mention: null };
}

function createMentionToken(word: string, mention: Mention): Token {
  const classes = mention.isPossessive
    ? ['@owner']
    : [...mention.classes.map((name) => `@${name}`), '@'];
  if (word === 'her') classes.push('@owner');
  return { word, lemma: getLemma(word), classes, mention };
}

function isAuxiliary(words: string[], index: number): boolean {
  const mainVerb =
    words
      .slice(index + 1, index + 2 + MAX_WORDS_BEFORE_MAIN_VERB)
      .find((word) => !ADVERBS.has(word) && !FILLERS.has(word)) ?? '';
  switch (getLemma(words[index] ?? '')) {
    case 'do':
      return words[index + 1] === 'not' && /^[a-z]/.test(mainVerb);
    case 'have':
    case 'would':
      return isPastForm(mainVerb);
    case 'be':
      return isProgressiveForm(mainVerb) || mainVerb === 'been';
    default:
      return false;
  }
}
