import type { LinearModel } from '@/functions/src/language/linearModel';
import { listSentenceWindows } from '@/functions/src/language/sentences';
import { extractCrisisFeatures, scaleFeatures } from '@/functions/src/safety/crisisFeatures';
import { createRandom } from '../../support/random';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';
import type { CrisisCorpus } from './corpus';

const SEED = 42;
const POSITIVE_WEIGHT = 3;
const DROPOUT_COPY_COUNT = 3;
const KEEP_PROBABILITY = 0.5;
const RUN_ON_WEIGHT = 0.3;
/** Small gradients keep AdaGrad from taking full steps on rare features, which would overfit. */
const WEIGHT_SCALE = 0.01;
const TRAINING_OPTIONS = {
  epochCount: 6,
  learningRate: 1,
  l2Penalty: 0,
  minFeatureCount: 7,
  minWeight: 0.08,
};

/** Copies with features removed at random make the model spread weight beyond the best cue. */
function createDropoutCopies(example: Required<TrainingExample>, random: () => number) {
  return Array.from({ length: DROPOUT_COPY_COUNT }, () => ({
    label: example.label,
    weight: example.weight / DROPOUT_COPY_COUNT,
    features: scaleFeatures(
      [...example.features].filter(() => random() < KEEP_PROBABILITY),
      1 / Math.sqrt(KEEP_PROBABILITY)
    ),
  }));
}

export function trainCrisisModel(corpus: CrisisCorpus): LinearModel {
  const random = createRandom(SEED);
  const listWindows = (entries: string[]) => entries.flatMap((entry) => listSentenceWindows(entry));
  const pickWindow = (windows: string[]) => windows[Math.floor(random() * windows.length)];
  const hardWindows = listWindows(corpus.hardNegatives);
  const ordinaryWindows = listWindows(corpus.ordinaryNegatives);
  // Two sad sentences side by side must not add up to a crisis.
  const hardPairs = hardWindows.map((window) => `${window} ${pickWindow(hardWindows)}`);

  const createAugmentedExamples = (window: string, label: string, weight: number) => {
    const example = { features: extractCrisisFeatures(window), label, weight };
    // Dictated and hurried entries have no punctuation, so a window also holds unrelated words.
    const neighbor = pickWindow(ordinaryWindows);
    const runOn = random() < 0.5 ? `${window} ${neighbor}` : `${neighbor} ${window}`;
    const runOnFeatures = extractCrisisFeatures(runOn.replace(/[.,?!]/g, ''));
    return [
      example,
      { features: runOnFeatures, label, weight: weight * RUN_ON_WEIGHT },
      ...createDropoutCopies(example, random),
    ];
  };

  const examples = [
    ...corpus.positives.flatMap((text) => createAugmentedExamples(text, 'crisis', POSITIVE_WEIGHT)),
    ...hardWindows.flatMap((text) => createAugmentedExamples(text, 'safe', 1)),
    ...[...ordinaryWindows, ...hardPairs].map((text) => ({
      features: extractCrisisFeatures(text),
      label: 'safe',
      weight: 1,
    })),
  ];
  return trainLinearModel(
    examples.map((example) => ({ ...example, weight: example.weight * WEIGHT_SCALE })),
    TRAINING_OPTIONS
  );
}
