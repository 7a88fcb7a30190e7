import {
  applySoftmax,
  type FeatureVector,
  type LinearModel,
} from '@/functions/src/language/linearModel';
import { createRandom, shuffleItems } from '../support/random';

export type TrainingExample = { features: FeatureVector; label: string; weight?: number };

const DEFAULT_OPTIONS = {
  epochCount: 20,
  learningRate: 0.3,
  l2Penalty: 1e-4,
  /** Features seen in fewer examples are dropped. */
  minFeatureCount: 2,
  /** Weights of smaller magnitude are left out of the output. */
  minWeight: 0.02,
  seed: 51,
};

export type TrainingOptions = Partial<typeof DEFAULT_OPTIONS>;

type Parameter = { value: number; squaredGradientSum: number };

// A non-zero start keeps AdaGrad from taking a full step on a tiny first gradient.
const INITIAL_SQUARED_GRADIENT_SUM = 0.01;

/** Fits multinomial logistic regression with AdaGrad. The same input gives the same model. */
export function trainLinearModel(
  examples: TrainingExample[],
  overrides: TrainingOptions = {}
): LinearModel {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const labels = [...new Set(examples.map((example) => example.label))].sort();
  const createRow = (): Parameter[] =>
    labels.map(() => ({ value: 0, squaredGradientSum: INITIAL_SQUARED_GRADIENT_SUM }));

  const biasRow = createRow();
  const vocabulary = listFrequentFeatures(examples, options.minFeatureCount);
  const rows = new Map(vocabulary.map((feature) => [feature, createRow()]));
  const samples = examples.map(({ features, label, weight = 1 }) => {
    const inputs = [{ row: biasRow, value: 1 }];
    for (const [feature, value] of features) {
      const row = rows.get(feature);
      if (row) inputs.push({ row, value });
    }
    return { inputs, labelIndex: labels.indexOf(label), weight };
  });

  const random = createRandom(options.seed);
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    for (const { inputs, labelIndex, weight } of shuffleItems(samples, random)) {
      const scores = labels.map((_, index) =>
        inputs.reduce((sum, { row, value }) => sum + (row[index]?.value ?? 0) * value, 0)
      );
      const errors = applySoftmax(scores).map(
        (probability, index) => weight * (probability - Number(index === labelIndex))
      );
      for (const { row, value } of inputs) {
        row.forEach((parameter, index) => {
          const gradient = (errors[index] ?? 0) * value + options.l2Penalty * parameter.value;
          parameter.squaredGradientSum += gradient * gradient;
          parameter.value -=
            (options.learningRate * gradient) / Math.sqrt(parameter.squaredGradientSum);
        });
      }
    }
  }

  const weights = [...rows]
    .map(([feature, row]) => [feature, toSparsePairs(row, options.minWeight)] as const)
    .filter(([, pairs]) => pairs.length > 0);
  return {
    labels,
    biases: biasRow.map(({ value }) => roundWeight(value)),
    weights: Object.fromEntries(weights),
  };
}

function listFrequentFeatures(examples: TrainingExample[], minCount: number): string[] {
  const counts = new Map<string, number>();
  for (const { features } of examples) {
    for (const feature of features.keys()) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts.keys()].filter((feature) => (counts.get(feature) ?? 0) >= minCount).sort();
}

function toSparsePairs(row: Parameter[], minWeight: number): number[] {
  return row.flatMap(({ value }, labelIndex) =>
    Math.abs(value) < minWeight ? [] : [labelIndex, roundWeight(value)]
  );
}

function roundWeight(weight: number): number {
  return Number(weight.toFixed(2));
}
