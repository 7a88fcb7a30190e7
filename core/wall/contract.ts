import { z } from 'zod/v3';
import { MAX_SUMMARY_LENGTH, MIN_SUMMARY_LENGTH } from '../limits';
import { countCharacters } from '../text/count';
import { createTextSchema } from '../text/textSchema';
import type { Post } from './post';

export const REPORT_REASONS = ['harmful', 'identifying', 'spam', 'other'] as const;

/** The values of a post's `rejectReason`. */
export const REJECT_REASONS = {
  identifying: 'identifying details',
  harmful: 'harmful content',
  sexual: 'sexual content',
  spam: 'spam',
  selfHarm: 'self-harm',
} as const;

const INVALID_ID_MESSAGE = 'That prayer’s id is not valid. Updating the app may help.';

// With the u flag, this matches only half of a surrogate pair, which Firestore cannot store.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

const summarySchema = z
  .string()
  .trim()
  .pipe(createTextSchema('A summary', MAX_SUMMARY_LENGTH))
  .refine(
    (summary) => countCharacters(summary) >= MIN_SUMMARY_LENGTH,
    `A summary needs at least ${MIN_SUMMARY_LENGTH} characters.`
  )
  .refine(
    (summary) => !LONE_SURROGATE.test(summary),
    'This summary holds an incomplete emoji or symbol. Delete it, then try again.'
  );

export const shareFormSchema = z
  .object({
    summary: summarySchema,
    approved: z
      .boolean()
      .default(false)
      .refine((approved) => approved, 'Tick the box to approve these words for public display.'),
  })
  .strict();

export const submitPostRequestSchema = shareFormSchema.extend({
  id: z.string().uuid(INVALID_ID_MESSAGE),
});

export const postRequestSchema = z
  .object({
    // The id becomes one segment of a document path.
    postId: z.string().regex(/^[a-z\d][\w-]{0,63}$/i, INVALID_ID_MESSAGE),
  })
  .strict();

export const reportPostRequestSchema = postRequestSchema.extend({
  reason: z.custom<ReportReason>(
    (reason) => REPORT_REASONS.includes(reason),
    'Choose a reason for the report.'
  ),
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type SubmitPostRequest = z.infer<typeof submitPostRequestSchema>;
export type ReportPostRequest = z.infer<typeof reportPostRequestSchema>;

export type SubmitPostResponse = Post & {
  /** The summary indicates self-harm, and nothing was stored. */
  crisis: boolean;
  /** A weaker signal: the post was screened as usual, and the app offers the crisis line. */
  hasConcern: boolean;
};

export type MarkPrayedResponse = Pick<Post, 'prayedCount'>;
