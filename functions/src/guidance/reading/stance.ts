import { THEMES, type ThemeId } from '@/core/guidance/themes';
import { matchConcepts, matchThemeConcepts } from './concepts';
import type { ParsedSentence, ParsedToken } from './grammar/parseEntry';

/** The concepts in wrongConcepts.json that state the wrong itself, as opposed to its setting. */
const ACT_CONCEPTS = new Set(['named', 'drink', 'drugs', 'recovery', 'blows', 'outburst', 'games']);

const HOW_TO_HELP = /\bhow (?:to|(?:can|do) i|i can) (?:help|support|protect)\b/i;

/** True if the theme's reflection tells the writer that they did wrong. */
export function isAccusing(theme: ThemeId): boolean {
  return THEMES[theme].group === 'wrong';
}

export function isAbuseTheme(theme: string): theme is 'abuse' | 'assault' {
  return theme === 'abuse' || theme === 'assault';
}

export function isFactual({ isNegated, isHypothetical }: ParsedToken): boolean {
  return !isNegated && !isHypothetical;
}

export function isWritersAct(token: ParsedToken): boolean {
  return isFactual(token) && (token.actor === 'writer' || token.actor === 'unstated');
}

/** True if the writer is the actor of one of the wrong's concepts, or expresses guilt. */
export function isWrongOwned(sentences: ParsedSentence[], theme: ThemeId): boolean {
  const isActor = sentences
    .flatMap(({ tokens }) => matchThemeConcepts(tokens, theme))
    // In "I hate my brother's gambling" the wrong belongs to the brother.
    .filter(({ before }) => !before.at(-1)?.mention?.isPossessive)
    .some(({ head, tokens }) => involvesWriter(head) && !head.isNegated && !isPassive(tokens));
  return isActor || sentences.some(expressesGuilt);
}

/** True if the wrong appears only as somebody else's or as denied. */
export function isWrongDisowned(sentences: ParsedSentence[], theme: ThemeId): boolean {
  if (isWrongOwned(sentences, theme)) return false;
  const matches = sentences.flatMap(({ tokens }) => matchThemeConcepts(tokens, theme));
  const isActStated = matches.some(({ label }) => ACT_CONCEPTS.has(label.name));
  return isActStated || !sentences.some(({ tokens }) => tokens.some(involvesWriter));
}

/** True if the writer wonders how to help somebody, and expresses no guilt. */
export function asksHowToHelp(sentences: ParsedSentence[]): boolean {
  return sentences.some(({ text }) => HOW_TO_HELP.test(text)) && !sentences.some(expressesGuilt);
}

/** The pattern for "it was a lie" also matches "I was lied to". */
function isPassive([first, second]: ParsedToken[]): boolean {
  return first?.lemma === 'be' && second?.actor === 'other';
}

function involvesWriter({ actor }: ParsedToken): boolean {
  return actor !== 'other';
}

function expressesGuilt({ tokens }: ParsedSentence): boolean {
  return matchConcepts(tokens).some(
    ({ label, head }) => label.name === 'guilt' && involvesWriter(head) && !head.isNegated
  );
}
