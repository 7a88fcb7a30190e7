import { Text } from '@/components/_common/Text';
import type { Insights } from '@/core/peace/insights';
import { CALM_LABELS, roundToRating } from '@/core/peace/ratings';
import { formatQuantity } from '@/core/text/count';
import { formatMonth } from '@/core/time/dates';
import { TitledCard } from '../TitledCard';
import { MoodBar } from './MoodBar';
import { describeMoodChange, formatSummaryCaption } from './summaryText';

export function ActivityCard({ insights }: { insights: Insights }) {
  const { activityDays, otherDays } = insights;
  return (
    <TitledCard title='Writing and plans' caption='Average mood'>
      <MoodBar
        label='Days you wrote or did a plan day'
        meanMood={activityDays.meanMood}
        caption={formatQuantity(activityDays.dayCount, 'day')}
      />
      <MoodBar
        label='Other days'
        meanMood={otherDays.meanMood}
        caption={formatQuantity(otherDays.dayCount, 'day')}
      />
    </TitledCard>
  );
}

export function CalmCard({ insights }: { insights: Insights }) {
  return (
    <TitledCard title='Calm beside mood' caption='Average mood'>
      {insights.byCalm.length === 0 && (
        <Text variant='caption' color='secondary'>
          Add a calm rating to your check-ins to see it here.
        </Text>
      )}
      {insights.byCalm.map(({ calm, meanMood, checkInCount }) => (
        <MoodBar
          key={calm}
          label={`${CALM_LABELS[roundToRating(calm)]} (calm ${calm})`}
          meanMood={meanMood}
          caption={formatQuantity(checkInCount, 'check-in')}
        />
      ))}
    </TitledCard>
  );
}

export function MonthCard({ insights }: { insights: Insights }) {
  const { currentMonth, previousMonth } = insights;
  return (
    <TitledCard
      title='This month and last'
      caption={describeMoodChange(currentMonth, previousMonth)}>
      {[currentMonth, previousMonth].map((summary) => (
        <MoodBar
          key={summary.month}
          label={formatMonth(summary.month)}
          meanMood={summary.meanMood}
          caption={formatSummaryCaption(summary)}
        />
      ))}
    </TitledCard>
  );
}
