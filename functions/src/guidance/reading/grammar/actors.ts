import { parseTerms } from '../lexicons/parseTerms';
import wordForms from '../lexicons/wordForms.json';
import type { Token } from './tokenize';
import {
  ADVERBS,
  CLAUSE_BREAK,
  CLAUSE_OPENERS,
  getLemma,
  isPastForm,
  isProgressiveForm,
  PREPOSITIONS,
  TIME_WORDS,
} from './words';

/** Who acts in a clause. Diary style leaves the subject unstated: "Lied again today". */
export type Actor = 'writer' | 'both' | 'other' | 'god' | 'unstated';

const REPORTING_VERBS = new Set(parseTerms(wordForms.reportingVerbs).map(getLemma));
const PERCEPTION_VERBS = new Set(parseTerms(wordForms.perceptionVerbs).map(getLemma));
const ALLEGATION_VERBS = new Set(parseTerms(wordForms.allegationVerbs).map(getLemma));
const STATIVE_PARTICIPLES = new Set(parseTerms(wordForms.stativeParticiples));
const FINITE_VERBS = new Set(['is', 'was', 'are', 'were', 'has', 'keeps', 'will', 'says', 'died']);
const NON_NAMES = new Set(['it', 'this', 'there', ...ADVERBS, ...TIME_WORDS, ...CLAUSE_OPENERS]);

/** A name is an unknown word, so "Sam lied" is recognized by the verb that follows it. */
export function readInitialActor([first, second]: Token[]): Actor {
  if (!first || !second) return 'unstated';
  const canBeName = !NON_NAMES.has(first.word) && !isVerb(first) && !first.word.endsWith('ally');
  const isBeforeVerb =
    second.lemma !== 'be' && (isPastForm(second.word) || FINITE_VERBS.has(second.word));
  return canBeName && isBeforeVerb ? 'other' : 'unstated';
}

/** Returns the new actor if the token at `index` is the subject of a clause. */
export function readSubject(tokens: Token[], index: number, currentActor: Actor): Actor | null {
  const token = tokens[index];
  if (!token) return null;
  const previousLemma = tokens[index - 1]?.lemma ?? '';
  // "They say I lied" is their claim, not the writer's admission.
  if (currentActor === 'other' && ALLEGATION_VERBS.has(previousLemma)) return null;
  if (token.word === 'i') return 'writer';
  if (token.word === 'we') return 'both';
  if (['he', 'she', 'they'].includes(token.word)) return 'other';
  if (token.word === 'who' && tokens[index - 1]?.mention) return 'other';
  const isSeenActing =
    PERCEPTION_VERBS.has(previousLemma) && isProgressiveForm(tokens[index + 1]?.word ?? '');
  if (token.mention && isSeenActing) return 'other';

  const isGod = token.classes.includes('@god');
  if (!isGod && !token.mention?.noun && token.word !== 'his') return null;
  if (!isInSubjectPosition(tokens, index, currentActor)) return null;
  if (!isGod) return 'other';
  return tokens[index + 1]?.word === CLAUSE_BREAK ? null : 'god';
}

/** True for "lied" in "I was lied to", and for "drinking" in "I hate his drinking". */
export function isOthersAct(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const word = tokens[index]?.word ?? '';
  if (!previous) return false;
  if (previous.mention?.isPossessive) return true;
  if (previous.word === 'her') return isProgressiveForm(word);
  return (
    ['be', 'get'].includes(previous.lemma) && isPastForm(word) && !STATIVE_PARTICIPLES.has(word)
  );
}

function isInSubjectPosition(tokens: Token[], index: number, currentActor: Actor): boolean {
  const previous = tokens[index - 1];
  if (!previous || CLAUSE_OPENERS.has(previous.word)) return true;
  if (PREPOSITIONS.has(previous.word)) return false;
  if (REPORTING_VERBS.has(previous.lemma)) return true;
  if (FINITE_VERBS.has(tokens[index + 1]?.word ?? '')) return true;
  return currentActor === 'unstated' && !isVerb(previous);
}

function isVerb({ word }: Token): boolean {
  return isPastForm(word) || isProgressiveForm(word);
}
