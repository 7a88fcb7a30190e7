import { parseEmbeddingModel, predictFromEmbedding } from '@/functions/src/language/embeddingModel';
import { EMBEDDING_SIZE } from '@/functions/src/language/sentenceEncoder';
import { trainEmbeddingModel } from './trainEmbeddingModel';

const OPTIONS = { hiddenSize: 32, epochCount: 200 };

/** The label is the exclusive or of the signs of the embedding's even and odd components. */
const examples = [
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
].map((signs) => ({
  embedding: Float32Array.from(
    { length: EMBEDDING_SIZE },
    (_, index) => signs[index % 2] / Math.sqrt(EMBEDDING_SIZE)
  ),
  label: signs[0] === signs[1] ? 'equal' : 'different',
  weight: 1,
}));

test('the stored model separates embeddings that no linear model can', () => {
  const model = parseEmbeddingModel(trainEmbeddingModel(examples, OPTIONS));
  for (const { embedding, label } of examples) {
    expect(predictFromEmbedding(model, embedding).get(label)).toBeGreaterThan(0.8);
  }
});

test('training is deterministic', () => {
  expect(trainEmbeddingModel(examples, OPTIONS)).toEqual(trainEmbeddingModel(examples, OPTIONS));
});
