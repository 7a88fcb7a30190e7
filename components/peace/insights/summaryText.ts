import type { MoodSummary } from '@/core/peace/insights';
import { formatMean, roundMean } from '@/core/peace/ratings';
import { formatQuantity } from '@/core/text/count';

export function formatOptionalMean(mean: number | null): string {
  return mean === null ? '–' : formatMean(mean);
}

/** "12 check-ins, calm 3.5", or only the count if there is no calm rating. */
export function formatSummaryCaption({ checkInCount, meanCalm }: MoodSummary): string {
  const count = formatQuantity(checkInCount, 'check-in');
  return meanCalm === null ? count : `${count}, calm ${formatMean(meanCalm)}`;
}

/** The accessible name of a bar: "Monday, mood 3.5, 4 check-ins". */
export function describeMean(label: string, meanMood: number | null, caption: string): string {
  return meanMood === null
    ? `${label}, ${caption}`
    : `${label}, mood ${formatMean(meanMood)}, ${caption}`;
}

/** Subtracts the rounded means, so that the result agrees with the displayed values. */
export function describeMoodChange(
  current: MoodSummary,
  previous: MoodSummary
): string | undefined {
  if (current.meanMood === null || previous.meanMood === null) return undefined;
  const change = roundMean(current.meanMood) - roundMean(previous.meanMood);
  if (change === 0) return 'No change';
  return `${formatMean(Math.abs(change))} ${change > 0 ? 'higher' : 'lower'}`;
}
