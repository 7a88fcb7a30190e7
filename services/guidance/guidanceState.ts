import { z } from 'zod/v3';
import type { QuotaStatus } from '@/core/guidance/contract';
import type { StoredValue } from '../database/storedValues';

/** Rises with each reflection received. The server picks parts by it and so keeps no history. */
export const VARIANT_COUNTER: StoredValue<number> = {
  key: 'guidance.variant',
  schema: z.number().int().safe().nonnegative(),
  defaultValue: 0,
};

export const LAST_QUOTA_STATUS: StoredValue<QuotaStatus | null> = {
  key: 'guidance.quota',
  schema: z
    .object({
      remaining: z.number().int().safe(),
      limit: z.number().int().safe(),
      resetsAt: z.string(),
    })
    .nullable(),
  defaultValue: null,
};
