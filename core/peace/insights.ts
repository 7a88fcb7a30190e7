import { getRecentRange, type DateRange } from './dateRanges';

export const MIN_INSIGHTS_CHECK_INS = 7;

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** A number of days, or all time. */
export type InsightsPeriod = 30 | 90 | 'all';

/** The aggregate of a group of check-ins. A mean is null if the group has no such rating. */
export type MoodSummary = {
  checkInCount: number;
  meanMood: number | null;
  calmCount: number;
  meanCalm: number | null;
};

/** A summary with its sample size; see computeEffectiveDayCount. */
export type MoodSample = MoodSummary & { effectiveDayCount: number };

export type WeekdaySummary = MoodSample & { weekdayName: string };
export type TagSummary = MoodSample & { tag: string };
export type CalmSummary = MoodSummary & { calm: number };
export type MonthSummary = MoodSummary & { month: string };

/** The aggregate of a group of days, each weighted equally. */
export type DaySummary = { dayCount: number; meanMood: number | null };

export type Insights = {
  overall: MoodSample & { moodVariance: number };
  /** One item for each of WEEKDAY_NAMES. */
  byWeekday: WeekdaySummary[];
  /** By descending check-in count. */
  byTag: TagSummary[];
  byCalm: CalmSummary[];
  /** Days with a journal entry or a completed plan day. */
  activityDays: DaySummary;
  otherDays: DaySummary;
  /** The two months are independent of the period. */
  currentMonth: MonthSummary;
  previousMonth: MonthSummary;
};

export const EMPTY_SAMPLE: MoodSample = {
  checkInCount: 0,
  effectiveDayCount: 0,
  meanMood: null,
  calmCount: 0,
  meanCalm: null,
};

/** Returns null for all time. */
export function getPeriodRange(period: InsightsPeriod, today: string): DateRange | null {
  return period === 'all' ? null : getRecentRange(today, period);
}

/**
 * Kish's effective sample size: the number of distinct dates, reduced if a few of them hold most
 * check-ins. `dates` has one item for each check-in, and must not be empty.
 */
export function computeEffectiveDayCount(dates: string[]): number {
  const countsByDate = new Map<string, number>();
  for (const date of dates) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  const sumOfSquares = [...countsByDate.values()].reduce((sum, count) => sum + count ** 2, 0);
  return dates.length ** 2 / sumOfSquares;
}
