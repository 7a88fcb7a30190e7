import { formatDate } from '../time/dates';
import { roundMean } from './ratings';

/** The aggregate of one date that has at least one check-in. */
export type DailyMood = {
  localDate: string;
  meanMood: number;
  minMood: number;
  checkInCount: number;
};

/** The mean over all check-ins of `days`, which must not be empty. */
export function computeMeanMood(days: DailyMood[]): number {
  const moodSum = days.reduce((sum, day) => sum + day.meanMood * day.checkInCount, 0);
  const checkInCount = days.reduce((sum, day) => sum + day.checkInCount, 0);
  return moodSum / checkInCount;
}

/** "3 June, mood 4". */
export function describeDailyMood({ localDate, meanMood }: DailyMood): string {
  return `${formatDate(localDate)}, mood ${roundMean(meanMood)}`;
}
