import {
  parseEmbeddingModel,
  predictFromEmbedding,
  type EmbeddingModel,
  type StoredEmbeddingModel,
} from './embeddingModel';
import {
  predictProbabilities,
  toLabelProbabilities,
  type FeatureVector,
  type LinearModel,
} from './linearModel';
import type { RequestEncoder } from './requestEncoder';

/**
 * Two models with the same labels. The word model knows who did what to whom, and the embedding
 * model recognizes a situation that is told in unfamiliar words.
 */
export type TextClassifier = { wordModel: LinearModel; embeddingModel: EmbeddingModel };

export type StoredTextClassifier = { wordModel: LinearModel; embeddingModel: StoredEmbeddingModel };

/** A text, with its features for the word model. */
export type Passage = { text: string; features: FeatureVector };

/** The encoder's running time grows with its input, so it reads no more of a passage than this. */
export const MAX_EMBEDDED_LENGTH = 280;

// Weights of the two log-probabilities. They sum to more than 1 because the models' errors differ.
const WORD_WEIGHT = 0.75;
const EMBEDDING_WEIGHT = 0.5;

export function parseTextClassifier(stored: StoredTextClassifier): TextClassifier {
  return { ...stored, embeddingModel: parseEmbeddingModel(stored.embeddingModel) };
}

/** Returns the probability of each label according to both models. */
export async function classifyPassage(
  { wordModel, embeddingModel }: TextClassifier,
  { text, features }: Passage,
  encodeText: RequestEncoder
): Promise<Map<string, number>> {
  const embedding = await encodeText(text.slice(0, MAX_EMBEDDED_LENGTH));
  const byEmbedding = predictFromEmbedding(embeddingModel, embedding);
  const byWords = predictProbabilities(wordModel, features);
  const scores = wordModel.labels.map(
    (label) =>
      WORD_WEIGHT * Math.log(byWords.get(label) ?? 0) +
      EMBEDDING_WEIGHT * Math.log(byEmbedding.get(label) ?? 0)
  );
  return toLabelProbabilities(wordModel.labels, scores);
}
