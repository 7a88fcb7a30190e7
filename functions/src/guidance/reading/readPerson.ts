import type { ThemeId } from '@/core/guidance/themes';
import type { Mention } from './grammar/mentions';
import type { ParsedSentence, ParsedToken } from './grammar/parseEntry';
import { createPatternMatcher, type PatternMatch } from './grammar/patterns';
import { CLAUSE_OPENERS, PREPOSITIONS, TIME_WORDS } from './grammar/words';
import personRoles from './lexicons/personRoles.json';
import relations from './lexicons/relations.json';
import { isAccusing, isFactual, isWritersAct } from './stance';

const matchActedOn = createPatternMatcher(Object.entries(personRoles.actedOnByWriter));
const matchDescribed = createPatternMatcher(Object.entries(personRoles.describedAs));
const matchListener = createPatternMatcher([['lying', personRoles.listenerOfFalseClaim]]);

const PHRASE_BOUNDARIES = new Set([
  'i',
  'we',
  'it',
  'off',
  ...CLAUSE_OPENERS,
  ...PREPOSITIONS,
  ...TIME_WORDS,
]);
const DISPLAY_NOUNS = new Map(Object.entries(relations.displayNouns));

// The steps for a wrong can ask the writer to contact the person, who may have died.
const DEATH = /\b(my late|died|dead|death|deathbed|funeral|passed away|grave)\b/i;

// A capital inside a sentence is probably a name, which a pronoun could refer to.
const PROBABLE_NAME = /[a-z,] (?!God|Lord|Jesus|Christ|M[uo]m|Dad|[A-Z][a-z]+day)[A-Z][a-z]/;

/**
 * Returns the person who has the role that {person} stands for in `theme`, such as "your son".
 * Returns null unless every phrase that assigns the role points to the same single relation.
 */
export function readPerson(sentences: ParsedSentence[], theme: ThemeId): string | null {
  if (isAccusing(theme) && sentences.some(({ text }) => DEATH.test(text))) {
    return null;
  }
  const mentions = findRoleMatches(sentences, theme).map((match) => {
    const personToken = match.tokens.find(({ mention }) => mention);
    if (!personToken || isInsideLongerPhrase(personToken, match)) return null;
    return resolveMention(personToken, sentences);
  });
  const mention = mentions[0];
  if (!mention?.noun) return null;
  if (mentions.some((other) => other?.noun !== mention.noun || !other.isWritersOwn)) return null;
  if (theme === 'parenting' && !mention.classes.includes('child')) return null;
  return `your ${DISPLAY_NOUNS.get(mention.noun) ?? mention.noun}`;
}

function findRoleMatches(sentences: ParsedSentence[], theme: ThemeId): PatternMatch<string>[] {
  const isForTheme = ({ label }: PatternMatch<string>) => label === theme;
  const matches = sentences
    .flatMap(({ tokens }) => [
      ...matchActedOn(tokens).filter(({ head }) => isWritersAct(head)),
      ...matchDescribed(tokens).filter(({ head }) => isFactual(head)),
    ])
    .filter(isForTheme);
  if (matches.length > 0) return matches;

  // In "I told my wife that I lied at work" the listener heard the truth.
  const namesTheLie = sentences.some(({ tokens }) => tokens.some(({ lemma }) => lemma === 'lie'));
  if (namesTheLie) return [];
  return sentences
    .flatMap(({ tokens }) => matchListener(tokens))
    .filter((match) => isForTheme(match) && isWritersAct(match.head));
}

/** True in "a friend of my dad", "my wife and my boss", "her chair" and "my sons teacher". */
function isInsideLongerPhrase(token: ParsedToken, match: PatternMatch<string>): boolean {
  if (token === match.head) return match.before.at(-1)?.word === 'of';
  const [next, afterNext] = match.after;
  if (token !== match.tokens.at(-1) || !next) return false;
  if (next.word === 'and' && afterNext?.mention?.noun) return true;
  const canModifyNoun = ['her', 'ex'].includes(token.word) || /[^s]s$/.test(token.word);
  return canModifyNoun && !PHRASE_BOUNDARIES.has(next.word);
}

/** Resolves a pronoun only if exactly one earlier person can be meant. */
function resolveMention(token: ParsedToken, sentences: ParsedSentence[]): Mention | null {
  const pronoun = token.mention;
  if (!pronoun || pronoun.noun) return pronoun;
  if (pronoun.agreement === 'plural') return null;
  if (sentences.some(({ text }) => PROBABLE_NAME.test(text))) return null;

  const allTokens = sentences.flatMap(({ tokens }) => tokens);
  const antecedents = allTokens
    .slice(0, allTokens.indexOf(token))
    .flatMap(({ mention }) => (mention?.noun ? [mention] : []))
    .filter(({ agreement }) => agreement === pronoun.agreement || agreement === 'either');
  return new Set(antecedents.map(({ noun }) => noun)).size === 1 ? (antecedents[0] ?? null) : null;
}
