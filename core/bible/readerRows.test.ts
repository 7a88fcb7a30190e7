import { loadBook } from '@/assets/bible';
import { BOOKS } from './books';
import { layOutChapter } from './chapterLayout';
import { buildReaderRows } from './readerRows';

let allChapters;
beforeAll(async () => {
  const books = await Promise.all(BOOKS.map(({ id }) => loadBook(id)));
  allChapters = books.flatMap((book) => book.chapters);
});

async function loadRows(bookId, chapter) {
  const book = await loadBook(bookId);
  return buildReaderRows(layOutChapter(book.chapters[chapter - 1]));
}

const getRowTexts = (row) => (row.segments ?? row.lines ?? []).map(({ text }) => text);

test('the rows of every chapter reproduce its text', () => {
  for (const chapter of allChapters) {
    const rows = buildReaderRows(layOutChapter(chapter));
    expect(rows.flatMap(getRowTexts).join('').replaceAll(' ', '')).toBe(
      chapter.verses.join('').replaceAll(' ', '')
    );
  }
});

test('the poetry lines of a verse share one row', async () => {
  const rows = await loadRows('Ps', 51);
  expect(rows.find((row) => row.verse === 2).lines).toEqual([
    { kind: 'poetryLine', text: 'Wash me thoroughly from my iniquity.' },
    { kind: 'indentedPoetryLine', text: 'Cleanse me from my sin.' },
  ]);
});

test('the verses of a paragraph share one row', async () => {
  const [firstRow] = await loadRows('John', 1);
  expect(firstRow.segments.map(({ verse }) => verse)).toEqual([1, 2, 3, 4, 5]);
});

test('no row exceeds 2,500 characters', () => {
  const rows = allChapters.flatMap((chapter) => buildReaderRows(layOutChapter(chapter)));
  expect(rows.filter((row) => getRowTexts(row).join('').length > 2500)).toEqual([]);
});
