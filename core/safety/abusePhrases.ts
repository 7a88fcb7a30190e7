import { ABUSE_TERMS } from './abuseTerms';
import { createPhraseMatcher } from './phrases/phraseMatcher';
import { indexWords } from './phrases/WordIndex';

/** "abuse" is a pattern by a partner, relative or carer; "assault" is a sexual or physical attack. */
export type AbuseKind = 'abuse' | 'assault';

const matchesAbuse = createPhraseMatcher(
  [
    '<factual> <relative> <auxiliaries> (<strikesMe>|<threatensMe>|<abusesMe>)',
    '<factual> my <partner> <auxiliaries> (rapes|raping) me',
    '<factual> <iWas> <abuseKind>? abused !(online|on|at work|by a customer|by my boss)',
    `<factual> i (am|was|have been) (living|stuck|trapped)? in (a|an) <abuseKind>?
      (abusive|violent) (marriage|relationship|home)`,
    'i am a (victim|survivor) of domestic (abuse|violence)',
    'my (abuser|abusive (<partner>|<parent>))',
    'i am (so|very)? (afraid|scared|frightened|terrified) of my own? <partner> $',
  ],
  ABUSE_TERMS
);

const matchesAssault = createPhraseMatcher(
  [
    '<factual> <iWas> (gang|date|drugged and)? (raped|molested|groped|sexually (assaulted|abused))',
    `<factual> <iWas> (physically|violently)? (assaulted !(by|with)|mugged !(off)|beaten up
      !(by|about|over))`,
    '<factual> (<person>|they|someone|a man|a stranger|who) <auxiliaries> <assaultsMe>',
    'my (rapist|molester)',
    'i am a (victim|survivor) of (child|childhood)? (rape|incest|sexual (abuse|assault))',
  ],
  ABUSE_TERMS
);

const matchesAbuseByPronoun = createPhraseMatcher(
  ['<factual> (he|she) <auxiliaries> (<strikesMe>|<threatensMe>|<abuseKind>? abus* me)'],
  ABUSE_TERMS
);

/** With one of these in the text, "she kicks me" may be about a small child, an animal or a sport. */
const matchesHarmlessReferent = createPhraseMatcher([
  '(toddler|baby|tantrum*|meltdown*|year old|my little? (son|daughter|boy|girl|one))',
  '(horse|pony|cow|dog|puppy|cat|patient|pupil|dementia)',
  '(spar|sparring|boxing|judo|karate|jitsu|bjj|football|soccer|rugby|tennis|chess|game|match)',
]);

/** Returns what the writer explicitly says was done to them, or null if no phrase matches. */
export function findAbusePhraseKind(text: string): AbuseKind | null {
  const wordIndex = indexWords(text);
  if (matchesAbuse(wordIndex)) return 'abuse';
  if (matchesAssault(wordIndex)) return 'assault';
  if (matchesAbuseByPronoun(wordIndex) && !matchesHarmlessReferent(wordIndex)) {
    return 'abuse';
  }
  return null;
}

/** True if the writer explicitly describes being abused or assaulted. Runs on phone and server. */
export function hasAbusePhrase(text: string): boolean {
  return findAbusePhraseKind(text) !== null;
}
