import { foldText } from '../text/foldText';
import { correctSpelling } from './correctSpelling';
import { expandContractions } from './expandContractions';

// "!" and "*" mask a letter only after a short prefix ("k!ll"); elsewhere they are punctuation.
const WORD = /(?:[b-hj-z]|su|suic)[!*]{1,2}[a-z0-9]+(?:![a-z]+)?|[a-z0-9@$\u00DF-\u04FF]+/;
const CLAUSE_END = /\.{2,}|[,;:\n]| -|- /;
const SENTENCE_END = /[.!?]/;
const TOKEN = new RegExp(`(${WORD.source})|(${CLAUSE_END.source})|${SENTENCE_END.source}`, 'g');

/** Adverbs that can interrupt any phrase without changing its meaning. */
const FILLER_WORDS = new Set(
  `absolutely actually basically bloody desperately freaking fuckin fucking genuinely honestly just
  kinda legit literally lowkey really secretly seriously simply sorta totally truly`.split(/\s+/)
);

/**
 * Returns the form of `text` that phrases are matched against: folded, expanded and corrected words
 * without fillers, each followed by a space. A clause ends with "," and "." delimits sentences:
 * "Lord, I just can't!" becomes ". lord, i can not . ".
 */
export function normalizeText(text: string): string {
  const tokens = ['.'];
  for (const [, word, clauseEnd] of expandContractions(foldText(text)).matchAll(TOKEN)) {
    const lastToken = tokens[tokens.length - 1] ?? '.';
    if (word) {
      if (!FILLER_WORDS.has(word)) tokens.push(correctSpelling(word));
    } else if (lastToken !== '.') {
      if (!clauseEnd) tokens.push('.');
      else if (!lastToken.endsWith(',')) tokens[tokens.length - 1] = `${lastToken},`;
    }
  }
  if (tokens[tokens.length - 1] !== '.') tokens.push('.');
  return `${tokens.join(' ')} `
    .replace(/ (my|him|her) self\b/g, ' $1self')
    .replace(/ (want|going|need) 2 (?=[a-z])/g, ' $1 to ')
    .replace(/ any more\b/g, ' anymore')
    .replace(/ no one\b/g, ' nobody');
}
