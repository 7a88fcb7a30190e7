import { z } from 'zod/v3';
import { BOOKS, type BookId } from '@/core/bible/books';
import type { VerseReference } from '@/core/bible/reference';
import type { StoredValue } from '../database/storedValues';

/** The first verse that was visible when the reader was last used. */
export const READING_POSITION: StoredValue<VerseReference | null> = {
  key: 'bibleReadingPosition',
  schema: z.object({
    bookId: z.enum(BOOKS.map(({ id }) => id) as [BookId, ...BookId[]]),
    chapter: z.number().int().safe().positive(),
    verse: z.number().int().safe().positive(),
  }),
  defaultValue: null,
};
