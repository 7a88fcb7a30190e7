import fc from 'fast-check';
import { countCharacters, countWords, formatCount } from './count';
import { foldText } from './foldText';

test('countCharacters equals the number of code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCharacters(text)).toBe([...text].length);
    })
  );
});

test('countWords ignores repeated whitespace', () => {
  expect(countWords('  one\n\ntwo   three ')).toBe(3);
});

test('formatCount matches the en-US number format', () => {
  fc.assert(
    fc.property(fc.nat(), (count) => {
      expect(formatCount(count)).toBe(count.toLocaleString('en-US'));
    })
  );
});

test.each([
  ['I DON’T', "i don't"],
  ['Jose\u0301 and JOSÉ', 'jose and jose'],
  ['“a” – b\r\nc', '"a" - b\nc'],
  ['my\u200Bself\u00A0too', 'myself too'],
])('foldText(%j) is %j', (input, expected) => {
  expect(foldText(input)).toBe(expected);
});

test('foldText gives the same result for composed and decomposed input', () => {
  const accentedText = fc.string({ unit: fc.constantFrom(...'aéÈñÖüçÅ ’') });
  fc.assert(
    fc.property(accentedText, (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text));
    })
  );
});
