import { BOOKS, getBook, type BookId } from './books';

/** A contiguous passage of one book. Without `verse` it covers whole chapters. */
export interface PassageReference {
  bookId: BookId;
  chapter: number;
  verse?: number;
  /** Present only when the passage ends in a later chapter. */
  endChapter?: number;
  /** Present only when the passage ends on a later verse. */
  endVerse?: number;
}

export interface VerseReference {
  bookId: BookId;
  chapter: number;
  verse: number;
}

export interface PassageBoundary {
  chapter: number;
  verse?: number;
}

const CANONICAL_REFERENCE = /^(.+) ([1-9]\d*)(?::([1-9]\d*))?(?:[-–]([1-9]\d*)(?::([1-9]\d*))?)?$/;

/** Builds a reference in normal form: an end that equals the start is left out. */
export function createReference(
  bookId: BookId,
  start: PassageBoundary,
  end: PassageBoundary = start
): PassageReference {
  const reference: PassageReference = { bookId, chapter: start.chapter };
  const spansChapters = end.chapter !== start.chapter;
  if (start.verse !== undefined) reference.verse = start.verse;
  if (spansChapters) reference.endChapter = end.chapter;
  if (end.verse !== undefined && (spansChapters || end.verse !== start.verse)) {
    reference.endVerse = end.verse;
  }
  return reference;
}

function isWellFormed({ chapter, verse, endChapter, endVerse }: PassageReference): boolean {
  if (verse === undefined && endVerse !== undefined) return false;
  if (endChapter !== undefined) return endChapter > chapter;
  return verse === undefined || endVerse === undefined || endVerse > verse;
}

function matchReference(text: string): PassageReference | null {
  const [, name, ...digitGroups] = CANONICAL_REFERENCE.exec(text) ?? [];
  const book = name === 'Psalm' ? getBook('Ps') : BOOKS.find((entry) => entry.name === name);
  const [chapter, verse, rangeEnd, rangeEndVerse] = digitGroups.map((digits) =>
    digits ? Number(digits) : undefined
  );
  if (!book || chapter === undefined) return null;

  // By convention "Jude 24" cites a verse, because the book has one chapter.
  if (book.chapterCount === 1 && verse === undefined && (rangeEnd ?? chapter) > 1) {
    if (rangeEndVerse !== undefined) return null;
    const end = { chapter: 1, verse: rangeEnd ?? chapter };
    return createReference(book.id, { chapter: 1, verse: chapter }, end);
  }

  const start = { chapter, verse };
  if (rangeEnd === undefined) return createReference(book.id, start);
  if (verse !== undefined && rangeEndVerse === undefined) {
    return createReference(book.id, start, { chapter, verse: rangeEnd });
  }
  return createReference(book.id, start, { chapter: rangeEnd, verse: rangeEndVerse });
}

/**
 * Parses a reference in the app's own content: "Psalm 6", "1 John 1:9", "Psalm 51:1-4",
 * "1 John 1:5-2:2" or "Matthew 5-7". Throws on any other form. It does not check that the verses
 * exist.
 */
export function parseCanonicalReference(text: string): PassageReference {
  const reference = matchReference(text);
  if (!reference || !isWellFormed(reference)) {
    throw new Error(`"${text}" is not a canonical Bible reference`);
  }
  return reference;
}

/** Like `parseCanonicalReference`, but returns null if `text` is invalid or its chapter is absent. */
export function findPassage(text: string): PassageReference | null {
  const reference = matchReference(text);
  if (!reference || !isWellFormed(reference)) return null;
  return reference.chapter <= getBook(reference.bookId).chapterCount ? reference : null;
}

/** The inverse of `parseCanonicalReference`. */
export function formatReference(reference: PassageReference): string {
  const { bookId, chapter, verse, endChapter, endVerse } = reference;
  const name = bookId === 'Ps' && endChapter === undefined ? 'Psalm' : getBook(bookId).name;
  const start = [chapter, verse].filter((part) => part !== undefined).join(':');
  const end = [endChapter, endVerse].filter((part) => part !== undefined).join(':');
  return end ? `${name} ${start}-${end}` : `${name} ${start}`;
}
