import { z } from 'zod/v3';
import { MAX_CHECK_IN_NOTE_LENGTH, MAX_CHECK_IN_TAGS } from '../limits';
import { createTextSchema, isNotBlank } from '../text/textSchema';
import { MAX_RATING, MIN_RATING } from './ratings';
import { normalizeTags } from './tags';

const MAX_TAG_LENGTH = 30;

export const TOO_MANY_TAGS_MESSAGE = `A check-in can hold ${MAX_CHECK_IN_TAGS} tags. Remove one to add another.`;

const ratingSchema = z.number().int().min(MIN_RATING).max(MAX_RATING);

export const newTagSchema = z.string().trim().pipe(createTextSchema('A tag', MAX_TAG_LENGTH));

/** `newTag` is the text of the tag input. Saving includes it, so that it is not lost. */
export const checkInFormSchema = z
  .object({
    mood: ratingSchema.nullable().pipe(z.number({ message: 'Choose a mood first.' })),
    calm: ratingSchema.nullable(),
    tags: z.array(z.string()),
    newTag: newTagSchema,
    note: createTextSchema('A note', MAX_CHECK_IN_NOTE_LENGTH),
  })
  .transform(({ mood, calm, tags, newTag, note }) => ({
    mood,
    calm,
    tags: normalizeTags([...tags, newTag]),
    note: isNotBlank(note) ? note : null,
  }))
  .refine(({ tags }) => tags.length <= MAX_CHECK_IN_TAGS, {
    path: ['tags'],
    message: TOO_MANY_TAGS_MESSAGE,
  });

export type CheckInFormValues = z.input<typeof checkInFormSchema>;
export type CheckInContent = z.output<typeof checkInFormSchema>;

/** Has no length limits, because a draft must also keep text that cannot be saved yet. */
export const checkInDraftSchema: z.ZodType<CheckInFormValues> = z.object({
  mood: ratingSchema.nullable(),
  calm: ratingSchema.nullable(),
  tags: z.array(z.string()),
  newTag: z.string(),
  note: z.string(),
});

export const EMPTY_CHECK_IN_FORM: CheckInFormValues = {
  mood: null,
  calm: null,
  tags: [],
  newTag: '',
  note: '',
};

export function toFormValues({ mood, calm, tags, note }: CheckInContent): CheckInFormValues {
  return { mood, calm, tags: normalizeTags(tags), newTag: '', note: note ?? '' };
}
