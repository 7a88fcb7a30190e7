import { isBookId } from './books';
import { createReference, type PassageReference, type VerseReference } from './reference';

const OSIS_REFERENCE = /^(\w+)\.(\d+)(?:\.(\d+))?(?:-\1\.(\d+)(?:\.(\d+))?)?$/;

export function formatOsisVerse({ bookId, chapter, verse }: VerseReference): string {
  return `${bookId}.${chapter}.${verse}`;
}

/** Parses "Ps.51", "Ps.51.1" or a range within one book. Returns null for any other form. */
export function parseOsisReference(osis: string): PassageReference | null {
  const [, bookId = '', ...digitGroups] = OSIS_REFERENCE.exec(osis) ?? [];
  const [chapter, verse, endChapter, endVerse] = digitGroups.map((digits) =>
    digits ? Number(digits) : undefined
  );
  if (!isBookId(bookId) || chapter === undefined) return null;
  const end = endChapter === undefined ? undefined : { chapter: endChapter, verse: endVerse };
  return createReference(bookId, { chapter, verse }, end);
}
