import {
  computeWeightedSum,
  type EmbeddingModel,
  type Neuron,
  type StoredEmbeddingModel,
} from '@/functions/src/language/embeddingModel';
import { applySoftmax } from '@/functions/src/language/linearModel';
import { EMBEDDING_SIZE, type Embedding } from '@/functions/src/language/sentenceEncoder';
import { createRandom, shuffleItems } from '../support/random';

export type EmbeddingExample = { embedding: Embedding; label: string; weight: number };

const DEFAULT_OPTIONS = {
  hiddenSize: 128,
  epochCount: 10,
  /** Decays linearly to zero. */
  learningRate: 0.01,
  inputDropoutRate: 0.15,
  hiddenDropoutRate: 0.5,
  seed: 17,
};

type Options = typeof DEFAULT_OPTIONS;

/** The components of a unit vector are too small for the hidden layer to learn from quickly. */
const INPUT_SCALE = 8;
const MAX_SIGNED_BYTE = 127;

/** Fits the network by stochastic gradient descent. The same input gives the same model. */
export function trainEmbeddingModel(
  examples: EmbeddingExample[],
  overrides: Partial<Options> = {}
): StoredEmbeddingModel {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = createRandom(options.seed);
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const hidden = Array.from({ length: options.hiddenSize }, () =>
    createNeuron(EMBEDDING_SIZE, random)
  );
  const output = labels.map(() => createNeuron(options.hiddenSize, random));

  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    for (const [index, example] of shuffleItems(examples, random).entries()) {
      const progress = (epoch + index / examples.length) / options.epochCount;
      const stepSize = options.learningRate * (1 - progress) * example.weight;
      updateModel({ labels, hidden, output }, example, stepSize, options, random);
    }
  }
  return {
    labels,
    hidden: hidden.map((neuron) => serializeNeuron(neuron, INPUT_SCALE)),
    output: output.map((neuron) => serializeNeuron(neuron, 1)),
  };
}

function createNeuron(inputCount: number, random: () => number): Neuron {
  const limit = Math.sqrt(3 / inputCount);
  const weights = Float32Array.from({ length: inputCount }, () => (2 * random() - 1) * limit);
  return { weights, bias: 0 };
}

/** Takes one backpropagation step on the cross-entropy loss of `example`, with dropout. */
function updateModel(
  { labels, hidden, output }: EmbeddingModel,
  example: EmbeddingExample,
  stepSize: number,
  { inputDropoutRate, hiddenDropoutRate }: Options,
  random: () => number
): void {
  const inputs = example.embedding.map((value) =>
    random() < inputDropoutRate ? 0 : (value * INPUT_SCALE) / (1 - inputDropoutRate)
  );
  const activations = new Float32Array(hidden.length);
  hidden.forEach((neuron, index) => {
    if (random() < hiddenDropoutRate) return;
    activations[index] = Math.max(0, computeWeightedSum(neuron, inputs)) / (1 - hiddenDropoutRate);
  });
  const scores = output.map((neuron) => computeWeightedSum(neuron, activations));
  const probabilities = applySoftmax(scores);

  const hiddenErrors = new Float32Array(hidden.length);
  output.forEach((neuron, index) => {
    const error = (probabilities[index] ?? 0) - Number(labels[index] === example.label);
    addScaledVector(hiddenErrors, neuron.weights, error / (1 - hiddenDropoutRate));
    updateNeuron(neuron, activations, -stepSize * error);
  });
  hidden.forEach((neuron, index) => {
    if (activations[index]) updateNeuron(neuron, inputs, -stepSize * (hiddenErrors[index] ?? 0));
  });
}

function updateNeuron(neuron: Neuron, inputs: Float32Array, step: number): void {
  addScaledVector(neuron.weights, inputs, step);
  neuron.bias += step;
}

function addScaledVector(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + (source[index] ?? 0) * scale;
  }
}

/** Quantizes the weights to signed bytes, and folds `inputScale` into their scale. */
function serializeNeuron({ weights, bias }: Neuron, inputScale: number) {
  const scale = Math.max(...weights.map(Math.abs)) / MAX_SIGNED_BYTE;
  const bytes = Int8Array.from(weights, (weight) => Math.round(weight / scale));
  return {
    weights: Buffer.from(bytes.buffer).toString('base64'),
    scale: Number((scale * inputScale).toPrecision(4)),
    bias: Number(bias.toFixed(3)),
  };
}
