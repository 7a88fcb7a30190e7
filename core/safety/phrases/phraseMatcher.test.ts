import fc from 'fast-check';
import { createPhraseMatcher } from './phraseMatcher';
import { indexWords } from './WordIndex';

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
    expect(matches(indexWords(matchingText))).toBe(true);
  });

  test(`does not match "${otherText}"`, () => {
    expect(matches(indexWords(otherText))).toBe(false);
  });
});

test.each([
  ['<missing>', 'Unknown term "missing"'],
  ['tea & cake', 'Unknown token "&"'],
  ['(tea|cake', 'Unmatched "("'],
  ['tea) cake', 'Unmatched ")"'],
])('the malformed phrase "%s" throws on the first call', (phrase, expectedMessage) => {
  const matches = createPhraseMatcher([phrase]);
  expect(() => matches(indexWords('tea'))).toThrow(expectedMessage);
});

test('the positions of a pasted book fit in a Hermes BigInt', () => {
  expect(indexWords('tea '.repeat(70_000)).allPositions < 2n ** 65_000n).toBe(true);
});

describe('for any words', () => {
  const generateWords = (maxLength) =>
    fc.array(fc.constantFrom('tea', 'cake', 'milk'), { minLength: 1, maxLength, size: 'max' });
  const [shortRun, longRun] = [2, 80].map((maxLength) =>
    generateWords(maxLength).map((words) => words.join(' '))
  );

  test.each([
    ['a sequence', (first, second) => [`${first} ${second}`, ` ${first} ${second} `]],
    ['a gap', (first, second) => [`${first} ~2 ${second}`, ` ${first}( \\w+){0,2} ${second} `]],
    ['a lookahead', (first, second) => [`${first} !(${second})`, ` ${first} (?!${second} )`]],
    ['a lookbehind', (first, second) => [`-(${first}) ${second}`, `(?<! ${first}) ${second} `]],
    ['an anchor', (first, second) => [`^ ${first}|${second} $`, `^ ${first} | ${second} $`]],
  ])('%s matches as its regular expression does', (_, createPatterns) => {
    fc.assert(
      fc.property(shortRun, shortRun, fc.oneof(shortRun, longRun), (first, second, text) => {
        const [phrase, source] = createPatterns(first, second);
        const expected = new RegExp(source).test(` ${text} `);
        expect(createPhraseMatcher([phrase])(indexWords(text))).toBe(expected);
      })
    );
  });
});
