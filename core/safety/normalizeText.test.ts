import fc from 'fast-check';
import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  test.each([
    ['expands contractions', 'I’m sure they’d go', '. i am sure they would go . '],
    ['expands contractions without apostrophes', 'i dont wanna', '. i do not want to . '],
    ['removes fillers', 'I just really want tea', '. i want tea . '],
    ['marks clauses and sentences', 'Lord, help! Amen', '. lord, help . amen . '],
    ['treats a line end as a clause end', 'one\r\ntwo', '. one, two . '],
    ['treats an ellipsis as a clause end', 'one… two', '. one, two . '],
    ['decodes leetspeak', 'k!ll k1ll su1c1de', '. kill kill suicide . '],
    ['keeps quantities', '3am $40 1st', '. 3am $40 1st . '],
    ['shortens stretched letters', 'diiiie', '. die . '],
    ['corrects one-key slips', 'myslef suicde attemt', '. myself suicide attempt . '],
    ['joins split words', 'my self any more', '. myself anymore . '],
    ['returns one delimiter for text without words', ' 🙏 ?! ', '. '],
  ])('%s', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  test('returns delimited sentences of single-spaced words for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
        expect(normalizeText(text)).toMatch(/^\. (?:(?:[^\s.,]+,? )+\. )*$/);
      })
    );
  });
});
