import { THEME_IDS, type ThemeId } from '@/core/guidance/themes';
import { predictProbabilities } from '../../language/linearModel';
import type { RequestEncoder } from '../../language/requestEncoder';
import { classifyPassage } from '../../language/textClassifier';
import { joinSentences, type ParsedSentence } from './grammar/parseEntry';
import { extractWordFeatures } from './themeFeatures';
import type { ThemeModel } from './themeModel';

export type RankedTheme = { theme: ThemeId; probability: number };

/** Ranks every theme, most probable first. */
export async function rankThemes(
  model: ThemeModel,
  sentences: ParsedSentence[],
  encodeText: RequestEncoder
): Promise<RankedTheme[]> {
  const passage = { text: joinSentences(sentences), features: extractWordFeatures(sentences) };
  return sortThemes(await classifyPassage(model.themes, passage, encodeText));
}

/** Needs no embedding, so it is fast enough to run on every sentence of a long entry. */
export function rankThemesByWords(model: ThemeModel, sentences: ParsedSentence[]): RankedTheme[] {
  return sortThemes(predictProbabilities(model.themes.wordModel, extractWordFeatures(sentences)));
}

export function sumProbability(
  ranking: RankedTheme[],
  predicate: (theme: ThemeId) => boolean
): number {
  return ranking
    .filter(({ theme }) => predicate(theme))
    .reduce((sum, { probability }) => sum + probability, 0);
}

function sortThemes(probabilities: Map<string, number>): RankedTheme[] {
  return THEME_IDS.map((theme) => ({ theme, probability: probabilities.get(theme) ?? 0 })).sort(
    (left, right) => right.probability - left.probability
  );
}
