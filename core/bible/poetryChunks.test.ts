import fc from 'fast-check';
import { splitPoetryLine } from './poetryChunks';

const LINE = 'Blessed are those whose ways are blameless,';

test('a line that fits is one chunk', () => {
  expect(splitPoetryLine(LINE, 500, 18)).toEqual([LINE]);
});

test('each word that could wrap is a chunk of its own', () => {
  expect(splitPoetryLine(LINE, 300, 18)).toEqual([
    'Blessed are those whose ways',
    'are',
    'blameless,',
  ]);
});

test('with no room for the first word, every word is a chunk', () => {
  expect(splitPoetryLine(LINE, 100, 60)).toEqual(LINE.split(' '));
});

test('the chunks always join to the original line', () => {
  fc.assert(
    fc.property(
      fc.lorem({ maxCount: 20 }),
      fc.integer({ min: -50, max: 600 }),
      (text, lineWidth) => {
        expect(splitPoetryLine(text, lineWidth, 18).join(' ')).toBe(text);
      }
    )
  );
});
