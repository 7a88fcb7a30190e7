import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { getNextUtcMidnight, toUtcDay } from '@/core/time/utcDay';
import { getDatabase } from './firestore';

/** One document a user, `quotas/{uid}`, holding the counters of one UTC day. */
export const QUOTAS_COLLECTION = 'quotas';

const usageSchema = z.object({
  reflectionCount: z.number().default(0),
  /** For each charged guidance request, the number of free retries used. */
  retryCounts: z.record(z.string(), z.number()).default({}),
  flagCount: z.number().default(0),
  flagIds: z.array(z.string()).default([]),
  postCount: z.number().default(0),
  rejectionCount: z.number().default(0),
  reportCount: z.number().default(0),
});

type Usage = z.infer<typeof usageSchema>;

/** Reads today's counters within `transaction`. `saveUsage` writes changes in the same one. */
export async function readDailyUsage(transaction: Transaction, uid: string) {
  const reference = getDatabase().collection(QUOTAS_COLLECTION).doc(uid);
  const snapshot = await transaction.get(reference);
  const now = Date.now();
  const day = toUtcDay(now);
  const resetsAt = getNextUtcMidnight(now);
  const usage = usageSchema.parse(snapshot.get('day') === day ? snapshot.data() : {});

  function saveUsage(changes: Partial<Usage>) {
    transaction.set(reference, {
      ...usage,
      ...changes,
      day,
      expiresAt: Timestamp.fromDate(resetsAt),
    });
  }

  return { usage, resetsAt, saveUsage };
}
