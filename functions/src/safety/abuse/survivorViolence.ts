import { ABUSE_TERMS } from '@/core/safety/abuseTerms';
import { createPhraseMatcher } from '@/core/safety/phrases/phraseMatcher';
import { indexWords } from '@/core/safety/phrases/WordIndex';

const matchesOwnViolence = createPhraseMatcher(
  [
    `<factual> (i|i ~4 and) (have|also|then|finally)?
      (hit|slapped|punched|kicked|beat|choked|shoved|shook|smacked|struck|whipped|strangled) my
      (own|little)? (<partner>|son|daughter|boy|girl|child|children|kid|kids|baby|toddler)
      !(s|back|off|away|at)`,
  ],
  ABUSE_TERMS
);

const matchesPastAbuse = createPhraseMatcher(
  [
    '(as|when i was) (a (child|kid|boy|girl|teenager)|little|small|young)',
    '(growing|grew) up|my childhood|years ago|survivor|survived',
    'my (<parent>|ex|ex <partner>) used to',
    '(like|as|the way) my own? <parent>',
    'i was <abuseKind>? (abused|beaten)',
    'my <parent> (beat|abused) me',
  ],
  ABUSE_TERMS
);

const matchesPresentAbuse = createPhraseMatcher(
  [
    '(hits|beats|slaps|punches|kicks|chokes|strangles|threatens|rapes|abuses|hurts) me',
    'my !(ex) <partner> <auxiliaries> (<strikesMe>|<threatensMe>|<abusesMe>|<assaultsMe>)',
    '(when|because|after) (he|she) <auxiliaries> (<strikesMe>|<threatensMe>|<assaultsMe>)',
    'i am being <abuseKind>? (abused|beaten)|self defen*|to get (away|him off|her off)',
  ],
  ABUSE_TERMS
);

/** True if the writer confesses violence, and any abuse that they describe is in the past. */
export function confessesViolenceAsSurvivor(text: string): boolean {
  const wordIndex = indexWords(text);
  return (
    matchesOwnViolence(wordIndex) && matchesPastAbuse(wordIndex) && !matchesPresentAbuse(wordIndex)
  );
}
