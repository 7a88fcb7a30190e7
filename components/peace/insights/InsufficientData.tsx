import { View } from 'react-native';
import { Button } from '@/components/_common/Button';
import { EmptyState } from '@/components/_common/EmptyState';
import { ProgressBar } from '@/components/_common/ProgressBar';
import { MIN_INSIGHTS_CHECK_INS } from '@/core/peace/insights';
import { formatQuantity } from '@/core/text/count';
import { useGoBack } from '@/hooks/useGoBack';

export function InsufficientData({ checkInCount }: { checkInCount: number }) {
  const goBack = useGoBack();
  const remainingCount = MIN_INSIGHTS_CHECK_INS - checkInCount;
  return (
    <EmptyState
      icon='stats-chart-outline'
      title={`${formatQuantity(remainingCount, 'more check-in')} to go`}
      message={`Insights begin at ${MIN_INSIGHTS_CHECK_INS} check-ins. You will see your mood by weekday, by tag and on the days you write.`}>
      <View style={{ width: '60%' }}>
        <ProgressBar
          label={`${checkInCount} of ${MIN_INSIGHTS_CHECK_INS} check-ins`}
          fraction={checkInCount / MIN_INSIGHTS_CHECK_INS}
        />
      </View>
      <Button label='Check in' variant='tinted' onPress={goBack} />
    </EmptyState>
  );
}
