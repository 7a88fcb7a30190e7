import { Text } from '@/components/_common/Text';
import { FREE_DAILY_REFLECTIONS, PREMIUM_DAILY_REFLECTIONS } from '@/core/limits';
import { useIsPremium } from '@/hooks/useEntitlement';
import { useNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { LAST_QUOTA_STATUS } from '@/services/guidance/guidanceState';

export function RemainingReflections() {
  const { data: quota, isSuccess } = useStoredValue(LAST_QUOTA_STATUS);
  const limit = useIsPremium() ? PREMIUM_DAILY_REFLECTIONS : FREE_DAILY_REFLECTIONS;
  const now = useNow();
  if (!isSuccess) return null;

  // The day or the subscription may have changed since the server last answered.
  const usedCount = quota && now < Date.parse(quota.resetsAt) ? quota.limit - quota.remaining : 0;
  return (
    <Text variant='caption' color='secondary'>
      {`${Math.max(limit - usedCount, 0)} of ${limit} left today`}
    </Text>
  );
}
