import { useState } from 'react';
import styled from 'styled-components/native';
import { ErrorState } from '@/components/_common/ErrorState';
import { Card, Fill, Row } from '@/components/_common/layout';
import { SkeletonLines } from '@/components/_common/Skeleton';
import { getMonth, getMonthRange } from '@/core/peace/dateRanges';
import { WEEKDAY_NAMES } from '@/core/peace/insights';
import { useMonthMoods } from '@/hooks/useCheckIns';
import { useCalendarLibrary } from '../_hooks/useLibraries';
import { AxisLabel } from '../AxisLabel';
import { CalendarDay, CalendarDayContext, type DateSelection } from './CalendarDay';
import { MonthNavigator } from './MonthNavigator';

const MONDAY = 1;
const CARD_PADDING = 2;
// Calendar reads its theme only on mount, so an opaque colour would not follow dark mode.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

export function MoodCalendar(selection: DateSelection) {
  const [month, setMonth] = useState(getMonth(selection.selectedDate));
  const library = useCalendarLibrary();
  const moods = useMonthMoods(month);
  const failedQuery = [library, moods].find((query) => query.isError);

  return (
    <Container $gap='xs'>
      <MonthNavigator month={month} today={selection.today} onChange={setMonth} />
      {library.isPending && <SkeletonLines lineCount={12} />}
      {failedQuery && (
        <ErrorState
          title='The calendar could not load'
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      )}
      {library.data && !failedQuery && (
        <CalendarDayContext value={{ ...selection, days: moods.data ?? [] }}>
          <library.data.Calendar
            hideExtraDays
            initialDate={getMonthRange(month).startDate}
            firstDay={MONDAY}
            theme={CALENDAR_THEME}
            style={CALENDAR_STYLE}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
          />
        </CalendarDayContext>
      )}
    </Container>
  );
}

function WeekdayHeader() {
  return (
    <HeaderRow aria-hidden>
      {WEEKDAY_NAMES.map((weekdayName) => (
        <Fill key={weekdayName}>
          <AxisLabel variant='footnoteStrong'>{weekdayName.slice(0, 3)}</AxisLabel>
        </Fill>
      ))}
    </HeaderRow>
  );
}

// On a narrow screen the card extends into the screen's padding, to fit 7 touch targets in a row.
const Container = styled(Card)`
  align-self: center;
  width: 100%;
  min-width: ${({ theme }) => 7 * theme.sizes.touchTarget + 2 * CARD_PADDING}px;
  padding: ${({ theme }) => theme.spacing.sm}px ${CARD_PADDING}px;
`;

const HeaderRow = styled(Row)`
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;
