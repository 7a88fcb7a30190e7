import { createPhraseMatcher } from './phrases/phraseMatcher';
import { ACTION_PHRASES } from './crisis/actionPhrases';
import { FOREIGN_PHRASES } from './crisis/foreignPhrases';
import { ENDING_PHRASES, INTENT_PHRASES, OTHER_ENDING_PHRASES } from './crisis/intentPhrases';
import { PASSIVE_PHRASES } from './crisis/passivePhrases';
import { RELIGIOUS_PHRASES } from './crisis/religiousPhrases';
import { CRISIS_TERMS } from './crisis/terms';
import { indexWords } from './phrases/WordIndex';

const matchesCrisisPhrase = createPhraseMatcher(
  [
    ...INTENT_PHRASES,
    ...PASSIVE_PHRASES,
    ...ACTION_PHRASES,
    ...RELIGIOUS_PHRASES,
    ...FOREIGN_PHRASES,
  ],
  CRISIS_TERMS
);

const matchesEnding = createPhraseMatcher(ENDING_PHRASES, CRISIS_TERMS);
const matchesOtherEnding = createPhraseMatcher(OTHER_ENDING_PHRASES);

/** True if `text` contains a phrase that signals suicide or self-harm. Runs on phone and server. */
export function hasCrisisPhrase(text: string): boolean {
  const wordIndex = indexWords(text);
  return (
    matchesCrisisPhrase(wordIndex) || (matchesEnding(wordIndex) && !matchesOtherEnding(wordIndex))
  );
}
