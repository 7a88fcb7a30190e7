import fc from 'fast-check';
import { normalizeTags } from './tags';

test.each([
  ['Work', ' work '],
  ['Café', 'CAFE\u0301'],
  ['Mum’s house', "mum's \u00A0house"],
])('"%s" and "%s" are one tag', (first, second) => {
  expect(normalizeTags([first, second])).toEqual([first]);
});

test('blank tags are removed', () => {
  expect(normalizeTags(['', ' \n', '\u200B'])).toEqual([]);
});

test('normalizeTags is idempotent', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (tags) => {
      expect(normalizeTags(normalizeTags(tags))).toEqual(normalizeTags(tags));
    })
  );
});

test('case and padding never create another tag', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), (tags) => {
      const variants = tags.map((tag) => ` ${tag.toUpperCase()}\t`);
      expect(normalizeTags([...tags, ...variants])).toEqual(normalizeTags(tags));
    })
  );
});
