import { parseEntry } from './parseEntry';
import { createPatternMatcher } from './patterns';

test.each([
  ['a word matches its irregular forms', 'steal from', 'I stole from them', true],
  ['"@" matches any other person', 'shout at @', 'I shouted at the driver', true],
  ['"@" does not match the writer', 'shout at @', 'He shouted at me', false],
  ['a class matches its members', 'shout at @child', 'I shouted at my son', true],
  ['a class matches nobody else', 'shout at @child', 'I shouted at my boss', false],
  ['a gap can be empty', 'take * home', 'I took home a drill', true],
  ['a gap spans three tokens', 'take * home', 'I took two new drills home', true],
  ['a gap spans no more', 'take * home', 'I took two big new drills home', false],
  ['a gap stays within a clause', 'take * home', 'I took it and went home', false],
])('%s', (_name, pattern, text, expected) => {
  const matches = createPatternMatcher([['label', pattern]])(parseEntry(text)[0].tokens);
  expect(matches.length > 0).toBe(expected);
});
