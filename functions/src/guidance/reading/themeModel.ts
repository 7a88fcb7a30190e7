import type { LinearModel } from '../../language/linearModel';

/** Written by scripts/training/trainThemes.ts. */
export type ThemeModel = {
  /** Scores words, grammatical roles and concepts. */
  wordModel: LinearModel;
  /** Scores the sentence encoder's vector. */
  embeddingModel: LinearModel;
  /** Tells a "salient" sentence from "background", such as an account of the day. */
  salienceModel: LinearModel;
  /** The stems that occur in the training examples, separated by spaces. */
  vocabulary: string;
};

export async function loadThemeModel(): Promise<ThemeModel> {
  return (await import('./themeModel.generated.json')).default;
}
