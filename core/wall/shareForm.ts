import { MIN_SUMMARY_LENGTH } from '../limits';
import { foldText } from '../text/foldText';
import { shareFormSchema } from './contract';

const WHITESPACE_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]+/g;

/** Adds the one rule that the server cannot check, because it never receives `entryText`. */
export function createShareFormSchema(entryText: string) {
  return shareFormSchema.extend({
    summary: shareFormSchema.shape.summary.refine(
      (summary) => !containsWholeEntry(summary, entryText),
      'This contains your whole entry, which never goes on the wall. Put it in other words.'
    ),
  });
}

/** Compares words only, so that case, accents, punctuation and line breaks make no difference. */
function containsWholeEntry(summary: string, entryText: string): boolean {
  const summaryWords = normalizeWords(summary);
  const entryWords = normalizeWords(entryText);
  if (entryWords === '') return false;
  // A very short entry such as "sin" must not match inside "losing".
  return entryWords.length < MIN_SUMMARY_LENGTH
    ? ` ${summaryWords} `.includes(` ${entryWords} `)
    : summaryWords.includes(entryWords);
}

function normalizeWords(text: string): string {
  return foldText(text).replace(/'/g, '').replace(WHITESPACE_AND_PUNCTUATION, ' ').trim();
}
