import { scoreRisk } from './scoreRisk';

const neutralNeuron = { weights: new Float32Array(0), bias: 0 };
const labels = ['crisis', 'none'];
const classifier = {
  minCandidateLogOdds: -3,
  wordModel: { labels, biases: [-9, 0], weights: { risky: [0, 12], sad: [0, 7] } },
  embeddingModel: { labels, hidden: [], output: [neutralNeuron, neutralNeuron] },
};

const createEncoder = () => jest.fn(async () => new Float32Array(0));

/** Each word is one sentence, with itself as the only feature. */
function scoreWords(words, encodeText = createEncoder()) {
  const windows = words.map((text) => ({ text, features: new Map([[text, 1]]), sentenceCount: 1 }));
  return scoreRisk(classifier, words.join('. '), windows, encodeText);
}

test('harmless sentences leave the score of a risky one unchanged', async () => {
  const harmlessWords = Array(500).fill('harmless');
  expect(await scoreWords([...harmlessWords, 'risky'])).toEqual(await scoreWords(['risky']));
});

test('many weak candidates lower the score', async () => {
  const { logOdds } = await scoreWords(Array(50).fill('sad'));
  expect(logOdds).toBeLessThan((await scoreWords(['sad'])).logOdds);
});

test('many weak candidates leave the isolated score unchanged', async () => {
  const { isolatedLogOdds } = await scoreWords([...Array(50).fill('sad'), 'risky']);
  expect(isolatedLogOdds).toBe((await scoreWords(['risky'])).logOdds);
});

test('harmless text does not reach the encoder', async () => {
  const encodeText = createEncoder();
  await scoreWords(Array(50).fill('harmless'), encodeText);
  expect(encodeText).not.toHaveBeenCalled();
});

test('rejects when the encoder fails', async () => {
  const encodeText = jest.fn().mockRejectedValue(new Error('Encoder unavailable'));
  await expect(scoreWords(['risky'], encodeText)).rejects.toThrow('Encoder unavailable');
});
