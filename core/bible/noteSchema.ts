import { z } from 'zod/v3';
import { MAX_VERSE_NOTE_LENGTH } from '../limits';
import { createTextSchema, isNotBlank } from '../text/textSchema';

export const noteTextSchema = createTextSchema('A note', MAX_VERSE_NOTE_LENGTH).refine(
  isNotBlank,
  'Write something first. A few words are enough.'
);

export const noteFormSchema = z.object({ text: noteTextSchema });

export type NoteForm = z.infer<typeof noteFormSchema>;
