import { createContext, useContext } from 'react';
import type { DateData } from 'react-native-calendars';
import styled from 'styled-components/native';
import { Touchable } from '@/components/_common/Touchable';
import { describeDailyMood, type DailyMood } from '@/core/peace/dailyMood';
import { formatDate } from '@/core/time/dates';
import { AxisLabel } from '../AxisLabel';
import { MoodBadge } from '../MoodBadge';

const BADGE_SIZE = 32;

export type DateSelection = {
  today: string;
  selectedDate: string;
  onSelectDate: (localDate: string) => void;
};

/** The library's Calendar passes no custom props to its `dayComponent`. */
export const CalendarDayContext = createContext<(DateSelection & { days: DailyMood[] }) | null>(
  null
);

export function CalendarDay({ date }: { date?: DateData }) {
  const context = useContext(CalendarDayContext);
  if (!context || !date) return null;

  const { days, today, selectedDate, onSelectDate } = context;
  const localDate = date.dateString;
  const dailyMood = days.find((day) => day.localDate === localDate);
  const isToday = localDate === today;
  const isFuture = localDate > today;
  const isSelected = localDate === selectedDate;
  const description = dailyMood
    ? describeDailyMood(dailyMood)
    : `${formatDate(localDate)}, no check-ins`;

  return (
    <Cell
      label={isSelected ? `${description}, selected` : description}
      disabled={isFuture && !dailyMood}
      $isSelected={isSelected}
      onPress={() => onSelectDate(localDate)}>
      <AxisLabel
        variant={isToday ? 'footnoteStrong' : 'footnote'}
        color={isToday ? 'primary' : 'secondary'}>
        {date.day}
      </AxisLabel>
      {dailyMood && <MoodBadge mood={dailyMood.meanMood} size={BADGE_SIZE} />}
      {!dailyMood && !isFuture && <EmptyBadge />}
    </Cell>
  );
}

const Cell = styled(Touchable)<{ $isSelected: boolean }>`
  align-self: stretch;
  align-items: center;
  min-height: 58px;
  padding: 1px 0 4px;
  border: 1.5px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'card']};
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const EmptyBadge = styled.View`
  width: ${BADGE_SIZE}px;
  height: ${BADGE_SIZE}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${BADGE_SIZE / 2}px;
`;
