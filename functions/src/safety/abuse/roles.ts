import { getNounRole, type NounRole } from './lexicon';

/** "pronoun" is he, she or they. "unknown" is a name or an unlisted noun. */
export type Actor = NounRole | 'writer' | 'pronoun' | 'unknown';

/** "other" is anyone who could be an abuser. A peer can assault, but a peer's insults are bullying. */
type ActorGroup = 'writer' | 'peer' | 'harmless' | 'other';

export type Target = 'writer' | 'writerPossession' | 'reflexive' | 'other' | 'none';

/** A word with the first object that follows it in its clause. */
export type TaggedWord = { word: string; target: Target; isNegated: boolean };

/** The consecutive words that one subject governs, also in the format of `normalizeText`. */
export type ActorSpan = { actor: Actor; words: TaggedWord[]; normalizedText: string };

const MAX_TARGET_DISTANCE = 5;
const MAX_NEGATION_DISTANCE = 3;
const MAX_NOUN_PHRASE_WORDS = 5;

const SUBJECT_PRONOUNS = new Map<string, Actor>([
  ['i', 'writer'],
  ['we', 'writer'],
  ['he', 'pronoun'],
  ['she', 'pronoun'],
  ['they', 'pronoun'],
]);

const CONJUNCTION = /^(and|but|so|then|when|whenever|because|if|that|while|until|since|what|how)$/;
const SUBJECT_LEAD_IN =
  /^(night|today|yesterday|week|year|morning|ago|now|sometimes|time|think|\d+)$/;
const NOUN_MODIFIER =
  /^(my|our|the|a|an|his|her|this|some|two|three|own|older|little|old|first|s)$/;
const IMPERSONAL_SUBJECT = /^(it|nobody|nothing)$/;
const PAST_TENSE_VERB =
  /^(\w{3,}ed|had|got|put|took|told|said|threw|broke|hit|went|lost|made|woke)$/;
const NEGATION = /^(not|never|nobody)$/;

const ACTOR_GROUPS: Partial<Record<Actor, ActorGroup>> = {
  writer: 'writer',
  peer: 'peer',
  child: 'harmless',
  animal: 'harmless',
  deity: 'harmless',
  abstraction: 'harmless',
};

export function getActorGroup(actor: Actor): ActorGroup {
  return ACTOR_GROUPS[actor] ?? 'other';
}

/** True if the noun phrase that ends at `index` opens a clause. */
function isSubjectPosition(words: string[], index: number): boolean {
  const precedingWord = words
    .slice(Math.max(0, index - MAX_NOUN_PHRASE_WORDS), index)
    .findLast((word) => !NOUN_MODIFIER.test(word) && !getNounRole(word));
  return !precedingWord || CONJUNCTION.test(precedingWord) || SUBJECT_LEAD_IN.test(precedingWord);
}

function findSubject(words: string[], index: number): Actor | undefined {
  const word = words[index] ?? '';
  const role = IMPERSONAL_SUBJECT.test(word) ? 'abstraction' : getNounRole(word);
  return role && isSubjectPosition(words, index) ? role : SUBJECT_PRONOUNS.get(word);
}

function findTarget(words: string[], index: number): Target {
  const followingWords = words.slice(index + 1, index + 1 + MAX_TARGET_DISTANCE);
  for (const [offset, word] of followingWords.entries()) {
    if (CONJUNCTION.test(word) || SUBJECT_PRONOUNS.has(word)) break;
    if (word === 'me' || word === 'us') return 'writer';
    if (word === 'myself') return 'reflexive';
    if (word === 'him' || word === 'her' || word === 'them') return 'other';
    if (word === 'my') {
      return getNounRole(words[index + offset + 2] ?? '') ? 'other' : 'writerPossession';
    }
  }
  return 'none';
}

function isNegatedAt(words: string[], index: number): boolean {
  const start = Math.max(0, index - MAX_NEGATION_DISTANCE);
  return words.slice(start, index).some((word) => NEGATION.test(word));
}

/** A journal omits "I" before a verb, as in "Slammed the door". */
function inferOmittedSubject(normalizedSentence: string): Actor {
  const firstWord = normalizedSentence.match(/\w+/)?.[0] ?? '';
  return PAST_TENSE_VERB.test(firstWord) ? 'writer' : 'unknown';
}

/**
 * Estimates who does what to whom from word order. A subject carries over into later clauses, so
 * "he" is the actor of every verb in "he came home, swore and hit me".
 */
export function tagRoles(normalizedSentence: string): ActorSpan[] {
  const spans: Omit<ActorSpan, 'normalizedText'>[] = [];
  let actor = inferOmittedSubject(normalizedSentence);
  for (const clause of normalizedSentence.split(/[,.]/)) {
    const words = clause.match(/\S+/g) ?? [];
    for (const [index, word] of words.entries()) {
      const target = findTarget(words, index);
      actor = findSubject(words, index) ?? actor;
      // The writer acts on "myself", never on "me", so the real subject was not recognized.
      if (actor === 'writer' && target === 'writer') actor = 'unknown';
      if (index === 0 || spans.at(-1)?.actor !== actor) spans.push({ actor, words: [] });
      spans.at(-1)?.words.push({ word, target, isNegated: isNegatedAt(words, index) });
    }
  }
  return spans.map((span) => ({
    ...span,
    normalizedText: `. ${span.words.map(({ word }) => word).join(' ')} . `,
  }));
}
