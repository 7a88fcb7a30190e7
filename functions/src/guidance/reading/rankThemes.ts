import { THEME_IDS, type ThemeId } from '@/core/guidance/themes';
import { applySoftmax, predictProbabilities } from '../../language/linearModel';
import type { ParsedSentence } from './grammar/parseEntry';
import { extractEmbeddingFeatures, extractWordFeatures } from './themeFeatures';
import type { ThemeModel } from './themeModel';

export type RankedTheme = { theme: ThemeId; probability: number };

// Weights of the two log-probabilities, chosen on held-out examples.
const WORD_WEIGHT = 0.85;
const EMBEDDING_WEIGHT = 0.5;
/** Cancels the prior that "abuse" gains from having about twice the training weight. */
const ABUSE_PRIOR_CORRECTION = -1;

/**
 * Ranks every theme, most probable first. The word model knows who did what to whom, and the
 * embedding model recognizes a situation that is told in unfamiliar words.
 */
export function rankThemes(
  model: ThemeModel,
  sentences: ParsedSentence[],
  embedding: number[]
): RankedTheme[] {
  const byWords = predictProbabilities(model.wordModel, extractWordFeatures(sentences));
  const byEmbedding = predictProbabilities(
    model.embeddingModel,
    extractEmbeddingFeatures(embedding)
  );
  const scores = THEME_IDS.map(
    (theme) =>
      (theme === 'abuse' ? ABUSE_PRIOR_CORRECTION : 0) +
      WORD_WEIGHT * Math.log(byWords.get(theme) ?? 0) +
      EMBEDDING_WEIGHT * Math.log(byEmbedding.get(theme) ?? 0)
  );
  return sortThemes(applySoftmax(scores));
}

/** Needs no embedding, so it is fast enough to run on every sentence of a long entry. */
export function rankThemesByWords(model: ThemeModel, sentences: ParsedSentence[]): RankedTheme[] {
  const probabilities = predictProbabilities(model.wordModel, extractWordFeatures(sentences));
  return sortThemes(THEME_IDS.map((theme) => probabilities.get(theme) ?? 0));
}

export function sumProbability(
  ranking: RankedTheme[],
  predicate: (theme: ThemeId) => boolean
): number {
  return ranking
    .filter(({ theme }) => predicate(theme))
    .reduce((sum, { probability }) => sum + probability, 0);
}

/** `probabilities` is in the order of THEME_IDS. */
function sortThemes(probabilities: number[]): RankedTheme[] {
  return THEME_IDS.map((theme, index) => ({ theme, probability: probabilities[index] ?? 0 })).sort(
    (left, right) => right.probability - left.probability
  );
}
