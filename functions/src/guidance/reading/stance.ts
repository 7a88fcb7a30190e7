import { THEMES, type ThemeId } from '@/core/guidance/themes';
import { matchConcepts, matchThemeConcepts } from './concepts';
import type { ParsedSentence, ParsedToken } from './grammar/parseEntry';

/** True if the theme's reflection tells the writer that they did wrong. */
export function isAccusing(theme: ThemeId): boolean {
  return THEMES[theme].group === 'wrong';
}

export function isAbuseTheme(theme: string): theme is 'abuse' | 'assault' {
  return theme === 'abuse' || theme === 'assault';
}

export function isWritersAct({ actor, isNegated }: ParsedToken): boolean {
  return !isNegated && (actor === 'writer' || actor === 'unstated');
}

/** True if the entry mentions the wrong only as somebody else's or to deny it, and owns no guilt. */
export function isWrongDisowned(sentences: ParsedSentence[], theme: ThemeId): boolean {
  const mentions = sentences.flatMap(({ tokens }) => matchThemeConcepts(tokens, theme));
  const isOwned = mentions.some(({ head }) => isWritersAct(head) || head.actor === 'both');
  return mentions.length > 0 && !isOwned && !sentences.some(expressesGuilt);
}

function expressesGuilt({ tokens }: ParsedSentence): boolean {
  return matchConcepts(tokens).some(({ label, head }) => label.name === 'guilt' && !head.isNegated);
}
