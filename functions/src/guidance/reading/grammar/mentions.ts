import { parseTerms } from '../lexicons/parseTerms';
import relations from '../lexicons/relations.json';
import { isNumber, splitWords } from './words';

const AGREEMENTS = ['female', 'male', 'either', 'plural'] as const;

/** Which pronouns can refer to a person. */
export type Agreement = (typeof AGREEMENTS)[number];

/** A reference to somebody other than the writer. */
export type Mention = {
  /** The noun from relations.json, or null for a pronoun. */
  noun: string | null;
  classes: string[];
  agreement: Agreement;
  /** True for "my sister", false for "his sister". */
  isWritersOwn: boolean;
  /** True for "my sister's". */
  isPossessive: boolean;
};

const MAX_NOUN_WORDS = 3;
const MAX_MODIFIERS = 3;
const OWN_DETERMINERS = new Set(['my', 'our']);
const DETERMINERS = new Set([...OWN_DETERMINERS, 'his', 'her', 'their', 'a', 'an', 'the', 'this']);
const MODIFIERS = new Set(parseTerms(relations.modifiers));
const FORMS_OF_ADDRESS = new Set(parseTerms(relations.formsOfAddress));
// "A friend" is the writer's friend, whereas "a mother" is anybody's.
const RECIPROCAL_NOUNS = new Set(['friend', 'colleague', 'coworker', 'co-worker', 'classmate']);
// "My former boss" cannot be called "your boss".
const RELATION_CHANGING_MODIFIERS = new Set(['former', 'first', 'old', 'step']);

const PRONOUN_AGREEMENTS = new Map<string, Agreement>([
  ['he', 'male'],
  ['him', 'male'],
  ['his', 'male'],
  ['she', 'female'],
  ['her', 'female'],
  ['they', 'plural'],
  ['them', 'plural'],
  ['their', 'plural'],
]);

const NOUNS = new Map(
  relations.groups.flatMap((group) =>
    AGREEMENTS.flatMap((agreement) =>
      parseTerms(group[agreement]).map(
        (noun) => [splitWords(noun).join(' '), { noun, classes: group.classes, agreement }] as const
      )
    )
  )
);

type MentionMatch = { mention: Mention; wordCount: number };

/** Matches a noun phrase ("my older sister") or a pronoun that starts at `startIndex`. */
export function matchMention(words: string[], startIndex: number): MentionMatch | null {
  return matchNounPhrase(words, startIndex) ?? matchPronoun(words[startIndex] ?? '');
}

function matchNounPhrase(words: string[], startIndex: number): MentionMatch | null {
  const determiner = DETERMINERS.has(words[startIndex] ?? '') ? words[startIndex] : undefined;
  const firstIndex = determiner ? startIndex + 1 : startIndex;
  const modifierCount = determiner ? countModifiers(words, firstIndex) : 0;

  // A modifier can itself be the noun ("my eldest"), so the longest reading is tried first.
  for (let nounIndex = firstIndex + modifierCount; nounIndex >= firstIndex; nounIndex--) {
    const match = matchNoun(words, nounIndex);
    if (!match) continue;
    const { wordCount, ...relation } = match;
    const isWritersOwn =
      belongsToWriter(relation.noun, determiner, followsOwner(words, startIndex)) &&
      !words.slice(firstIndex, nounIndex).some((word) => RELATION_CHANGING_MODIFIERS.has(word));
    return {
      mention: { ...relation, isWritersOwn },
      wordCount: nounIndex + wordCount - startIndex,
    };
  }
  return null;
}

function countModifiers(words: string[], startIndex: number): number {
  const candidates = words.slice(startIndex, startIndex + MAX_MODIFIERS);
  const endIndex = candidates.findIndex((word) => !MODIFIERS.has(word) && !isNumber(word));
  return endIndex === -1 ? candidates.length : endIndex;
}

function matchNoun(words: string[], startIndex: number) {
  const maxWordCount = Math.min(MAX_NOUN_WORDS, words.length - startIndex);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const phrase = words.slice(startIndex, startIndex + wordCount).join(' ');
    const isPossessive = phrase.endsWith("'s");
    const relation = NOUNS.get(isPossessive ? phrase.slice(0, -2) : phrase);
    if (relation) return { ...relation, isPossessive, wordCount };
  }
  return null;
}

/** True after "my friend's", and after "my friends", its spelling without an apostrophe. */
function followsOwner(words: string[], index: number): boolean {
  const previousWord = words[index - 1] ?? '';
  const hasDeterminer = words
    .slice(Math.max(0, index - 3), index)
    .some((word) => DETERMINERS.has(word));
  return previousWord.endsWith("'s") || (previousWord.endsWith('s') && hasDeterminer);
}

function belongsToWriter(noun: string, determiner: string | undefined, hasOwner: boolean): boolean {
  if (determiner === undefined) return FORMS_OF_ADDRESS.has(noun) && !hasOwner;
  return OWN_DETERMINERS.has(determiner) || (determiner === 'a' && RECIPROCAL_NOUNS.has(noun));
}

function matchPronoun(word: string): MentionMatch | null {
  const agreement = PRONOUN_AGREEMENTS.get(word);
  if (!agreement) return null;
  const isPossessive = word === 'his' || word === 'their';
  return {
    mention: { noun: null, classes: [], agreement, isWritersOwn: false, isPossessive },
    wordCount: 1,
  };
}
