import dayjs from 'dayjs';

/** Returns the calendar date in the device's current time zone, as "YYYY-MM-DD". */
export function toLocalDate(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('h:mm a');
}

/** "2 January", with the year if it is not the current one. Takes a timestamp or a local date. */
export function formatDate(date: number | string, now = Date.now()): string {
  return dayjs(date).format(dayjs(date).isSame(now, 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

/** "January", with the year if it is not the current one. */
export function formatMonth(date: number | string, now = Date.now()): string {
  return dayjs(date).format(dayjs(date).isSame(now, 'year') ? 'MMMM' : 'MMMM YYYY');
}

/** "Today", "Yesterday" or a weekday within the last week, and the date otherwise. */
export function formatDay(date: number | string, now = Date.now()): string {
  return getRecentDayName(date, now) ?? formatDate(date, now);
}

/** Like formatDay, with the time of day for the last week: "Today, 9:14 pm". */
export function formatDayAndTime(timestamp: number, now = Date.now()): string {
  const dayName = getRecentDayName(timestamp, now);
  return dayName ? `${dayName}, ${formatTime(timestamp)}` : formatDate(timestamp, now);
}

/** For a moment within the next 24 hours: "today at 7:00 pm" or "tomorrow at 1:00 am". */
export function formatUpcomingTime(timestamp: number, now = Date.now()): string {
  return `${dayjs(timestamp).isSame(now, 'day') ? 'today' : 'tomorrow'} at ${formatTime(timestamp)}`;
}

function getRecentDayName(date: number | string, now: number): string | null {
  // Rounded, because a day with a clock change is not 24 hours long.
  const daysAgo = Math.round(
    dayjs(now).startOf('day').diff(dayjs(date).startOf('day'), 'day', true)
  );
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return daysAgo > 1 && daysAgo < 7 ? dayjs(date).format('dddd') : null;
}
