import fc from 'fast-check';

import { formatReference } from '@/core/bible/reference';

import { MAX_QUERY_LENGTH, MAX_QUERY_WORDS } from '../queryLimits';
import { loadSearchIndex } from './loadSearchIndex';
import { searchBible } from './searchBible';

const getHighlightedText = ({ text, highlights }) =>
  highlights.map(({ start, end }) => text.slice(start, end));

async function findReferences(query) {
  const { matches } = await searchBible(query, { limit: Infinity });
  return matches.map(({ reference }) => formatReference(reference));
}

test.each([
  ['Jesus wept', 'John 11:35'],
  ['love is patient', '1 Corinthians 13:4'],
  ['the Lord is my shepherd', 'Psalm 23:1'],
  ['be still and kn', 'Psalm 46:10'],
  ['be anxious for nothing', 'Philippians 4:6'],
  ['all things through Christ who gives me strength', 'Philippians 4:13'],
])('ranks first for "%s": %s', async (query, expected) => {
  expect((await findReferences(query))[0]).toBe(expected);
});

test('ranks every phrase match above scattered words', async () => {
  const { matches } = await searchBible('pure heart', { limit: Infinity });
  const phraseFlags = matches.map(({ text }) => Number(/pure heart/i.test(text)));
  expect(phraseFlags.join('')).toMatch(/^1+0+$/);
});

test('flags a near miss', async () => {
  const { matches } = await searchBible('be anxious for nothing');
  expect(matches[0].hasAllWords).toBe(false);
});

test.each([
  ['forgive', 'Psalm 32:5'],
  ['mercy', 'Lamentations 3:22'],
  ['hyss', 'Psalm 51:7'],
  ['Lord', 'Psalm 23:1'],
])('finds another form of "%s" in %s', async (query, expected) => {
  expect(await findReferences(query)).toContain(expected);
});

test('does not treat a whole word as a prefix', async () => {
  const { matches } = await searchBible('sin', { limit: Infinity });
  expect(matches.flatMap(getHighlightedText)).not.toContain('Sinai');
});

test.each([
  ['HYSSOP', 'hyssop'],
  ['Jésus we\u0301pt', 'Jesus wept'],
  ['God’s love', 'gods love'],
  ["the Lord's table", 'the lords table'],
  ['don’t be afraid', 'do not be afraid'],
  ['dont be afraid', 'do not be afraid'],
  ['“love your neighbour”', 'love your neighbor'],
  ['baptised', 'baptized'],
  ['counsellor', 'counselor'],
])('treats "%s" as "%s"', async (query, equivalentQuery) => {
  const expected = await searchBible(equivalentQuery);
  expect(expected.totalCount).toBeGreaterThan(0);
  expect(await searchBible(query)).toEqual(expected);
});

test.each(['', ' ', '%', '_', '"', '.*', 'xyzzy', 'constructor'])(
  'finds nothing for %j',
  async (query) => {
    expect(await searchBible(query)).toMatchObject({
      matches: [],
      totalCount: 0,
      nextOffset: null,
    });
  }
);

test.each([
  ['characters', 'a'.repeat(MAX_QUERY_LENGTH + 1)],
  ['words', 'a '.repeat(MAX_QUERY_WORDS + 1)],
])('refuses a query with too many %s', async (_, query) => {
  expect(await searchBible(query)).toEqual({ status: 'tooLong' });
});

test('highlights a phrase as one range, without isolated function words', async () => {
  const { matches } = await searchBible('fruit of the Spirit is love');
  expect(getHighlightedText(matches[0])).toEqual(['the fruit of the Spirit is love']);
});

test('returns every match once across pages', async () => {
  const references = [];
  let offset = 0;
  while (offset !== null) {
    const page = await searchBible('mercy', { offset });
    references.push(...page.matches.map(({ reference }) => formatReference(reference)));
    offset = page.nextOffset;
  }
  expect(references).toEqual(await findReferences('mercy'));
});

test('finds any verse by its opening words', async () => {
  const { verses } = await loadSearchIndex();
  await fc.assert(
    fc.asyncProperty(fc.nat(verses.length - 1), async (verseIndex) => {
      const openingWords = verses[verseIndex].text.split(' ').slice(0, 12).join(' ');
      expect(await findReferences(openingWords)).toContain(formatReference(verses[verseIndex]));
    })
  );
});
