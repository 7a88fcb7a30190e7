import { formatOsisVerse } from './osis';
import type { VerseReference } from './reference';

const RELOCATED_VERSES: Record<string, VerseReference> = {
  'Rom.16.25': { bookId: 'Rom', chapter: 14, verse: 24 },
  'Rom.16.26': { bookId: 'Rom', chapter: 14, verse: 25 },
  'Rom.16.27': { bookId: 'Rom', chapter: 14, verse: 26 },
  '3John.1.15': { bookId: '3John', chapter: 1, verse: 14 },
  'Rev.12.18': { bookId: 'Rev', chapter: 13, verse: 1 },
};

/** Returns where this translation prints a verse that others number as `reference`, or null. */
export function findRelocatedVerse(reference: VerseReference): VerseReference | null {
  return RELOCATED_VERSES[formatOsisVerse(reference)] ?? null;
}
