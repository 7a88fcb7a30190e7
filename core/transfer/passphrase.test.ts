import fc from 'fast-check';
import { newPassphraseFormSchema, normalizePassphrase } from './passphrase';

test.each([
  ['curly quotes', 'God’s “mercy”', `God's "mercy"`],
  ['a decomposed accent', 'cafe\u0301 noir', 'caf\u00E9 noir'],
  ['a smart dash', 'wait—then', 'wait--then'],
  ['an ellipsis', 'and then…', 'and then...'],
  ['stray spaces', ' two\u00A0 words ', 'two words'],
  ['an emoji variation selector', 'love \u2764\uFE0F', 'love \u2764'],
])('%s makes no difference', (_name, typed, plain) => {
  expect(normalizePassphrase(typed)).toBe(normalizePassphrase(plain));
});

test('case and accents are kept', () => {
  expect(normalizePassphrase('Café Noir')).toBe('Café Noir');
});

test('composed and decomposed text always agree', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizePassphrase(text.normalize('NFD'))).toBe(
        normalizePassphrase(text.normalize('NFC'))
      );
    })
  );
});

test.each([
  ['spaces do not count toward the minimum length', 'short      ', 'short      ', ['passphrase']],
  [
    'a different confirmation is refused',
    'quiet river stones',
    'Quiet river stones',
    ['confirmation'],
  ],
  ['a confirmation from another keyboard is accepted', 'the Lord’s mercy', "the Lord's mercy", []],
])('%s', (_name, passphrase, confirmation, expectedFields) => {
  const issues =
    newPassphraseFormSchema.safeParse({ passphrase, confirmation }).error?.issues ?? [];
  expect(issues.flatMap(({ path }) => path)).toEqual(expectedFields);
});
