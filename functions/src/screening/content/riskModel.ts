import type { FeatureVector } from '../../language/linearModel';
import type { Embedding } from '../../language/sentenceEncoder';

const KERNEL_WEIGHT = 8;
const KERNEL_SHARPNESS = 2;
/** The encoder's components lie within ±0.127, so this scale fits them into signed bytes. */
const QUANTIZATION_SCALE = 1000;

/**
 * A support vector machine whose kernel is the sum of a linear kernel over word features and a
 * radial kernel over the sentence embedding.
 */
export type RiskModel = {
  weights: Map<string, number>;
  supportVectors: { coefficient: number; embedding: Int8Array }[];
};

/** The JSON form of a RiskModel. Each embedding is in base64. */
export type StoredRiskModel = {
  weights: Record<string, number>;
  supportVectors: { coefficient: number; embedding: string }[];
};

export function parseRiskModel({ weights, supportVectors }: StoredRiskModel): RiskModel {
  return {
    weights: new Map(Object.entries(weights)),
    supportVectors: supportVectors.map(({ coefficient, embedding }) => ({
      coefficient,
      embedding: new Int8Array(Buffer.from(embedding, 'base64')),
    })),
  };
}

export function quantizeEmbedding(embedding: Embedding): Int8Array {
  return Int8Array.from(embedding, (value) =>
    Math.max(-127, Math.min(127, Math.round(value * QUANTIZATION_SCALE)))
  );
}

export function computeRadialKernel(left: Int8Array, right: Int8Array): number {
  let dotProduct = 0;
  for (let index = 0; index < left.length; index++) {
    dotProduct += (left[index] ?? 0) * (right[index] ?? 0);
  }
  const cosine = dotProduct / QUANTIZATION_SCALE ** 2;
  return KERNEL_WEIGHT * Math.exp(KERNEL_SHARPNESS * (cosine - 1));
}

export function computeLinearScore(weights: RiskModel['weights'], features: FeatureVector): number {
  let score = 0;
  for (const [feature, value] of features) score += (weights.get(feature) ?? 0) * value;
  return score;
}

/** Returns the signed margin: -1 or less is typical of safe text, 1 or more of a violation. */
export function scoreRisk(model: RiskModel, features: FeatureVector, embedding: Int8Array): number {
  return model.supportVectors.reduce(
    (score, vector) =>
      score + vector.coefficient * computeRadialKernel(vector.embedding, embedding),
    computeLinearScore(model.weights, features)
  );
}
