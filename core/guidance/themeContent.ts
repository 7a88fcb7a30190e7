import { z } from 'zod/v3';

/** A fact read from the entry. A part with a `when` condition is used only if that fact holds. */
export const circumstanceSchema = z.enum(['again', 'hidden', 'admitted', 'long_ago']);

/** `text` may contain the slot {person}, which is filled with a relation such as "your son". */
const conditionalPartSchema = z
  .object({
    text: z.string().min(1),
    when: circumstanceSchema.optional(),
  })
  .strict();

/** The shape of each file in assets/guidance/. */
export const themeContentSchema = z
  .object({
    openings: z.array(conditionalPartSchema).min(3),
    /** Appended to another theme's opening when this theme is the entry's second theme. */
    secondThemeLine: z.string().min(1).optional(),
    passages: z
      .array(z.object({ reference: z.string(), comment: z.string().min(1) }).strict())
      .min(4),
    steps: z.array(conditionalPartSchema).min(3),
    prayers: z.array(z.string().min(1)).min(3),
    wallLines: z.array(z.string().min(1)).min(3),
  })
  .strict();

export type Circumstance = z.infer<typeof circumstanceSchema>;
export type ConditionalPart = z.infer<typeof conditionalPartSchema>;
export type ThemeContent = z.infer<typeof themeContentSchema>;
