import type { DailyMood } from './dailyMood';
import { countDaysBetween, getRecentRange } from './dateRanges';
import { MIN_RATING } from './ratings';

const WINDOW_DAY_COUNT = 7;
const MIN_LOW_DAY_COUNT = 3;
const COOLDOWN_DAY_COUNT = 14;

/** True if several recent days have a check-in at MIN_RATING, unless the offer is in cooldown. */
export function shouldOfferHelp(
  days: DailyMood[],
  today: string,
  dismissalDate: string | null
): boolean {
  // The absolute value keeps a dismissal made under a wrong, future clock from lasting for years.
  const isInCooldown =
    dismissalDate !== null && Math.abs(countDaysBetween(dismissalDate, today)) < COOLDOWN_DAY_COUNT;
  if (isInCooldown) return false;

  const { startDate } = getRecentRange(today, WINDOW_DAY_COUNT);
  const lowDays = days.filter((day) => day.localDate >= startDate && day.minMood === MIN_RATING);
  return lowDays.length >= MIN_LOW_DAY_COUNT;
}
