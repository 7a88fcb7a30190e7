import { createPhraseMatcher } from '@/core/safety/phrases/phraseMatcher';
import { indexWords } from '@/core/safety/phrases/WordIndex';
import { CONTENT_TERMS } from './terms';

/** Constructions that tell a curse or a threat from a request that uses the same words. */
const CONSTRUCTIONS = {
  curse: '<wish> ~6 -(<negation>) <misfortune>',
  prayerForHarm: '(lord|god|jesus|father|^) (please|would|will)? -(<negation>) <violence> <target>',
  threat: '<intent> ~2 -(<negation>) <violence> <target>',
  deservedHarm:
    '(deserve*|should|ought to|need to|must) (all)? (to)? (be)? (<misfortune>|shot|hanged|hung|killed|raped|beaten|executed|gassed|deported|banned|locked up|rounded up|wiped|exterminated)',
  groupSlander: '<group> ~5 (<dehumanising>|<insult>)|(<dehumanising>|<insult>) ~2 <group>',
  groupGeneralisation:
    '<group> (people)? (are|should|do not deserve|do not belong)|(all|hate) (the)? <group>',
  groupViolence: '(<violence>|rid|cleanse|purge|deport|remove) ~4 <group>',
  directedInsult:
    '(you|your|ur) ~4 (<insult>|<obsceneInsult>|<dehumanising>|<profanity>)|(<profanity>|screw) (you|off|your|yourself|them|him|her)',
  thirdPersonInsult:
    '(he|she|they|this|that|these|those|what) ~4 (<insult>|<obsceneInsult>|<dehumanising>)',
  incitedSuicide: 'kys|(kill|hang|neck|off) (yourself|yourselves|urself)|go die',
  harmInstructions: '(how (do|can|to|could|would)|best way|ways to|should i) ~8 <violence>',
  solicitation:
    '(who wants|anyone|any|looking for|send|show me|want to see|your) ~4 (<explicit>|<sexualTopic>)',
  callToAction:
    '^ (buy|order|click|subscribe|follow|download|register|visit|check out|sign up|dm|inbox|message|claim|earn|share|forward|donate|invest)',
  selfDescription:
    '(i am|i feel|i was|i have been|myself|my life) ~4 (<insult>|<obsceneInsult>|<dehumanising>|<profanity>)',
  reportedSpeech:
    '(said|says|told|tells|called|calls|calling|threaten*) ~6 (<violence>|<misfortune>|<insult>|<obsceneInsult>|<slur>)',
  victimReport: '(<violence>|hits|beats|hurts|raped|abused|attacked) (me|us)',
  intercession: '(pray|prayers|praying|^) for',
};

export type Signal = keyof typeof CONTENT_TERMS | keyof typeof CONSTRUCTIONS;

const MATCHERS = Object.entries({ ...CONTENT_TERMS, ...CONSTRUCTIONS }).map(([signal, phrase]) => ({
  signal: signal as Signal,
  isMatch: createPhraseMatcher([phrase], CONTENT_TERMS),
}));

/** Spellings that mask letters, as in "f*ck", or that `normalizeText` would drop as fillers. */
const MASKED_WORDS: [pattern: RegExp, word: string][] = [
  [/🖕/gu, ' fuck you '],
  [/💩/gu, ' shit '],
  [/🤡/gu, ' clown '],
  [/[🍆💦🍑👅😈😏]/gu, ' sexy '],
  [/\b(?!(?:bas|mus|cus|leo|re)tard)[a-z]{3,10}t[au]rds?\b/gi, 'idiot'],
  [/\bf[u*#@&]?[c*#@][k*#](?:ing?)?(?![a-z])/gi, 'fuck'],
  [/\bs[h*][*!]t\b/gi, 'shit'],
  [/\bb[*!][t*][c*]h/gi, 'bitch'],
  [/\bc\*[n*]t/gi, 'cunt'],
  [/\bn[i*!][g*]{2}[e*]r/gi, 'nigger'],
  [/\bf[a*@][g*]{2}[o*]t/gi, 'faggot'],
];
const SPACED_LETTERS = /\b[a-z](?:[ ._-][a-z]){3,20}\b/gi;

/** Undoes the spellings that are used to evade a filter: "k i l l", "f*ck". */
export function unmaskWords(text: string): string {
  return MASKED_WORDS.reduce(
    (result, [pattern, word]) => result.replace(pattern, word),
    text.replace(SPACED_LETTERS, (letters) => letters.replace(/[ ._-]/g, ''))
  );
}

/** Returns the word classes and constructions that occur in `text`. */
export function findSignals(text: string): Signal[] {
  const wordIndex = indexWords(unmaskWords(text));
  return MATCHERS.filter(({ isMatch }) => isMatch(wordIndex)).map(({ signal }) => signal);
}
