import { useState } from 'react';
import { EmptyState } from '@/components/_common/EmptyState';
import { ErrorState } from '@/components/_common/ErrorState';
import { SegmentedControl } from '@/components/_common/SegmentedControl';
import { SkeletonCards } from '@/components/_common/Skeleton';
import type { InsightsPeriod } from '@/core/peace/insights';
import { useInsights } from '@/hooks/useCheckIns';
import { useToday } from '../_hooks/useToday';
import { InsightCards } from './InsightCards';
import { InsufficientData } from './InsufficientData';

const PERIOD_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'all', label: 'All time' },
] as const;

export function InsightsReport() {
  const [period, setPeriod] = useState<InsightsPeriod>(30);
  const today = useToday();
  const { data: result, error, refetch } = useInsights(period, today);

  if (error) return <ErrorState title='Insights could not load' error={error} onRetry={refetch} />;
  if (!result) return <SkeletonCards cardCount={1} />;
  if (result.status === 'insufficient_data') {
    return <InsufficientData checkInCount={result.checkInCount} />;
  }

  return (
    <>
      <SegmentedControl
        label='Period'
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      {result.insights.overall.checkInCount > 0 ? (
        <InsightCards insights={result.insights} />
      ) : (
        <EmptyState
          icon='calendar-outline'
          title='No check-ins in this period'
          message='Choose a longer period, or check in today.'
        />
      )}
    </>
  );
}
