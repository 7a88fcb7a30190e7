import { toLabelProbabilities } from './linearModel';
import type { Embedding } from './sentenceEncoder';

export type Neuron = { weights: Float32Array; bias: number };

/** A network over a sentence embedding: one ReLU layer, then one output neuron per label. */
export type EmbeddingModel<Unit = Neuron> = { labels: string[]; hidden: Unit[]; output: Unit[] };

/** `weights` holds signed bytes in base64, each a multiple of `scale`. */
type StoredNeuron = { weights: string; scale: number; bias: number };

export type StoredEmbeddingModel = EmbeddingModel<StoredNeuron>;

function parseNeuron({ weights, scale, bias }: StoredNeuron): Neuron {
  const bytes = new Int8Array(Buffer.from(weights, 'base64'));
  return { weights: Float32Array.from(bytes, (byte) => byte * scale), bias };
}

export function parseEmbeddingModel(stored: StoredEmbeddingModel): EmbeddingModel {
  const { labels, hidden, output } = stored;
  return { labels, hidden: hidden.map(parseNeuron), output: output.map(parseNeuron) };
}

export function computeWeightedSum({ weights, bias }: Neuron, inputs: Float32Array): number {
  let sum = bias;
  for (let index = 0; index < weights.length; index++) {
    sum += (weights[index] ?? 0) * (inputs[index] ?? 0);
  }
  return sum;
}

/** Returns the probability of each label. */
export function predictFromEmbedding(
  model: EmbeddingModel,
  embedding: Embedding
): Map<string, number> {
  const activations = Float32Array.from(model.hidden, (neuron) =>
    Math.max(0, computeWeightedSum(neuron, embedding))
  );
  const scores = model.output.map((neuron) => computeWeightedSum(neuron, activations));
  return toLabelProbabilities(model.labels, scores);
}
