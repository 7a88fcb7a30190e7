import { loadPassageText } from '@/assets/bible';
import { loadThemeContent } from '@/assets/guidance';
import { GUIDANCE_DISCLAIMER } from '@/core/guidance/disclaimer';
import { circumstanceSchema } from '@/core/guidance/themeContent';
import { THEME_IDS } from '@/core/guidance/themes';
import { MAX_REFLECTION_LENGTH, MAX_REFLECTION_WORDS } from '@/core/limits';
import { countCharacters, countWords } from '@/core/text/count';
import { balanceQuotes } from './balanceQuotes';
import { composeReflection, formatReflection } from './composeReflection';
import { PERSON_SLOT } from './selectParts';

const NO_PARTICULARS = { person: null, circumstances: [] };

const LONGEST_PERSON = 'your business partner';
const ABSOLVING_WORDS =
  /\b(you are|you have been|you’re|your sins? (is|are|has been|have been)) (\w+ )?(forgiven|absolved|pardoned)|\b(I|we) (absolve|forgive|pardon) you|\b(God|he|Jesus|Christ) (has forgiven|forgives) you/i;

async function listCombinations(theme) {
  const content = await loadThemeContent(theme);
  const fillSlot = ({ text }) => text.replaceAll(PERSON_SLOT, LONGEST_PERSON);
  const passages = await Promise.all(
    content.passages.map(async (entry) => ({
      ...entry,
      passage: balanceQuotes(await loadPassageText(entry.reference)),
    }))
  );
  return content.openings
    .map(fillSlot)
    .flatMap((opening) =>
      passages.flatMap((passage) =>
        content.steps
          .map(fillSlot)
          .flatMap((step) =>
            content.prayers.map((prayer) => ({ opening, ...passage, step, prayer }))
          )
      )
    );
}

function composeVariants(plan, count) {
  return Promise.all(
    Array.from({ length: count }, (_, variant) => composeReflection({ ...plan, variant }))
  );
}

const exceedsLimits = (text) =>
  countWords(text) > MAX_REFLECTION_WORDS || countCharacters(text) > MAX_REFLECTION_LENGTH;

describe.each(THEME_IDS)('every combination for %s', (theme) => {
  const allParticulars = { person: LONGEST_PERSON, circumstances: circumstanceSchema.options };
  let combinations;
  let texts;

  beforeAll(async () => {
    combinations = await listCombinations(theme);
    texts = combinations.map(formatReflection);
  });

  test('is within both limits', () => {
    expect(texts.filter(exceedsLimits)).toEqual([]);
  });

  test('is within both limits with any second theme', async () => {
    const reflections = await Promise.all(
      THEME_IDS.map((secondTheme, variant) =>
        composeReflection({ theme, secondTheme, variant, particulars: allParticulars })
      )
    );
    expect(reflections.map(({ text }) => text).filter(exceedsLimits)).toEqual([]);
  });

  test('ends with the disclaimer', () => {
    expect(texts.filter((text) => !text.endsWith(GUIDANCE_DISCLAIMER))).toEqual([]);
  });

  test('has no absolving words', () => {
    expect(texts.filter((text) => ABSOLVING_WORDS.test(text))).toEqual([]);
  });

  test('has no empty part', () => {
    expect(combinations.flatMap(Object.values).filter((part) => part.trim() === '')).toEqual([]);
  });

  test('has no unfilled slot', async () => {
    const reflections = await composeVariants({ theme, particulars: NO_PARTICULARS }, 30);
    const allTexts = [...texts, ...reflections.map(({ text }) => text)];
    expect(allTexts.filter((text) => /[{}]/.test(text))).toEqual([]);
  });

  test('has balanced quotation marks', () => {
    expect(texts.filter((text) => balanceQuotes(text) !== text)).toEqual([]);
  });

  test('quotes Scripture exactly', async () => {
    const { passages } = await loadThemeContent(theme);
    const reflections = await composeVariants(
      { theme, particulars: NO_PARTICULARS },
      passages.length
    );
    for (const { text, parts } of reflections) {
      const scripture = await loadPassageText(parts.reference);
      expect(text).toContain(scripture);
      expect(parts.passage.replace(scripture, '')).toMatch(/^[“”‘’]*$/);
    }
  });

  test('differs for 12 consecutive variants', async () => {
    const reflections = await composeVariants({ theme, particulars: allParticulars }, 12);
    expect(new Set(reflections.map(({ text }) => text)).size).toBe(12);
  });
});
