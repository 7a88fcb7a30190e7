import fc from 'fast-check';
import { createShareFormSchema } from './shareForm';

function getErrorMessage(summary, entryText) {
  const result = createShareFormSchema(entryText).safeParse({ summary, approved: true });
  return result.error?.issues[0].message;
}

test.each([
  ['unchanged', "I didn't visit José."],
  ['inside other words', "Please pray. I didn't visit José, and I regret it."],
  ['with other case, accents and punctuation', 'i DIDN’T   visit,\r\njose'],
  ['without its apostrophe', 'I didnt visit Jose'],
])('a summary that contains the whole entry %s is refused', (_name, summary) => {
  expect(getErrorMessage(summary, "I didn't visit José.")).toContain('your whole entry');
});

test.each([
  ['part of the entry', 'I lied to my wife', 'I lied to my wife about the money'],
  ['a short entry inside a longer word', 'I am losing heart', 'sin'],
  ['an entry without words', 'Please pray for me...', '...'],
])('a summary that contains %s is accepted', (_name, summary, entryText) => {
  expect(getErrorMessage(summary, entryText)).toBeUndefined();
});

test('any entry is detected between any prefix and suffix', () => {
  const affix = fc.string({ maxLength: 20 });
  fc.assert(
    fc.property(affix, fc.lorem({ maxCount: 10 }), affix, (prefix, entryText, suffix) => {
      const summary = `Please pray ${prefix} ${entryText.toUpperCase()} ${suffix}`;
      expect(getErrorMessage(summary, entryText)).toContain('your whole entry');
    })
  );
});

test('a summary is valid exactly when it has 10 to 280 code points', () => {
  fc.assert(
    fc.property(fc.constantFrom('a', 'é', '🙏'), fc.nat(300), (character, length) => {
      const isValid = getErrorMessage(character.repeat(length), 'An entry') === undefined;
      expect(isValid).toBe(length >= 10 && length <= 280);
    }),
    { examples: [9, 10, 280, 281].map((length) => ['🙏', length]) }
  );
});
