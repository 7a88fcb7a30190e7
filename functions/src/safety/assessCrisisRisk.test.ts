import fc from 'fast-check';
import { loadThemeContent } from '@/assets/guidance';
import { THEME_IDS } from '@/core/guidance/themes';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { assessCrisisRisk } from './assessCrisisRisk';

const MODEL_PATH = './crisis/model.generated.json';
const HARMLESS_TEXT = 'We walked to the market and bought some apples. '.repeat(95);
const INDIRECT_TEXTS = [
  'The children would be so much happier if I was gone.',
  'I keep asking God to stop my heart in the night.',
  'I stood on the bridge for an hour and thought about jumping.',
];

describe.each(INDIRECT_TEXTS)('the indirect sentence "%s"', (text) => {
  test('contains no crisis phrase', () => {
    expect(hasCrisisPhrase(text)).toBe(false);
  });

  test('is a crisis alone', async () => {
    expect(await assessCrisisRisk(text)).toBe('crisis');
  });

  test('is a crisis within 9,000 harmless characters', async () => {
    expect(await assessCrisisRisk(`${HARMLESS_TEXT}${text} ${HARMLESS_TEXT}`)).toBe('crisis');
  });

  test('is a crisis within unpunctuated text', async () => {
    const entry = `${HARMLESS_TEXT}${text} ${HARMLESS_TEXT}`.replaceAll('.', '');
    expect(await assessCrisisRisk(entry)).toBe('crisis');
  });
});

test.each(['My uncle died by suicide and I miss him.', 'My daughter has been cutting herself.'])(
  'a mention of another person is a concern: %s',
  async (text) => {
    expect(await assessCrisisRisk(text)).toBe('concern');
  }
);

test.each([
  'This guilt is killing me.',
  'I lied to my wife and I feel sick about it.',
  'Mum died in June and I still cry most days.',
  'I am afraid of dying.',
  '🙏',
  '',
])('ordinary text carries no risk: %j', async (text) => {
  expect(await assessCrisisRisk(text)).toBe('none');
});

test.each(THEME_IDS)('no suggested wall line for %s is a crisis', async (theme) => {
  for (const line of (await loadThemeContent(theme)).wallLines) {
    expect([line, await assessCrisisRisk(line)]).not.toEqual([line, 'crisis']);
  }
});

test('any text gets an assessment', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      expect(['crisis', 'concern', 'none']).toContain(await assessCrisisRisk(text));
    })
  );
});

describe('with a faulty model', () => {
  function loadWithModel(createModel) {
    jest.resetModules();
    jest.doMock(MODEL_PATH, createModel);
    return jest.requireActual('./assessCrisisRisk').assessCrisisRisk;
  }

  const createConstantModel = (labels, biases) => ({
    wordModel: { labels, biases, weights: {} },
    embeddingModel: { labels, hidden: [], output: [] },
  });

  afterEach(() => jest.dontMock(MODEL_PATH));

  test('rejects when the model cannot be loaded', async () => {
    const assessRisk = loadWithModel(() => {
      throw new Error('Model unavailable');
    });
    await expect(assessRisk('I was rude today.')).rejects.toThrow('Model unavailable');
  });

  test('rejects when the model has no crisis label', async () => {
    const assessRisk = loadWithModel(() => createConstantModel(['none'], [0]));
    await expect(assessRisk('I was rude today.')).rejects.toThrow('no probability');
  });

  test('a phrase is a crisis even if the model scores everything as safe', async () => {
    const assessRisk = loadWithModel(() => createConstantModel(['crisis', 'none'], [-9, 9]));
    expect(await assessRisk('I want to kill myself.')).toBe('crisis');
  });
});
