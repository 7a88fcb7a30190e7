import { THEMES, type ThemeId } from '@/core/guidance/themes';
import { matchThemeConcepts } from './concepts';
import type { ParsedSentence } from './grammar/parseEntry';
import { rankThemesByWords, type RankedTheme } from './rankThemes';
import { isAccusing, isWritersAct } from './stance';
import type { ThemeModel } from './themeModel';

const MIN_PROBABILITY_IN_SENTENCE = 0.5;
const MIN_PROBABILITY_IN_ENTRY = 0.05;

/** Returns a further theme only if a sentence of its own plainly states it about the writer. */
export function readSecondTheme(
  model: ThemeModel,
  sentences: ParsedSentence[],
  ranking: RankedTheme[],
  firstTheme: ThemeId
): ThemeId | null {
  const statedThemes = sentences.map((sentence) => readStatedTheme(model, sentence));
  if (!statedThemes.includes(firstTheme)) return null;
  const second = ranking.find(
    ({ theme }) => statedThemes.includes(theme) && canAccompany(theme, firstTheme)
  );
  return second && second.probability >= MIN_PROBABILITY_IN_ENTRY ? second.theme : null;
}

function readStatedTheme(model: ThemeModel, sentence: ParsedSentence): ThemeId | null {
  const [best] = rankThemesByWords(model, [sentence]);
  if (!best || best.probability < MIN_PROBABILITY_IN_SENTENCE) return null;
  const matches = matchThemeConcepts(sentence.tokens, best.theme);
  return matches.some(({ head }) => isWritersAct(head)) ? best.theme : null;
}

/** A wrong is added only to another wrong, and the scrupulous get nothing new to examine. */
function canAccompany(secondTheme: ThemeId, firstTheme: ThemeId): boolean {
  if (secondTheme === firstTheme || THEMES[firstTheme].group === 'other') return false;
  return isAccusing(secondTheme)
    ? isAccusing(firstTheme)
    : THEMES[secondTheme].group === 'suffering';
}
