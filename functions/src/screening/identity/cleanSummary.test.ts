import fc from 'fast-check';
import { MAX_SUMMARY_LENGTH, MIN_SUMMARY_LENGTH } from '@/core/limits';
import { countCharacters } from '@/core/text/count';
import { cleanSummary, FALLBACK_SUMMARY } from './cleanSummary';
import { findIdentifiers } from './findIdentifiers';

const cleanText = async (text) => cleanSummary(text, await findIdentifiers(text));

const FRAGMENTS =
  'Pray for|my friend|and|at|is ill|Al|sarah|Dr. Okafor|Grace|like Peter|555|0134|555-201-7788|jo@example.com|dot com|@sparrow|14 Alder Road|12|Street|.|,|🙏|\uE000';

const identifyingSummary = fc
  .array(fc.constantFrom(...FRAGMENTS.split('|')), { maxLength: 60, size: 'max' })
  .map((fragments) => ['My son Tom is ill.', ...fragments].join(' '))
  .map((text) => [...text].slice(0, MAX_SUMMARY_LENGTH).join(''));

describe('cleanSummary', () => {
  test.each([
    ['Pray for my friend Sarah.', 'Pray for my friend.'],
    ['Sarah is having surgery.', 'Someone is having surgery.'],
    ['Pray for Sarah’s recovery.', 'Pray for someone’s recovery.'],
    ['My wife, Anita, is ill.', 'My wife is ill.'],
    ['Anita, my wife, is ill.', 'My wife is ill.'],
    ['My husband (Steve) has left.', 'My husband has left.'],
    ['Pray for my sons Liam and Owen.', 'Pray for my sons.'],
    ['Pray for my uncle Bob.', 'Pray for my uncle.'],
    ['Tom and Lucy are separating.', 'Some people are separating.'],
    ['Guide Dr. Patel in surgery.', 'Guide a doctor in surgery.'],
    ['I miss Olivia every day.', 'I miss someone every day.'],
    ['My name is Tom Reed and I need prayer.', 'I need prayer.'],
    ['Pray that I find work. - Siobhán', 'Pray that I find work.'],
    ['Pray that I find work 07700 900123', 'Pray that I find work'],
    ['I am so lonely, text me on 555-201-7788 if you can.', 'I am so lonely.'],
    ['Pray for the family at 14 Alder Road, Leeds.', 'Pray for the family.'],
    ['I live at 9 Elm Street and I am being evicted.', 'I am being evicted.'],
    ['Call 555-201-7788', FALLBACK_SUMMARY],
  ])('rewrites "%s"', async (summary, expected) => {
    expect(await cleanText(summary)).toBe(expected);
  });

  test('drops the last sentences when replacements exceed the length limit', async () => {
    const cleaned = await cleanText('Tom is ill. '.repeat(23).trim());
    expect(cleaned).toBe('Someone is ill. '.repeat(17).trim());
  });

  test('returns a text without identifiers', async () => {
    await fc.assert(
      fc.asyncProperty(identifyingSummary, async (summary) => {
        expect(await findIdentifiers(await cleanText(summary))).toEqual([]);
      })
    );
  });

  test('returns a text of valid length', async () => {
    await fc.assert(
      fc.asyncProperty(identifyingSummary, async (summary) => {
        const length = countCharacters(await cleanText(summary));
        expect(length).toBeGreaterThanOrEqual(MIN_SUMMARY_LENGTH);
        expect(length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
      })
    );
  });
});
