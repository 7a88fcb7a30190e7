import fc from 'fast-check';
import { balanceQuotes } from './balanceQuotes';

test.each([
  ['closes a speech that runs on', '“Come to me.', '“Come to me.”'],
  ['opens a speech that began earlier', 'my burden is light.”', '“my burden is light.”'],
  ['closes nested speech from the inside', 'He said, “Say, ‘Peace.', 'He said, “Say, ‘Peace.’”'],
  ['opens nested speech from the outside', 'he is found.’”', '“‘he is found.’”'],
  ['completes both ends', 'Go.” She said, “Yes.', '“Go.” She said, “Yes.”'],
  ['closes a speech of two paragraphs once', '“Ask. “Seek.', '“Ask. “Seek.”'],
  ['ignores apostrophes', 'Don’t fear the kings’ wrath.', 'Don’t fear the kings’ wrath.'],
  ['leaves a balanced excerpt alone', 'He said, “Come.”', 'He said, “Come.”'],
])('%s', (_name, excerpt, expected) => {
  expect(balanceQuotes(excerpt)).toBe(expected);
});

test('always contains the excerpt unchanged', () => {
  const excerpts = fc.string({ unit: fc.constantFrom(...'“”‘’a. ') });
  fc.assert(fc.property(excerpts, (excerpt) => balanceQuotes(excerpt).includes(excerpt)));
});
