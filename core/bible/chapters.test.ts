import { getNextChapter, getPreviousChapter, isVerseCited } from './chapters';
import { parseCanonicalReference } from './reference';

function listChapters(first, getAdjacentChapter) {
  const chapters = [];
  for (let chapter = first; chapter; chapter = getAdjacentChapter(chapter)) chapters.push(chapter);
  return chapters;
}

const forwardChapters = listChapters({ bookId: 'Gen', chapter: 1 }, getNextChapter);

test('getNextChapter visits all 1,189 chapters', () => {
  expect(forwardChapters).toHaveLength(1189);
});

test('getPreviousChapter visits the same chapters in reverse', () => {
  const backwardChapters = listChapters({ bookId: 'Rev', chapter: 22 }, getPreviousChapter);
  expect(backwardChapters.reverse()).toEqual(forwardChapters);
});

test.each([
  ['John 3:16', 'John 3:16', true],
  ['John 3:16', 'John 3:17', false],
  ['John 3:16', 'John 4:16', false],
  ['John 3:16', '1 John 3:16', false],
  ['Psalm 51:2-4', 'Psalm 51:1', false],
  ['Psalm 51:2-4', 'Psalm 51:4', true],
  ['Psalm 51', 'Psalm 51:1', false],
  ['1 John 1:5-2:2', '1 John 1:10', true],
  ['1 John 1:5-2:2', '1 John 2:1', true],
  ['1 John 1:5-2:2', '1 John 2:3', false],
])('isVerseCited(%s, %s) is %s', (passage, verseReference, expected) => {
  const { verse, ...chapter } = parseCanonicalReference(verseReference);
  expect(isVerseCited(parseCanonicalReference(passage), chapter, verse)).toBe(expected);
});
