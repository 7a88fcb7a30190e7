import type { DailyMood } from './dailyMood';
import { countDaysBetween, getRecentRange, type DateRange } from './dateRanges';

export const CHART_DAY_COUNT = 30;
export const MIN_CHART_CHECK_INS = 2;

export type ChartPoint = DailyMood & { x: number };

/** Inclusive indexes into the chart's points. */
export type IndexRange = { startIndex: number; endIndex: number };

/** Ends on `today`, or on the last of `days` if that is later. `days` is sorted by date. */
export function getChartRange(days: DailyMood[], today: string): DateRange {
  const lastDate = days[days.length - 1]?.localDate ?? today;
  return {
    startDate: getRecentRange(today, CHART_DAY_COUNT).startDate,
    endDate: lastDate > today ? lastDate : today,
  };
}

/** Maps `range` linearly to x coordinates from 0 to `width`. */
export function getDateX(date: string, { startDate, endDate }: DateRange, width: number): number {
  return (countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate)) * width;
}

/** Splits `days`, sorted by date, wherever a date is missing. */
export function findConsecutiveRuns(days: DailyMood[]): IndexRange[] {
  const runs: IndexRange[] = [];
  let startIndex = 0;
  days.forEach((day, index) => {
    const nextDay = days[index + 1];
    if (nextDay && countDaysBetween(day.localDate, nextDay.localDate) === 1) return;
    runs.push({ startIndex, endIndex: index });
    startIndex = index + 1;
  });
  return runs;
}

/** The horizontal distance to the nearest other point, or Infinity if there is none. */
export function getNearestPointDistance(point: ChartPoint, points: ChartPoint[]): number {
  const otherPoints = points.filter((other) => other !== point);
  return Math.min(...otherPoints.map((other) => Math.abs(other.x - point.x)));
}
