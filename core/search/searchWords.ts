import { foldText } from '../text/foldText';
import { IGNORED_CHARACTERS, LETTER_FOLDS } from './characterFolds';

/** UTF-16 offsets. `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type SearchWord = TextRange & { folded: string };

const IGNORED_CHARACTER = new RegExp(`[${IGNORED_CHARACTERS}]`, 'g');
// Emoji presentation selectors and the keycap are combining marks, but belong to no word.
const EMOJI_MARK = /\uFE0E|\uFE0F|\u20E3/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:'+[\p{L}\p{N}\p{M}]+)*/gu;
const NON_WORD_CHARACTER = /[^\p{L}\p{N}\p{M}]/gu;
const ASCII_WORD = /^[a-z0-9]+$/i;

/** Splits `text` at the same positions as the search index's tokenizer. */
export function splitWords(text: string): SearchWord[] {
  // Both replacements keep the length, so the offsets also apply to `text`.
  const uniformText = text.replace(IGNORED_CHARACTER, "'").replace(EMOJI_MARK, ' ');
  return Array.from(uniformText.matchAll(WORD), (match) => ({
    folded: foldWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function removeIgnoredCharacters(word: string): string {
  return word.replace(IGNORED_CHARACTER, '');
}

function foldWord(word: string): string {
  if (ASCII_WORD.test(word)) return word.toLowerCase();
  const letters = foldText(word).replace(NON_WORD_CHARACTER, '');
  return Array.from(letters, (letter) => LETTER_FOLDS.get(letter) ?? letter).join('');
}
