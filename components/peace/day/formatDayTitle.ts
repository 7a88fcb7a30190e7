import dayjs from 'dayjs';
import { formatDate } from '@/core/time/dates';

/** "Today, 3 June" or "Monday, 3 June". */
export function formatDayTitle(localDate: string, today: string): string {
  const dayName = localDate === today ? 'Today' : dayjs(localDate).format('dddd');
  return `${dayName}, ${formatDate(localDate)}`;
}
