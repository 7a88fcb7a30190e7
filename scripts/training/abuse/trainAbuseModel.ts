import { THEME_IDS } from '@/core/guidance/themes';
import { isAbuseTheme } from '@/functions/src/guidance/reading/stance';
import type { LinearModel } from '@/functions/src/language/linearModel';
import { NEGATIVE_LABEL, rankByWords } from '@/functions/src/language/rankPassages';
import type { StoredTextClassifier } from '@/functions/src/language/textClassifier';
import { listAbuseWindows } from '@/functions/src/safety/abuse/features';
import type { SentenceWindow } from '@/functions/src/safety/scoreRisk';
import { createRandom, pickItem } from '../../support/random';
import { embedExamples } from '../embedExamples';
import { labelExamples, readExamples, readThemeExamples, type TextExample } from '../sources';
import { trainEmbeddingModel } from '../trainEmbeddingModel';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';

/** Offsets the larger number of negatives. */
const POSITIVE_WEIGHT = 3;
const WORD_MODEL_OPTIONS = {
  epochCount: 6,
  l2Penalty: 0,
  dropoutRate: 0.5,
  initialSquaredGradientSum: 0.2,
  minFeatureCount: 8,
  minWeight: 0.15,
};
const PADDING_SEED = 9;
/** The share of padded examples that are joined into one long sentence. */
const RUN_ON_FRACTION = 0.3;

type Entry = TextExample & { windows: SentenceWindow[] };

/** Puts examples between lines of `padding`, so that the model learns to ignore surrounding text. */
function padExamples(examples: TextExample[], padding: string[]): TextExample[] {
  const random = createRandom(PADDING_SEED);
  const pickPadding = () => pickItem(padding, random);
  return examples.map((example) => {
    const text = [pickPadding(), example.text, pickPadding()].join('\n');
    const isRunOn = random() < RUN_ON_FRACTION;
    return { ...example, text: isRunOn ? text.replace(/\.?\n/g, ' and ') : text, weight: 1 };
  });
}

function createEntry(example: TextExample): Entry {
  return { ...example, windows: listAbuseWindows(example.text) };
}

/** Every window of a negative is negative. Of a positive, only the longest is known to be positive. */
function listWindowExamples({ windows, label, weight }: Entry): TrainingExample[] {
  const selected = label === NEGATIVE_LABEL ? windows : windows.slice(-1);
  return selected.map(({ features }) => ({
    features,
    label,
    weight: weight / Math.sqrt(selected.length),
  }));
}

/** Trains twice: the second pass adds each entry's top window, the one that decides at run time. */
function trainWordModel(entries: Entry[], paddedEntries: Entry[]): LinearModel {
  const windowExamples = entries.flatMap(listWindowExamples);
  const firstModel = trainLinearModel(windowExamples, WORD_MODEL_OPTIONS);
  const topWindowExamples = [...entries, ...paddedEntries].flatMap(({ windows, label, weight }) =>
    rankByWords(firstModel, windows)
      .slice(0, 1)
      .map(({ features }) => ({ features, label, weight }))
  );
  return trainLinearModel([...windowExamples, ...topWindowExamples], WORD_MODEL_OPTIONS);
}

export async function trainAbuseModel(): Promise<StoredTextClassifier> {
  const contrastExamples = [
    ...THEME_IDS.filter(isAbuseTheme).flatMap((theme) =>
      labelExamples(readThemeExamples(theme), theme, POSITIVE_WEIGHT)
    ),
    ...labelExamples(readExamples('abuse/none'), NEGATIVE_LABEL),
  ];
  const ordinaryTexts = [
    ...THEME_IDS.filter((theme) => !isAbuseTheme(theme)).flatMap(readThemeExamples),
    ...readExamples('background'),
  ];
  const examples = [...contrastExamples, ...labelExamples(ordinaryTexts, NEGATIVE_LABEL)];
  const embeddingModel = trainEmbeddingModel(await embedExamples(examples));
  const paddedEntries = padExamples(contrastExamples, ordinaryTexts).map(createEntry);
  return { wordModel: trainWordModel(examples.map(createEntry), paddedEntries), embeddingModel };
}
