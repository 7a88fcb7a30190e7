import type { QuotaStatus } from '@/core/guidance/contract';
import { FREE_DAILY_REFLECTIONS, PREMIUM_DAILY_REFLECTIONS } from '@/core/limits';
import { hasPremium } from '../billing/entitlementStore';
import { readDailyUsage } from '../platform/dailyUsage';
import { getDatabase } from '../platform/firestore';

// The server keeps no hash of the text, so it cannot tell a retry from a reused requestId.
const MAX_FREE_RETRIES = 2;

/** Charges one reflection, unless `requestId` was already charged or the limit is reached. */
export async function chargeReflection(
  uid: string,
  requestId: string
): Promise<QuotaStatus & { isAllowed: boolean }> {
  return getDatabase().runTransaction(async (transaction) => {
    const [isPremium, { usage, resetsAt, saveUsage }] = await Promise.all([
      hasPremium(uid),
      readDailyUsage(transaction, uid),
    ]);
    const limit = isPremium ? PREMIUM_DAILY_REFLECTIONS : FREE_DAILY_REFLECTIONS;
    const retryCount = usage.retryCounts[requestId];
    const isFreeRetry = retryCount !== undefined && retryCount < MAX_FREE_RETRIES;
    const reflectionCount = usage.reflectionCount + (isFreeRetry ? 0 : 1);
    const isAllowed = isFreeRetry || reflectionCount <= limit;

    if (isAllowed) {
      const retryCounts = { ...usage.retryCounts, [requestId]: isFreeRetry ? retryCount + 1 : 0 };
      saveUsage({ reflectionCount, retryCounts });
    }
    const remaining = Math.max(limit - reflectionCount, 0);
    return { isAllowed, remaining, limit, resetsAt: resetsAt.toISOString() };
  });
}
