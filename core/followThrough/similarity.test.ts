import fc from 'fast-check';
import { areNearDuplicates } from './similarity';

test.each([
  [
    'I had a bad thought during prayer.',
    'Forgive me, Lord, I had those bad thoughts in prayer again',
  ],
  ['I didn’t tell José the truth', 'I DID NOT TELL JOSE THE TRUTH\r\n'],
  ['I lied to my wife about the money', 'About the money: I lied to my wife. I am so sorry.'],
  [
    'I may have taken communion unworthily on Sunday',
    'I think I took communion unworthily on Sunday',
  ],
  ['Forgive me, Lord', 'Lord forgive me'],
  ['Я солгал жене', 'я солгал жене.'],
])('%j and %j are near duplicates', (firstText, secondText) => {
  expect(areNearDuplicates(firstText, secondText)).toBe(true);
});

test.each([
  ['I lied to my wife', 'I lied to my manager'],
  ['I shouted at my son this morning', 'I shouted at my neighbour this morning'],
  [
    'Forgive me, Lord, I am so sorry that I gossiped',
    'Forgive me, Lord, I am so sorry that I stole',
  ],
  ['...', '?'],
])('%j and %j are distinct', (firstText, secondText) => {
  expect(areNearDuplicates(firstText, secondText)).toBe(false);
});

test('word order does not affect the result', () => {
  fc.assert(
    fc.property(fc.lorem({ maxCount: 12 }), (text) => {
      expect(areNearDuplicates(text, text.split(' ').reverse().join(' '))).toBe(true);
    })
  );
});

test('the comparison is symmetric', () => {
  fc.assert(
    fc.property(fc.lorem({ maxCount: 6 }), fc.lorem({ maxCount: 6 }), (text, suffix) => {
      const longerText = `${text} ${suffix}`;
      expect(areNearDuplicates(text, longerText)).toBe(areNearDuplicates(longerText, text));
    })
  );
});
