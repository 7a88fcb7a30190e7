import fc from 'fast-check';
import { listSentenceWindows, splitSentences } from './sentences';

describe('splitSentences', () => {
  test('splits at punctuation and line ends', () => {
    expect(splitSentences('One. “Two?” Three\r\nFour')).toEqual([
      'One.',
      '“Two?”',
      'Three',
      'Four',
    ]);
  });

  test('does not split after a title or inside a number', () => {
    expect(splitSentences('Dr. Lee charged 4.50 today.')).toHaveLength(1);
  });

  test('loses nothing but white space', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      })
    );
  });
});

describe('listSentenceWindows', () => {
  test('returns each sentence and each adjacent pair', () => {
    expect(listSentenceWindows('A. B. C.')).toEqual(['A.', 'B.', 'C.', 'A. B.', 'B. C.']);
  });

  test('keeps any 12 consecutive words of unpunctuated text in one window', () => {
    fc.assert(
      fc.property(fc.nat(150), fc.nat(150), (prefixLength, suffixLength) => {
        const length = prefixLength + 12 + suffixLength;
        const words = Array.from({ length }, (_, index) => `<${index}>`);
        const passage = words.slice(prefixLength, prefixLength + 12).join(' ');
        expect(listSentenceWindows(words.join(' '))).toContainEqual(
          expect.stringContaining(passage)
        );
      })
    );
  });
});
