import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Sheet } from '@/components/_common/Sheet';
import { useToday } from '../_hooks/useToday';
import { MoodCalendar } from '../calendar/MoodCalendar';
import { formatDayTitle } from '../day/formatDayTitle';

type DateFieldProps = { localDate: string; onChange: (localDate: string) => void };

export function DateField({ localDate, onChange }: DateFieldProps) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function selectDate(date: string) {
    onChange(date);
    closeSheet();
  }

  return (
    <RowGroup>
      <SettingRow
        icon='calendar-outline'
        tone='success'
        title='Day'
        subtitle={formatDayTitle(localDate, today)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title='Choose a day'
          footer={<Button label='Cancel' variant='neutral' onPress={closeSheet} />}
          onClose={closeSheet}>
          <MoodCalendar today={today} selectedDate={localDate} onSelectDate={selectDate} />
        </Sheet>
      )}
    </RowGroup>
  );
}
