import { findMatches, type Span } from './contactDetailsSpans';

const MIN_DIGIT_COUNT = 7;
const MIN_DIGIT_COUNT_AFTER_CUE = 5;
const CUE_WINDOW_LENGTH = 30;
const PHONE_CUE =
  /\b(?:(?:call|text|ring|phone|whatsapp|reach) (?:me|us|him|her)(?: on| at)?|(?:my|his|her|our) (?:number|mobile|cell)(?: is)?|tel|phone):? ?$/i;

/** Words that make the number before them a quantity. */
export const QUANTITY_UNITS =
  '(?:second|minute|min|hour|hr|day|night|week|month|year|yr|time|mile|step|dollar|pound|euro|rupee|peso|shilling|soul|refugee|death)s?|people|children|naira|rand|yen|won|quid|usd|gbp|eur|km|kg|lbs|mg|am|pm';

const HARMLESS_NUMBERS = [
  // Dates and times
  /(?<![\d+][ ./-]?)(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)?\d\d|(?:19|20)\d\d([./-])[01]?\d\2[0-3]?\d)(?![./-]?\d)/g,
  /\b[0-3]?\d\/[0-3]?\d\/(?:19|20)?\d\d\b(?!\/)/g,
  /(?<![\d+][ ./-]?)(?:[0-3]?\d [0-3]?\d (?:19|20)\d\d|(?:19|20)\d\d(?:[ ./-]{1,3}(?:19|20)\d\d){1,8})(?![ ./-]?\d)/g,
  /(?<![\d.])[0-2]?\d\.[0-5]\d ?- ?[0-2]?\d\.[0-5]\d(?!\.?\d)/g,
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} [0-3]?\d(?:-[0-3]?\d)? (?:19|20)\d\d\b/gi,
  // Verses
  /\b\d{1,3}:\d{1,3}(?:-\d{1,3}(?::\d{1,3})?)?\b/g,
  /\b(?:psalms?|verses|chapters)(?: (?:1[0-7]\d|[1-9]\d?)\b(?:[.-]\d{1,3}\b){0,2}){1,6}/gi,
  // Amounts
  /[$£€₦₹¥] ?\d{1,9}(?:[ ,.]\d{3}){0,3}(?:\.\d\d)?(?: ?- ?\d{1,6})?\b(?![ -]?\d)/g,
  new RegExp(
    String.raw`(?<![\d+][ .-]?)[1-9]\d{0,7}(?:[ .]\d{3}){0,3}(?:\.\d\d|-\d{1,5}0)? ?(?:${QUANTITY_UNITS})\b`,
    'gi'
  ),
  /(?<![\d+][ .-]?)[1-9]\d{0,2}(?:[ .]?\d{3}[ .]?000|00 ?- ?[1-9]\d{1,2}00)\b(?![ .-]?\d)/g,
];

const ONES = 'zero|one|two|three|four|five|six|seven|eight|nine';
const TEENS = 'ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen';
const TENS = '(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
const TWO_DIGIT_WORDS = `${TEENS}|${TENS}(?:[ -](?:${ONES}))?|triple|treble|hundred`;
const ONE_DIGIT_WORDS = `${ONES}|double|nought|oh|o`;
const NUMBER_TOKEN = new RegExp(
  String.raw`\d+|(?<![a-z])(?:${TWO_DIGIT_WORDS}|(?:${ONE_DIGIT_WORDS}){1,12})(?![a-z'])`,
  'gi'
);
const DIGIT_UNIT = new RegExp(String.raw`(${TWO_DIGIT_WORDS})|${ONE_DIGIT_WORDS}|\d`, 'gi');
const SEPARATOR = /^(?:[\s()./_*|~·•\uFE0F\u20E3-]{0,4}| (?:dash|dot|hyphen) )$/i;

function countDigits(text: string): number {
  return [...text.matchAll(DIGIT_UNIT)].reduce((sum, match) => sum + (match[1] ? 2 : 1), 0);
}

function continuesRun(text: string, run: Span, token: Span): boolean {
  const gap = text.slice(run.end, token.start);
  if (gap !== ', ') return SEPARATOR.test(gap);
  // Commas separate the groups of a spelled-out number, but the items of a list such as "3, 7, 12".
  return /[a-z], [a-z]/i.test(text.slice(run.end - 1, token.start + 1));
}

function findNumberRuns(text: string): Span[] {
  const runs: Span[] = [];
  for (const token of findMatches(text, [NUMBER_TOKEN])) {
    const run = runs[runs.length - 1];
    if (run && continuesRun(text, run, token)) run.end = token.end;
    else runs.push(token);
  }
  return runs;
}

/** True for a list such as "nine, eleven, fourteen, sixteen". */
function isSpelledList(run: string): boolean {
  const items = run.split(', ');
  return (
    items.length > 2 &&
    items.every((item) => countDigits(item) <= 2) &&
    items.some((item) => countDigits(item) === 2)
  );
}

/** Finds long runs of digits or number words, which also covers card and account numbers. */
export function findPhoneNumbers(text: string): Span[] {
  const maskedText = HARMLESS_NUMBERS.reduce(
    (masked, pattern) => masked.replace(pattern, (match) => '#'.repeat(match.length)),
    text
  );
  return findNumberRuns(maskedText).flatMap(({ start, end }) => {
    const run = text.slice(start, end);
    const textBefore = text.slice(Math.max(0, start - CUE_WINDOW_LENGTH), start);
    const minDigitCount = PHONE_CUE.test(textBefore) ? MIN_DIGIT_COUNT_AFTER_CUE : MIN_DIGIT_COUNT;
    const isInterjection = /^[oh ,.]+$/i.test(run);
    if (countDigits(run) < minDigitCount || isInterjection || isSpelledList(run)) return [];
    const prefixLength = /[+(]{0,2}$/.exec(textBefore)?.[0].length ?? 0;
    return [{ start: start - prefixLength, end }];
  });
}
