import type { BookId } from '@/core/bible/books';
import { selectVerses, type BookText, type PassageVerse } from '@/core/bible/bookText';
import {
  formatReference,
  parseCanonicalReference,
  type PassageReference,
} from '@/core/bible/reference';

import { BOOK_IMPORTS } from './bookImports';

export async function loadBook(bookId: BookId): Promise<BookText> {
  const bookModule = await BOOK_IMPORTS[bookId]();
  // TypeScript widens the tuples of a JSON module to arrays, so the shape is checked by tests.
  return bookModule.default as BookText;
}

/** Throws if an end of `reference` does not exist, or if all of its verses are omitted. */
export async function loadPassageVerses(reference: PassageReference): Promise<PassageVerse[]> {
  const verses = selectVerses(await loadBook(reference.bookId), reference);
  if (!verses?.length) {
    throw new Error(`Bible reference "${formatReference(reference)}" does not resolve`);
  }
  return verses;
}

/** Returns the verses of a canonical reference joined by single spaces, without headings. */
export async function loadPassageText(reference: string): Promise<string> {
  const verses = await loadPassageVerses(parseCanonicalReference(reference));
  return verses.map(({ text }) => text).join(' ');
}
