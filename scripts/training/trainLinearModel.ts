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
  /** Features removed at random make the model spread its weight beyond the best cue. */
  dropoutRate: 0,
  /** A larger value keeps AdaGrad from taking full steps on rare features. */
  initialSquaredGradientSum: 0.01,
  seed: 51,
};

export type TrainingOptions = Partial<typeof DEFAULT_OPTIONS>;

/** The parameters of one feature, with one element per label. */
type Row = { weights: Float64Array; squaredGradientSums: Float64Array };
type Input = { row: Row; value: number };

/** Fits multinomial logistic regression with AdaGrad. The same input gives the same model. */
export function trainLinearModel(
  examples: TrainingExample[],
  overrides: TrainingOptions = {}
): LinearModel {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const labels = [...new Set(examples.map((example) => example.label))].sort();
  const createRow = (): Row => ({
    weights: new Float64Array(labels.length),
    squaredGradientSums: new Float64Array(labels.length).fill(options.initialSquaredGradientSum),
  });

  const biasRow = createRow();
  const vocabulary = listFrequentFeatures(examples, options.minFeatureCount);
  const rows = new Map(vocabulary.map((feature) => [feature, createRow()]));
  const samples = examples.map(({ features, label, weight = 1 }) => {
    const inputs: Input[] = [];
    for (const [feature, value] of features) {
      const row = rows.get(feature);
      if (row) inputs.push({ row, value: value / (1 - options.dropoutRate) });
    }
    return { inputs, labelIndex: labels.indexOf(label), weight };
  });

  const random = createRandom(options.seed);
  const isKept = () => options.dropoutRate === 0 || random() >= options.dropoutRate;
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    for (const sample of shuffleItems(samples, random)) {
      const inputs = [{ row: biasRow, value: 1 }, ...sample.inputs.filter(isKept)];
      const errors = applySoftmax(computeScores(inputs, labels.length)).map(
        (probability, index) => sample.weight * (probability - Number(index === sample.labelIndex))
      );
      for (const input of inputs) updateRow(input, errors, options);
    }
  }

  const weights = [...rows]
    .map(([feature, row]) => [feature, toSparsePairs(row, options.minWeight)] as const)
    .filter(([, pairs]) => pairs.length > 0);
  return {
    labels,
    biases: Array.from(biasRow.weights, roundWeight),
    weights: Object.fromEntries(weights),
  };
}

function computeScores(inputs: Input[], labelCount: number): number[] {
  const scores = new Array<number>(labelCount).fill(0);
  for (const { row, value } of inputs) {
    for (let index = 0; index < labelCount; index++) {
      scores[index] = (scores[index] ?? 0) + (row.weights[index] ?? 0) * value;
    }
  }
  return scores;
}

function updateRow(
  { row: { weights, squaredGradientSums }, value }: Input,
  errors: number[],
  { learningRate, l2Penalty }: typeof DEFAULT_OPTIONS
): void {
  for (let index = 0; index < errors.length; index++) {
    const weight = weights[index] ?? 0;
    const gradient = (errors[index] ?? 0) * value + l2Penalty * weight;
    const squaredGradientSum = (squaredGradientSums[index] ?? 0) + gradient * gradient;
    squaredGradientSums[index] = squaredGradientSum;
    weights[index] = weight - (learningRate * gradient) / Math.sqrt(squaredGradientSum);
  }
}

function listFrequentFeatures(examples: TrainingExample[], minCount: number): string[] {
  const counts = new Map<string, number>();
  for (const { features } of examples) {
    for (const feature of features.keys()) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts.keys()].filter((feature) => (counts.get(feature) ?? 0) >= minCount).sort();
}

function toSparsePairs(row: Row, minWeight: number): number[] {
  return [...row.weights].flatMap((value, labelIndex) =>
    Math.abs(value) < minWeight ? [] : [labelIndex, roundWeight(value)]
  );
}

function roundWeight(weight: number): number {
  return Number(weight.toFixed(2));
}
