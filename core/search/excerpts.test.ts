import fc from 'fast-check';
import { listHighlightedWords } from '@/test/support/searchFixtures';
import { createExcerpts, MAX_EXCERPT_LENGTH } from './excerpts';
import { parseSearchQuery } from './searchQuery';

const FILLER = 'and the day went on '.repeat(20);

function createExcerpt(text, query, matchKind = 'word') {
  return createExcerpts({ entry: text }, parseSearchQuery(query), matchKind)[0];
}

test('a short text is shown whole, on one line', () => {
  expect(createExcerpt('I lied.\r\n\r\nAgain.', 'lie').text).toBe('I lied. Again.');
});

test('a long text is cut between words around the match', () => {
  expect(createExcerpt(`${FILLER}brother ${FILLER}`, 'brother').text).toMatch(
    /^…(and|the|day|went|on) .+ brother .+ (and|the|day|went|on)…$/
  );
});

test('the excerpt is taken where the most terms are close together', () => {
  const excerpt = createExcerpt(`brother ${FILLER} I lied to my brother ${FILLER}`, 'brother lie');
  expect(listHighlightedWords(excerpt)).toEqual(['lied', 'brother']);
});

test('a whole-word match does not highlight longer words', () => {
  expect(listHighlightedWords(createExcerpt('Since my sin', 'sin'))).toEqual(['sin']);
});

test('a word that matches two terms is highlighted once', () => {
  expect(listHighlightedWords(createExcerpt('I lied', 'lie lying'))).toEqual(['lied']);
});

test('a word longer than an excerpt is cut between code points', () => {
  expect(createExcerpt(`a${'𠮷'.repeat(500)}`, 'a', 'prefix').text).toMatch(/^a(𠮷)+…$/);
});

const surroundingText = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });

test('the match is highlighted, whatever surrounds it', () => {
  fc.assert(
    fc.property(surroundingText, surroundingText, (before, after) => {
      expect(listHighlightedWords(createExcerpt(`${before} José ${after}`, 'jose'))).toEqual([
        'José',
      ]);
    })
  );
});

test('an excerpt exceeds the maximum length by its two ellipses at most', () => {
  fc.assert(
    fc.property(surroundingText, surroundingText, (before, after) => {
      const { text } = createExcerpt(`${before} José ${after}`, 'jose');
      expect(text.length).toBeLessThanOrEqual(MAX_EXCERPT_LENGTH + 2);
    })
  );
});
