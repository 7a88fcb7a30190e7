import { useState } from 'react';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { useToday } from '@/components/peace/_hooks/useToday';
import { MoodCalendar } from '@/components/peace/calendar/MoodCalendar';
import { DayCheckIns } from '@/components/peace/day/DayCheckIns';
import { formatDayTitle } from '@/components/peace/day/formatDayTitle';
import { TitledCard } from '@/components/peace/TitledCard';

export function CheckInHistoryScreen() {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  return (
    <Screen header={<ScreenHeader title='Calendar and history' />}>
      <MoodCalendar today={today} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      <TitledCard title={formatDayTitle(selectedDate, today)}>
        <DayCheckIns localDate={selectedDate} today={today} />
      </TitledCard>
    </Screen>
  );
}
