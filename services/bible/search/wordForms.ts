import { stem } from 'porter2';
import { IRREGULAR_GROUPS } from '@/core/search/irregularForms';

const BASE_FORMS = new Map(
  IRREGULAR_GROUPS.flatMap(([baseForm, ...forms]) => forms.map((form) => [form, baseForm] as const))
);

/** Returns a key that is equal for the forms of one word: "forgive", "forgave", "forgiveness". */
export function getWordStem(word: string): string {
  return stem(BASE_FORMS.get(word) ?? word);
}

/** The translation is American, so "neighbour" must find "neighbor". Not every result is a word. */
export function toAmericanSpelling(word: string): string {
  return word
    .replace(/(\w\w)our/, '$1or')
    .replace(/is(e|es|ed|er|ing)$/, 'iz$1')
    .replace(/ence(s?)$/, 'ense$1')
    .replace(/tre(s?)$/, 'ter$1')
    .replace(/([lp])\1(ed|ing|[eo]rs?)$/, '$1$2')
    .replace(/^judgement/, 'judgment')
    .replace(/^fulfil(ment)?$/, 'fulfill$1')
    .replace(/^plough/, 'plow')
    .replace(/^grey/, 'gray');
}
