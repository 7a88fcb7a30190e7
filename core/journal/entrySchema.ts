import { z } from 'zod/v3';
import { MAX_ENTRY_LENGTH } from '../limits';
import { createTextSchema, isNotBlank } from '../text/textSchema';

export const entryTextSchema = createTextSchema('An entry', MAX_ENTRY_LENGTH).refine(
  isNotBlank,
  'Write something first. A few words are enough.'
);

export const entryFormSchema = z.object({ text: entryTextSchema });

export type EntryForm = z.infer<typeof entryFormSchema>;
