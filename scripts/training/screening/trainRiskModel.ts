import type { FeatureVector } from '@/functions/src/language/linearModel';
import {
  computeLinearScore,
  computeRadialKernel,
  type RiskModel,
  type StoredRiskModel,
} from '@/functions/src/screening/content/riskModel';
import { createRandom, shuffleItems } from '../../support/random';

const SEED = 3;
const EPOCH_COUNT = 25;
/** The SVM's C: the largest dual coefficient that an example of weight 1 can reach. */
const ERROR_COST = 0.15;
const MIN_STORED_WEIGHT = 0.02;

export type RiskExample = {
  features: FeatureVector;
  embedding: Int8Array;
  isViolation: boolean;
  weight: number;
  /** The example has a loss until its score is this far from zero on the correct side. */
  targetMargin: number;
};

function serializeRiskModel({ weights, supportVectors }: RiskModel): StoredRiskModel {
  return {
    weights: Object.fromEntries(
      [...weights]
        .filter(([, weight]) => Math.abs(weight) >= MIN_STORED_WEIGHT)
        .map(([feature, weight]) => [feature, Number(weight.toFixed(3))])
    ),
    supportVectors: supportVectors.map(({ coefficient, embedding }) => ({
      coefficient: Number(coefficient.toFixed(5)),
      embedding: Buffer.from(embedding).toString('base64'),
    })),
  };
}

/** Minimizes the hinge loss by dual coordinate descent. The same input gives the same model. */
export function trainRiskModel(examples: RiskExample[]): StoredRiskModel {
  const weights: RiskModel['weights'] = new Map();
  const samples = examples.map((example) => ({ ...example, coefficient: 0, radialScore: 0 }));
  const kernelRows = new Map<RiskExample, Float32Array>();

  function getKernelRow(sample: RiskExample): Float32Array {
    const row =
      kernelRows.get(sample) ??
      Float32Array.from(samples, (other) => computeRadialKernel(sample.embedding, other.embedding));
    kernelRows.set(sample, row);
    return row;
  }

  const random = createRandom(SEED);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const sample of shuffleItems(samples, random)) {
      const { features, embedding } = sample;
      const sign = sample.isViolation ? 1 : -1;
      const margin = sign * (sample.radialScore + computeLinearScore(weights, features));
      const selfKernel =
        computeRadialKernel(embedding, embedding) + computeLinearScore(features, features);
      const optimum = Math.abs(sample.coefficient) + (sample.targetMargin - margin) / selfKernel;
      const coefficient = sign * Math.max(0, Math.min(ERROR_COST * sample.weight, optimum));
      const step = coefficient - sample.coefficient;
      if (step === 0) continue;

      sample.coefficient = coefficient;
      for (const [feature, value] of features) {
        weights.set(feature, (weights.get(feature) ?? 0) + step * value);
      }
      const kernelRow = getKernelRow(sample);
      samples.forEach((other, index) => (other.radialScore += step * (kernelRow[index] ?? 0)));
    }
  }
  const supportVectors = samples.filter(({ coefficient }) => coefficient !== 0);
  return serializeRiskModel({ weights, supportVectors });
}
