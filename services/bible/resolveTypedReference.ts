import { loadBook } from '@/assets/bible';
import type { BookId } from '@/core/bible/books';
import { selectVerses, type BookText } from '@/core/bible/bookText';
import {
  createReference,
  type PassageBoundary,
  type PassageReference,
  type VerseReference,
} from '@/core/bible/reference';
import { findRelocatedVerse } from '@/core/bible/relocatedVerses';
import { countCharacters } from '@/core/text/count';

import { parseTypedReference } from './parseTypedReference';
import { MAX_QUERY_LENGTH } from './queryLimits';

export type ReferenceProblem =
  | { kind: 'noSuchChapter'; bookId: BookId; chapter: number; chapterCount: number }
  | { kind: 'noSuchVerse'; bookId: BookId; chapter: number; verse: number; verseCount: number }
  /** `printedAt` is set when this translation has the words under another number. */
  | { kind: 'omittedVerse'; reference: PassageReference; printedAt: VerseReference | null };

export type TypedReferenceResult =
  /** At least one passage, in the order typed. */
  | { kind: 'passage'; passages: PassageReference[] }
  /** A book name alone. It may also be a word ("mark", "job"): offer the book and search too. */
  | { kind: 'book'; bookId: BookId }
  | { kind: 'notReference' }
  | ReferenceProblem;

// The parser's value for the end of an open range such as "Romans 8:28ff".
const OPEN_END = 999;

function countVerses(book: BookText, chapter: number): number {
  const verses = book.chapters[chapter - 1]?.verses ?? [];
  return verses.findLastIndex((text) => text !== null) + 1;
}

function closeOpenRange(book: BookText, reference: PassageReference): PassageReference {
  const { bookId, chapter, verse, endChapter = chapter, endVerse = verse } = reference;
  const lastChapter = endChapter === OPEN_END ? book.chapters.length : endChapter;
  const lastVerse = endVerse === OPEN_END ? countVerses(book, lastChapter) : endVerse;
  return createReference(bookId, { chapter, verse }, { chapter: lastChapter, verse: lastVerse });
}

function checkBoundary(
  book: BookText,
  bookId: BookId,
  { chapter, verse }: PassageBoundary
): ReferenceProblem | null {
  const verses = book.chapters[chapter - 1]?.verses;
  if (!verses)
    return { kind: 'noSuchChapter', bookId, chapter, chapterCount: book.chapters.length };
  if (verse === undefined || verses[verse - 1] !== undefined) return null;

  const reference = { bookId, chapter, verse };
  const printedAt = findRelocatedVerse(reference);
  return printedAt
    ? { kind: 'omittedVerse', reference, printedAt }
    : { kind: 'noSuchVerse', ...reference, verseCount: countVerses(book, chapter) };
}

function checkPassage(book: BookText, reference: PassageReference): ReferenceProblem | null {
  const { bookId, chapter, verse = 1, endChapter = chapter, endVerse } = reference;
  const problem =
    checkBoundary(book, bookId, { chapter, verse }) ??
    checkBoundary(book, bookId, { chapter: endChapter, verse: endVerse });
  if (problem) return problem;
  if (selectVerses(book, reference)?.length) return null;
  const printedAt = findRelocatedVerse({ bookId, chapter, verse });
  return { kind: 'omittedVerse', reference, printedAt };
}

/** Interprets what a user typed as a reference and checks it against the bundled translation. */
export async function resolveTypedReference(input: string): Promise<TypedReferenceResult> {
  if (countCharacters(input) > MAX_QUERY_LENGTH) return { kind: 'notReference' };
  const parsedInput = await parseTypedReference(input);
  if (parsedInput.kind !== 'references') return parsedInput;

  const isOpenEndTyped = input.includes(String(OPEN_END));
  const passages: PassageReference[] = [];
  for (const reference of parsedInput.references) {
    const book = await loadBook(reference.bookId);
    const passage = isOpenEndTyped ? reference : closeOpenRange(book, reference);
    const problem = checkPassage(book, passage);
    if (problem) return problem;
    passages.push(passage);
  }
  return { kind: 'passage', passages };
}
