import { stem } from 'porter2';
import { expandContractions, indexSpellings } from '@/core/safety/expandContractions';
import { foldText } from '@/core/text/foldText';
import { parseTerms } from '../lexicons/parseTerms';
import wordForms from '../lexicons/wordForms.json';

export const CLAUSE_BREAK = ',';

export const FILLERS = new Set(parseTerms(wordForms.fillers));
export const ADVERBS = new Set(parseTerms(wordForms.adverbs));
export const PREPOSITIONS = new Set(parseTerms(wordForms.prepositions));
export const TIME_WORDS = new Set(parseTerms(wordForms.timeWords));
export const CLAUSE_OPENERS = new Set([CLAUSE_BREAK, ...parseTerms(wordForms.conjunctions)]);

const NUMBER_WORDS = new Set(parseTerms(wordForms.numbers));
const STANDARD_SPELLINGS = indexSpellings(wordForms.spellings);
const PAST_FORMS = indexSpellings(wordForms.pastForms);
const PRESENT_FORMS = indexSpellings(wordForms.presentForms);

const CLAUSE_PUNCTUATION = /[;:()]|,(?!\d)|\s-|-\s/g;
const WORD_OR_BREAK = /[a-z][a-z0-9]*(?:'[a-z]+)?|\d+(?:[,.]\d+)*|,/g;

/** Splits a sentence into folded words and clause breaks, with contractions written out. */
export function splitWords(sentence: string): string[] {
  const text = expandContractions(foldText(sentence)).replace(CLAUSE_PUNCTUATION, ' , ');
  const words = text.match(WORD_OR_BREAK) ?? [];
  return words.flatMap((word) => STANDARD_SPELLINGS.get(word)?.split(' ') ?? word);
}

export function getLemma(word: string): string {
  return stem(PAST_FORMS.get(word) ?? PRESENT_FORMS.get(word) ?? word);
}

export function isPastForm(word: string): boolean {
  return PAST_FORMS.has(word) || word.endsWith('ed');
}

export function isProgressiveForm(word: string): boolean {
  return word.endsWith('ing') && !/(thing|morning|evening)$/.test(word);
}

export function isNumber(word: string): boolean {
  return NUMBER_WORDS.has(word) || /^\d/.test(word);
}
