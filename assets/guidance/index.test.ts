import { THEME_IDS } from '@/core/guidance/themes';
import { MAX_SUMMARY_LENGTH, MIN_SUMMARY_LENGTH } from '@/core/limits';
import { countCharacters } from '@/core/text/count';
import { splitSentences } from '@/functions/src/language/sentences';
import { loadThemeContent } from '.';

const isGeneral = ({ text, when }) => when === undefined && !text.includes('{person}');

function listReflectionTexts({ openings, passages, steps, prayers, secondThemeLine = '' }) {
  return [
    ...[...openings, ...steps].map(({ text }) => text),
    ...passages.map(({ comment }) => comment),
    ...prayers,
    secondThemeLine,
  ];
}

describe.each(THEME_IDS)('%s', (theme) => {
  test('has three openings and three steps that need no particulars', async () => {
    const { openings, steps } = await loadThemeContent(theme);
    expect(openings.filter(isGeneral).length).toBeGreaterThanOrEqual(3);
    expect(steps.filter(isGeneral).length).toBeGreaterThanOrEqual(3);
  });

  test('starts no sentence with {person}, which is filled in lower case', async () => {
    const sentences = listReflectionTexts(await loadThemeContent(theme)).flatMap(splitSentences);
    expect(sentences.filter((sentence) => sentence.startsWith('{person}'))).toEqual([]);
  });

  test('has wall lines of a length that the wall accepts', async () => {
    const lengths = (await loadThemeContent(theme)).wallLines.map(countCharacters);
    expect(Math.min(...lengths)).toBeGreaterThanOrEqual(MIN_SUMMARY_LENGTH);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
  });
});

test('no sentence is repeated across themes', async () => {
  const contents = await Promise.all(THEME_IDS.map(loadThemeContent));
  const sentences = contents.flatMap((content) => [
    ...new Set(listReflectionTexts(content).flatMap(splitSentences)),
  ]);
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

describe.each(['abuse', 'assault'])('the %s reflection', (theme) => {
  test('always says that it is not the writer’s fault', async () => {
    const { openings } = await loadThemeContent(theme);
    expect(openings.filter(({ text }) => !text.includes('not your fault'))).toEqual([]);
  });

  test('always points to a helpline', async () => {
    const { steps } = await loadThemeContent(theme);
    expect(steps.filter(({ text }) => !text.includes('helpline'))).toEqual([]);
  });

  test('never speaks of repenting, submitting, forgiving, confronting or staying', async () => {
    const text = listReflectionTexts(await loadThemeContent(theme)).join(' ');
    expect(text).not.toMatch(/\b(repent|submi|forgiv|confront|stay|reconcil|apologi)/i);
  });
});

test('every step for violence asks for action today', async () => {
  const { steps } = await loadThemeContent('violence');
  expect(steps.filter(({ text }) => !/\btoday\b/i.test(text))).toEqual([]);
});

test('no step for food troubles suggests eating less', async () => {
  const { steps } = await loadThemeContent('food_and_body');
  expect(steps.filter(({ text }) => /\b(fast|fasting|diet|calories?)\b/i.test(text))).toEqual([]);
});
