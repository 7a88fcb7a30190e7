import { useState } from 'react';
import styled from 'styled-components/native';
import { ErrorState } from '@/components/_common/ErrorState';
import { IconBadge } from '@/components/_common/IconBadge';
import { Column } from '@/components/_common/layout';
import { SkeletonLines } from '@/components/_common/Skeleton';
import { Text } from '@/components/_common/Text';
import { CHART_DAY_COUNT } from '@/core/peace/chartLayout';
import { computeMeanMood } from '@/core/peace/dailyMood';
import { formatMean } from '@/core/peace/ratings';
import { useRecentMoods } from '@/hooks/useCheckIns';
import { DaySheet } from '../day/DaySheet';
import { TitledCard } from '../TitledCard';
import { MoodChart } from './MoodChart';

const TITLE = `Last ${CHART_DAY_COUNT} days`;

export function MoodChartCard({ today }: { today: string }) {
  const { data: recentMoods, error, isPending, isSuccess, refetch } = useRecentMoods(today);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  if (!isSuccess || !recentMoods.canShowChart) {
    return (
      <TitledCard title={TITLE}>
        {isPending && <SkeletonLines lineCount={6} />}
        {error && (
          <ErrorState title='Your check-ins could not load' error={error} onRetry={refetch} />
        )}
        {isSuccess && (
          <EmptyChart $gap='list' $align='center' $justify='center'>
            <IconBadge icon='analytics-outline' size={56} />
            <Text color='secondary' align='center'>
              Log a few check-ins to see patterns
            </Text>
          </EmptyChart>
        )}
      </TitledCard>
    );
  }

  const { days } = recentMoods;
  return (
    <TitledCard title={TITLE} caption={`Average ${formatMean(computeMeanMood(days))}`}>
      <MoodChart days={days} today={today} onSelectDate={setSelectedDate} />
      {selectedDate !== null && (
        <DaySheet
          localDate={selectedDate}
          chartDates={days.map((day) => day.localDate)}
          today={today}
          onSelectDate={setSelectedDate}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </TitledCard>
  );
}

const EmptyChart = styled(Column)`
  min-height: 148px;
`;
