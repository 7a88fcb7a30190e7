import { z } from 'zod/v3';

export const FUNCTIONS_REGION = 'us-central1';

/** The `details` of a deliberate refusal. Errors from the platform or the network have none. */
export const refusalDetailsSchema = z.object({ userMessage: z.string() });

export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;
