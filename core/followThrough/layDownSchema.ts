import { z } from 'zod/v3';
import { createTextSchema } from '../text/textSchema';

export const MAX_LAY_DOWN_NOTE_LENGTH = 500;

export const layDownFormSchema = z.object({
  note: createTextSchema('This line', MAX_LAY_DOWN_NOTE_LENGTH),
});

export type LayDownFormValues = z.infer<typeof layDownFormSchema>;
