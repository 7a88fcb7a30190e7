import { loadOnce } from '../../language/loadOnce';
import {
  parseTextClassifier,
  type StoredTextClassifier,
  type TextClassifier,
} from '../../language/textClassifier';

export type ThemeModel = {
  themes: TextClassifier;
  /** Tells a salient sentence from background, such as an account of the day. */
  salience: TextClassifier;
  /** The stems that occur in the training examples. */
  vocabulary: Set<string>;
};

/** The JSON form of a ThemeModel. The stems of `vocabulary` are separated by spaces. */
export type StoredThemeModel = {
  themes: StoredTextClassifier;
  salience: StoredTextClassifier;
  vocabulary: string;
};

export const loadThemeModel = loadOnce(async (): Promise<ThemeModel> => {
  const stored: StoredThemeModel = (await import('./themeModel.generated.json')).default;
  return {
    themes: parseTextClassifier(stored.themes),
    salience: parseTextClassifier(stored.salience),
    vocabulary: new Set(stored.vocabulary.split(' ')),
  };
});
