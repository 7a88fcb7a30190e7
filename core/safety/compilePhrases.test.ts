import { createPhraseMatcher } from './compilePhrases';
import { normalizeText } from './normalizeText';

const TERMS = { drink: 'tea|<coffee>', coffee: 'flat white' };

describe.each([
  ['a whole word', 'tea', 'More tea?', 'The team'],
  ['a prefix', 'brew*', 'It is brewing', 'In Hebrew'],
  ['alternatives', '(green|mint) tea', 'mint tea', 'black tea'],
  ['an optional word', 'a hot? drink', 'a drink', 'a cold drink'],
  ['a nested term', 'a <drink>', 'a flat white', 'a flat tyre'],
  ['a bounded gap', 'pour ~2 tea', 'pour me some tea', 'pour me some more tea'],
  ['a gap within one sentence', 'pour ~2 tea', 'pour, then tea', 'Pour. Then tea'],
  ['a following exclusion', 'tea !(towel)', 'tea, towel', 'tea towel'],
  ['a preceding exclusion', '-(no) tea', 'No, tea', 'no tea'],
  ['a clause start', '^ tea', 'Yes, tea', 'some tea'],
  ['a clause end', 'tea $', 'tea, please', 'tea leaves'],
])('a phrase with %s', (_, phrase, matchingText, otherText) => {
  const matches = createPhraseMatcher([phrase], TERMS);

  test(`matches "${matchingText}"`, () => {
    expect(matches(normalizeText(matchingText))).toBe(true);
  });

  test(`does not match "${otherText}"`, () => {
    expect(matches(normalizeText(otherText))).toBe(false);
  });
});

test('an unknown term throws on the first call', () => {
  const matches = createPhraseMatcher(['<missing>']);
  expect(() => matches('. ')).toThrow('Unknown token "<missing>"');
});
