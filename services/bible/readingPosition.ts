import { z } from 'zod';
import { BOOKS } from '@/core/bible/books';
import type { VerseReference } from '@/core/bible/reference';
import type { StoredValue } from '../database/storedValues';

/** The first verse that was visible when the reader was last used. */
export const READING_POSITION: StoredValue<VerseReference | null> = {
  key: 'bibleReadingPosition',
  schema: z.object({
    bookId: z.enum(BOOKS.map(({ id }) => id)),
    chapter: z.int().positive(),
    verse: z.int().positive(),
  }),
  defaultValue: null,
};
