import { predictProbabilities } from '@/functions/src/language/linearModel';
import { trainLinearModel } from './trainLinearModel';

const toFeatures = (text) => new Map(text.split(' ').map((word) => [word, 1]));

const examples = [
  ['red apple', 'fruit'],
  ['green apple', 'fruit'],
  ['red truck', 'vehicle'],
  ['green truck', 'vehicle'],
].map(([text, label]) => ({ features: toFeatures(text), label }));

test('the model learns the feature that separates the labels', () => {
  const probabilities = predictProbabilities(trainLinearModel(examples), toFeatures('blue truck'));
  expect(probabilities.get('vehicle')).toBeGreaterThan(0.8);
});

test('training is deterministic', () => {
  expect(trainLinearModel(examples)).toEqual(trainLinearModel(examples));
});

test('a feature named like a prototype key is treated as unknown', () => {
  const model = trainLinearModel(examples);
  expect(predictProbabilities(model, toFeatures('constructor'))).toEqual(
    predictProbabilities(model, new Map())
  );
});
