import { Button } from '@/components/_common/Button';
import { IconButton } from '@/components/_common/IconButton';
import { Fill, Row } from '@/components/_common/layout';
import { Sheet } from '@/components/_common/Sheet';
import { DayCheckIns } from './DayCheckIns';
import { formatDayTitle } from './formatDayTitle';

type DaySheetProps = {
  localDate: string;
  /** The dates of the chart's points, ascending. */
  chartDates: string[];
  today: string;
  onSelectDate: (localDate: string) => void;
  onClose: () => void;
};

/** The day of a chart point. Its arrows are full-size targets for the adjacent points. */
export function DaySheet({ localDate, chartDates, today, onSelectDate, onClose }: DaySheetProps) {
  const index = chartDates.indexOf(localDate);
  const previousDate = chartDates[index - 1];
  const nextDate = chartDates[index + 1];
  const footer = (
    <Row $gap='list'>
      <IconButton
        label='Earlier day'
        icon='chevron-back'
        tone='neutral'
        disabled={!previousDate}
        isRepeatable
        onPress={() => previousDate && onSelectDate(previousDate)}
      />
      <Fill>
        <Button label='Close' variant='neutral' onPress={onClose} />
      </Fill>
      <IconButton
        label='Later day'
        icon='chevron-forward'
        tone='neutral'
        disabled={!nextDate}
        isRepeatable
        onPress={() => nextDate && onSelectDate(nextDate)}
      />
    </Row>
  );

  return (
    <Sheet title={formatDayTitle(localDate, today)} footer={footer} onClose={onClose}>
      <DayCheckIns localDate={localDate} today={today} onOpenEditor={onClose} />
    </Sheet>
  );
}
