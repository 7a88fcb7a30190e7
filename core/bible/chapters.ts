import { BOOKS, getBook, type BookId } from './books';
import type { PassageReference } from './reference';

export interface ChapterReference {
  bookId: BookId;
  chapter: number;
}

function getAdjacentBook(bookId: BookId, offset: 1 | -1) {
  return BOOKS[BOOKS.indexOf(getBook(bookId)) + offset];
}

/** Crosses book boundaries. Returns null for Genesis 1. */
export function getPreviousChapter({ bookId, chapter }: ChapterReference): ChapterReference | null {
  if (chapter > 1) return { bookId, chapter: chapter - 1 };
  const book = getAdjacentBook(bookId, -1);
  return book ? { bookId: book.id, chapter: book.chapterCount } : null;
}

/** Crosses book boundaries. Returns null for Revelation 22. */
export function getNextChapter({ bookId, chapter }: ChapterReference): ChapterReference | null {
  if (chapter < getBook(bookId).chapterCount) return { bookId, chapter: chapter + 1 };
  const book = getAdjacentBook(bookId, 1);
  return book ? { bookId: book.id, chapter: 1 } : null;
}

/** Whether `passage` cites `verse`. A passage of whole chapters cites no individual verse. */
export function isVerseCited(
  passage: PassageReference,
  { bookId, chapter }: ChapterReference,
  verse: number
): boolean {
  if (passage.bookId !== bookId || passage.verse === undefined) return false;
  const { endChapter = passage.chapter, endVerse = passage.verse } = passage;
  if (chapter < passage.chapter || chapter > endChapter) return false;
  if (chapter === passage.chapter && verse < passage.verse) return false;
  return chapter < endChapter || verse <= endVerse;
}
