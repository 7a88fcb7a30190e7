import { THEME_IDS, type ThemeId } from '@/core/guidance/themes';
import { predictProbabilities } from '../../language/linearModel';
import type { ParsedSentence } from './grammar/parseEntry';
import { extractThemeFeatures } from './themeFeatures';
import themeModel from './themeModel.generated.json';

export type RankedTheme = { theme: ThemeId; probability: number };

export function rankThemes(sentences: ParsedSentence[]): RankedTheme[] {
  const probabilities = predictProbabilities(themeModel, extractThemeFeatures(sentences));
  return THEME_IDS.map((theme) => ({ theme, probability: probabilities.get(theme) ?? 0 })).sort(
    (left, right) => right.probability - left.probability
  );
}
