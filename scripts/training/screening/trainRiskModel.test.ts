import {
  parseRiskModel,
  quantizeEmbedding,
  scoreRisk,
} from '@/functions/src/screening/content/riskModel';
import { trainRiskModel } from './trainRiskModel';

/** A unit vector whose two halves have the given signs. */
const createEmbedding = (firstSign, secondSign) =>
  quantizeEmbedding([...Array(50).fill(firstSign * 0.1), ...Array(50).fill(secondSign * 0.1)]);

function predictViolations(examples) {
  const model = parseRiskModel(trainRiskModel(examples));
  return examples.map(({ features, embedding }) => scoreRisk(model, features, embedding) > 0);
}

describe('trainRiskModel', () => {
  test('separates embeddings that no linear model can', () => {
    const examples = [
      [1, 1],
      [1, -1],
      [-1, 1],
      [-1, -1],
    ].map(([firstSign, secondSign]) => ({
      features: new Map(),
      embedding: createEmbedding(firstSign, secondSign),
      isViolation: firstSign !== secondSign,
      weight: 1,
      targetMargin: 1,
    }));
    expect(predictViolations(examples)).toEqual([false, true, true, false]);
  });

  test('separates equal embeddings by their word features', () => {
    const examples = ['bless', 'curse'].map((word) => ({
      features: new Map([[word, 1]]),
      embedding: createEmbedding(1, 1),
      isViolation: word === 'curse',
      weight: 1,
      targetMargin: 1,
    }));
    expect(predictViolations(examples)).toEqual([false, true]);
  });
});
