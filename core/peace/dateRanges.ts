import { DAY_MS, toUtcDay } from '../time/utcDay';

// A date is "YYYY-MM-DD" and a month is "YYYY-MM". Arithmetic runs in UTC, where every day has
// 24 hours, so no result depends on the device's time zone.

/** UTC offsets span 26 hours, so westward travel can leave a stored date 2 days ahead of today. */
const MAX_DAYS_AHEAD = 2;

/** Both bounds are inclusive. */
export type DateRange = { startDate: string; endDate: string };

export function addDays(date: string, dayCount: number): string {
  return toUtcDay(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The `dayCount` days that end with `today`, extended by MAX_DAYS_AHEAD. */
export function getRecentRange(today: string, dayCount: number): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: addDays(today, MAX_DAYS_AHEAD) };
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(toUtcDay(firstDay.getTime()));
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}
