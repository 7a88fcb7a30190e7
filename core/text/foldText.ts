const APOSTROPHES = /[\u2018\u2019\u201B\u02BC\u2032\u00B4\uFF07`]/g;
const DOUBLE_QUOTES = /[\u201C-\u201F\u00AB\u00BB]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u2060\uFEFF]/g;
const LINE_ENDINGS = /\r\n?|[\u2028\u2029]/g;

/**
 * Normalizes text for matching: lower case, no accents, ASCII quotes and dashes, LF line endings.
 * Offsets in the result do not correspond to offsets in the input.
 */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DOUBLE_QUOTES, '"')
    .replace(DASHES, '-')
    .replace(LINE_ENDINGS, '\n');
}
