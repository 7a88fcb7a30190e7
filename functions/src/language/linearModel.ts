/** Feature name to value. Each classifier supplies its own extractor. */
export type FeatureVector = Map<string, number>;

/** Multinomial logistic regression, as written by scripts/training. */
export type LinearModel = {
  labels: string[];
  biases: number[];
  /** Per feature, its non-zero weights as a flat list: [labelIndex, weight, labelIndex, weight]. */
  weights: Record<string, number[]>;
};

export function applySoftmax(scores: number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** `scores` holds one unnormalized log-probability per label. */
export function toLabelProbabilities(labels: string[], scores: number[]): Map<string, number> {
  const probabilities = applySoftmax(scores);
  return new Map(labels.map((label, index) => [label, probabilities[index] ?? 0]));
}

/** Returns the probability of each label. */
export function predictProbabilities(
  model: LinearModel,
  features: FeatureVector
): Map<string, number> {
  const scores = [...model.biases];
  for (const [feature, value] of features) {
    // A feature name comes from user text, so it can equal a prototype key such as "constructor".
    const pairs = Object.hasOwn(model.weights, feature) ? (model.weights[feature] ?? []) : [];
    for (let index = 0; index < pairs.length; index += 2) {
      const labelIndex = pairs[index] ?? 0;
      scores[labelIndex] = (scores[labelIndex] ?? 0) + (pairs[index + 1] ?? 0) * value;
    }
  }
  return toLabelProbabilities(model.labels, scores);
}
