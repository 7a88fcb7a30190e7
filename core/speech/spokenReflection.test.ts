import { toSpokenReference } from './spokenReflection';

test.each([
  ['Proverbs 28:13', 'Proverbs, chapter 28, verse 13'],
  ['1 John 1:8-9', 'First John, chapter 1, verses 8 to 9'],
  ['Psalm 32:3–5', 'Psalm 32, verses 3 to 5'],
  ['Song of Solomon 2', 'Song of Solomon, chapter 2'],
])('%s is spoken as "%s"', (reference, expected) => {
  expect(toSpokenReference(reference)).toBe(expected);
});
