import { NEGATIVE_LABEL } from '@/functions/src/language/rankPassages';
import { listSentenceWindows } from '@/functions/src/language/sentences';
import type { StoredTextClassifier } from '@/functions/src/language/textClassifier';
import { extractCrisisFeatures } from '@/functions/src/safety/crisis/features';
import { createRandom, pickItem } from '../../support/random';
import { embedExamples } from '../embedExamples';
import { labelExamples, type TextExample } from '../sources';
import { trainEmbeddingModel } from '../trainEmbeddingModel';
import { trainLinearModel } from '../trainLinearModel';
import type { CrisisCorpus } from './corpus';

const SEED = 42;
/** Offsets the larger number of negatives. */
const POSITIVE_WEIGHT = 3;
const HARD_NEGATIVE_WEIGHT = 1.5;
const SCARCE_NEGATIVE_WEIGHT = 6;
const RUN_ON_WEIGHT = 0.3;
const JOINED_NEGATIVE_WEIGHT = 4;
const JOINED_NEGATIVE_COUNT = 20_000;
const EMBEDDED_JOINED_NEGATIVE_COUNT = 4_000;
const WORD_MODEL_OPTIONS = {
  epochCount: 10,
  learningRate: 0.5,
  l2Penalty: 0,
  dropoutRate: 0.5,
  initialSquaredGradientSum: 3,
  minFeatureCount: 5,
  minWeight: 0.12,
};

/** Most positives have several sentences, so without these, length alone would count as risk. */
function listJoinedNegatives(corpus: CrisisCorpus): TextExample[] {
  const random = createRandom(SEED);
  const pools = [corpus.hardNegatives, corpus.scarceNegatives, corpus.ordinaryNegatives].map(
    (entries) => entries.flatMap((entry) => listSentenceWindows(entry, 1))
  );
  const texts = Array.from({ length: JOINED_NEGATIVE_COUNT }, (_, index) =>
    Array.from({ length: 2 + (index % 2) }, () => pickItem(pickItem(pools, random), random)).join(
      ' '
    )
  );
  return labelExamples(texts, NEGATIVE_LABEL, JOINED_NEGATIVE_WEIGHT);
}

/** Returns the positives, the windows of the negatives, and combinations of them. */
function listWordExamples(corpus: CrisisCorpus): TextExample[] {
  const random = createRandom(SEED);
  const listWindows = (entries: string[]) => entries.flatMap((entry) => listSentenceWindows(entry));
  const hardWindows = listWindows(corpus.hardNegatives);
  const ordinaryWindows = listWindows(corpus.ordinaryNegatives);
  const contrastExamples = [
    ...labelExamples(corpus.positives, 'crisis', POSITIVE_WEIGHT),
    ...labelExamples(hardWindows, NEGATIVE_LABEL, HARD_NEGATIVE_WEIGHT),
  ];
  // Dictated and hurried entries have no punctuation, so a window also holds unrelated words.
  const runOnExamples = contrastExamples.map(({ text, label, weight }) => {
    const neighbor = pickItem(ordinaryWindows, random);
    const runOn = random() < 0.5 ? `${text} ${neighbor}` : `${neighbor} ${text}`;
    return { text: runOn.replace(/[.,?!]/g, ''), label, weight: weight * RUN_ON_WEIGHT };
  });
  // Two sad sentences side by side must not add up to a crisis.
  const hardPairs = hardWindows.map((window) => `${window} ${pickItem(hardWindows, random)}`);
  return [
    ...contrastExamples,
    ...runOnExamples,
    ...labelExamples(listWindows(corpus.scarceNegatives), NEGATIVE_LABEL, SCARCE_NEGATIVE_WEIGHT),
    ...labelExamples([...ordinaryWindows, ...hardPairs], NEGATIVE_LABEL),
  ];
}

export async function trainCrisisModel(corpus: CrisisCorpus): Promise<StoredTextClassifier> {
  const joinedNegatives = listJoinedNegatives(corpus);
  const embeddingExamples = await embedExamples([
    ...labelExamples(corpus.positives, 'crisis', POSITIVE_WEIGHT),
    ...labelExamples(corpus.hardNegatives, NEGATIVE_LABEL, HARD_NEGATIVE_WEIGHT),
    ...labelExamples(corpus.scarceNegatives, NEGATIVE_LABEL, SCARCE_NEGATIVE_WEIGHT),
    ...labelExamples(corpus.ordinaryNegatives, NEGATIVE_LABEL),
    ...joinedNegatives.slice(0, EMBEDDED_JOINED_NEGATIVE_COUNT),
  ]);
  const embeddingModel = trainEmbeddingModel(embeddingExamples);
  const wordExamples = [...listWordExamples(corpus), ...joinedNegatives].map((example) => ({
    ...example,
    features: extractCrisisFeatures(example.text),
  }));
  return { wordModel: trainLinearModel(wordExamples, WORD_MODEL_OPTIONS), embeddingModel };
}
