import type { ThemeId } from '@/core/guidance/themes';
import { parseEntry, type ParsedSentence } from './grammar/parseEntry';
import { rankThemes } from './rankThemes';
import { isAbuseTheme, isAccusing } from './stance';

export type Reading = { sentences: ParsedSentence[]; theme: ThemeId; guesses: ThemeId[] };

const MIN_THEME_PROBABILITY = 0.2;

export function readEntry(text: string, mayAccuse: boolean): Reading {
  const sentences = parseEntry(text);
  const ranking = rankThemes(sentences).filter(
    ({ theme }) => !isAbuseTheme(theme) && (mayAccuse || !isAccusing(theme))
  );
  const best = ranking.find(({ probability }) => probability >= MIN_THEME_PROBABILITY);
  return { sentences, theme: best?.theme ?? 'unclear', guesses: ranking.map(({ theme }) => theme) };
}
