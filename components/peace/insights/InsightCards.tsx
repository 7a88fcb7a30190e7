import { memo, useDeferredValue } from 'react';
import type { Insights } from '@/core/peace/insights';
import { ActivityCard, CalmCard, MonthCard } from './ComparisonCards';
import { Overview } from './Overview';
import { TagCard } from './TagCard';
import { WeekdayCard } from './WeekdayCard';

/** Memoized: the previous period's cards stay on screen, unchanged, while the next one loads. */
export const InsightCards = memo(function InsightCards({ insights }: { insights: Insights }) {
  // The cards below the first viewport render after the first paint.
  const deferredInsights = useDeferredValue<Insights | null>(insights, null);
  return (
    <>
      <Overview insights={insights} />
      <WeekdayCard weekdays={insights.byWeekday} />
      {deferredInsights && (
        <>
          <TagCard tags={deferredInsights.byTag} />
          <ActivityCard insights={deferredInsights} />
          <CalmCard insights={deferredInsights} />
          <MonthCard insights={deferredInsights} />
        </>
      )}
    </>
  );
});
