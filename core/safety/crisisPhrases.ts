import { createPhraseMatcher } from './compilePhrases';
import { normalizeText } from './normalizeText';

const matchesCrisisPhrase = createPhraseMatcher([
  '(kill|killing|hang|hanging|harm|harming|hurt|cut|cutting|unalive) myself',
  '(end|ending) (my own? life|it all)',
  '(take|taking) my own life',
  '(want to|wish i could) die !(to)',
  'wish i (was|were) dead',
  'better off (dead|without me)',
  'not want to (live|be alive|be here|exist) (anymore|$)',
  'no reason to live',
  '(suicide|suicidal|self harm*)',
]);

/** True if `text` contains a phrase that signals suicide or self-harm. Runs on phone and server. */
export function hasCrisisPhrase(text: string): boolean {
  return matchesCrisisPhrase(normalizeText(text));
}
