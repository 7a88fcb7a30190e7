import { z } from 'zod/v3';
import { foldText } from '../text/foldText';

export const DELETION_WORD = 'DELETE';

export const deletionFormSchema = z.object({
  confirmation: z.string().refine((text) => foldText(text).trim() === foldText(DELETION_WORD)),
});

export const deleteAccountRequestSchema = z
  .object({
    /** Set when Auth demands a recent sign-in for deleteUser, which an anonymous user cannot do. */
    includeAuthUser: z.boolean().nullish(),
  })
  .nullish();

export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
