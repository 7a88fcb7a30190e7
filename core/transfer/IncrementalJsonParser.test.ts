import fc from 'fast-check';
import { IncrementalJsonParser } from './IncrementalJsonParser';

const delimiter = fc.constantFrom(...'"\\{}[],: a1');
const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.array(fc.string({ unit: delimiter })));
const jsonText = fc
  .tuple(fc.oneof(value, fc.dictionary(fc.string({ unit: delimiter }), fc.array(value))), fc.nat(2))
  .map(([root, indent]) => JSON.stringify(root, null, indent));
const chunkLength = fc.integer({ min: 1, max: 12 });

function parseInChunks(text, length) {
  const parser = new IncrementalJsonParser();
  for (let offset = 0; offset < text.length; offset += length) {
    parser.write(text.slice(offset, offset + length));
    // A decoder returns an empty chunk in the middle of a multi-byte character.
    parser.write('');
  }
  return parser.end();
}

function getOutcome(parse) {
  try {
    return JSON.stringify(parse());
  } catch (error) {
    return error.name;
  }
}

test('valid JSON gives the value of JSON.parse, wherever the chunks end', () => {
  fc.assert(
    fc.property(jsonText, chunkLength, (text, length) => {
      expect(parseInChunks(text, length)).toEqual(JSON.parse(text));
    })
  );
});

test('JSON with one character replaced has the same outcome as in JSON.parse', () => {
  fc.assert(
    fc.property(jsonText, fc.nat(), delimiter, chunkLength, (original, seed, character, length) => {
      const index = seed % original.length;
      const text = original.slice(0, index) + character + original.slice(index + 1);
      expect(getOutcome(() => parseInChunks(text, length))).toBe(
        getOutcome(() => JSON.parse(text))
      );
    }),
    { numRuns: 1000 }
  );
});
