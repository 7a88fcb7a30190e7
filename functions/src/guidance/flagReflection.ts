import { FieldValue } from 'firebase-admin/firestore';
import { flagReflectionRequestSchema } from '@/core/guidance/contract';
import { toUtcDay } from '@/core/time/utcDay';
import { createRefusal, defineCallable } from '../platform/callable';
import { readDailyUsage } from '../platform/dailyUsage';
import { getDatabase } from '../platform/firestore';

const MAX_DAILY_FLAGS = 10;

/** Adds to the day's count for the reason. The count is linked to no user, entry or theme. */
export const flagReflection = defineCallable(
  flagReflectionRequestSchema,
  ({ reason, flagId }, uid) =>
    getDatabase().runTransaction(async (transaction) => {
      const { usage, saveUsage } = await readDailyUsage(transaction, uid);
      if (flagId && usage.flagIds.includes(flagId)) return;
      if (usage.flagCount >= MAX_DAILY_FLAGS) {
        throw createRefusal(
          'resource-exhausted',
          `You have flagged ${MAX_DAILY_FLAGS} reflections today, which is the most for one day.`
        );
      }
      saveUsage({ flagCount: usage.flagCount + 1, flagIds: usage.flagIds.concat(flagId ?? []) });
      const dailyCounts = getDatabase().collection('reflectionFlags').doc(toUtcDay(Date.now()));
      transaction.set(dailyCounts, { [reason]: FieldValue.increment(1) }, { merge: true });
    })
);
