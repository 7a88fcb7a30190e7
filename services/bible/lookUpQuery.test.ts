import '@/test/support/mockReferenceParser';
import { lookUpQuery } from './lookUpQuery';

test('a list of references returns a preview of each', async () => {
  expect((await lookUpQuery('Isa 1:18; 43:25')).passages).toEqual([
    { reference: 'Isaiah 1:18', text: expect.stringContaining('white as snow') },
    { reference: 'Isaiah 43:25', text: expect.stringContaining('blots out') },
  ]);
});

test('a book name returns the book and the word matches', async () => {
  const { bookId, page } = await lookUpQuery('mark');
  expect(bookId).toBe('Mark');
  expect(page.matches[0].text).toMatch(/mark/i);
});

test('an over-long query is refused', async () => {
  expect(await lookUpQuery('a'.repeat(301))).toEqual({ kind: 'tooLong' });
});

test.each([
  ['Psalm 23:7', 'Psalm 23:7 does not exist', 'Psalm 23 has 6 verses.', 'Psalm 23'],
  ['Mark 17', 'Mark 17 does not exist', 'Mark has 16 chapters.', 'Mark 16'],
  ['Acts 8:37', 'This translation omits Acts 8:37', 'leaves it out', 'Acts 8'],
  ['Rom 16:25', 'This translation omits Romans 16:25', 'at Romans 14:24', 'Romans 14:24'],
])('"%s" is explained', async (query, title, message, suggestion) => {
  const { problem } = await lookUpQuery(query);
  expect(problem).toEqual({ title, message: expect.stringContaining(message), suggestion });
});
