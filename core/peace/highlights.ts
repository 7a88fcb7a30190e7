import type { DaySummary, Insights, MoodSample } from './insights';
import { formatMean } from './ratings';

const MAX_HIGHLIGHT_COUNT = 2;
/** Applies to each side. Check-ins on one day are correlated, so the sample size is in days. */
const MIN_DAY_COUNT = 4;
const MIN_MOOD_DIFFERENCE = 0.5;
/** Stricter than the usual 1.96, because about 15 comparisons are tested at once. */
const MIN_Z_SCORE = 2.8;

type Comparison = {
  group: DaySummary;
  groupLabel: string;
  baseline: DaySummary;
  baselineLabel: string;
};

type Highlight = { sentence: string; zScore: number };

/** Describes the best-supported differences in mood, at most one for each dimension. */
export function describeHighlights(insights: Insights): string[] {
  const { overall } = insights;
  const weekdayComparisons = insights.byWeekday.map((group) => ({
    group: toDaySummary(group),
    groupLabel: `on ${group.weekdayName}s`,
    baseline: subtractGroup(overall, group),
    baselineLabel: 'on other days',
  }));
  const tagComparisons = insights.byTag.map((group) => ({
    group: toDaySummary(group),
    groupLabel: `in check-ins tagged “${group.tag}”`,
    baseline: subtractGroup(overall, group),
    baselineLabel: 'in the others',
  }));
  const activityComparison = {
    group: insights.activityDays,
    groupLabel: 'on days when you wrote or did a plan day',
    baseline: insights.otherDays,
    baselineLabel: 'on other days',
  };

  const candidates = [weekdayComparisons, tagComparisons, [activityComparison]].flatMap(
    (comparisons) => {
      const highlights = comparisons
        .map((comparison) => evaluateComparison(comparison, overall.moodVariance))
        .filter((highlight) => highlight !== null);
      return selectStrongest(highlights, 1);
    }
  );
  return selectStrongest(candidates, MAX_HIGHLIGHT_COUNT).map(({ sentence }) => sentence);
}

function toDaySummary({ effectiveDayCount, meanMood }: MoodSample): DaySummary {
  return { dayCount: Math.round(effectiveDayCount), meanMood };
}

/** Summarizes the check-ins of `overall` outside `group`. The day count is an estimate. */
function subtractGroup(overall: MoodSample, group: MoodSample): DaySummary {
  const checkInCount = overall.checkInCount - group.checkInCount;
  if (checkInCount === 0) return { dayCount: 0, meanMood: null };
  return {
    dayCount: Math.min(checkInCount, toDaySummary(overall).dayCount),
    meanMood: (getMoodSum(overall) - getMoodSum(group)) / checkInCount,
  };
}

function getMoodSum({ meanMood, checkInCount }: MoodSample): number {
  return (meanMood ?? 0) * checkInCount;
}

function evaluateComparison(comparison: Comparison, moodVariance: number): Highlight | null {
  const { group, groupLabel, baseline, baselineLabel } = comparison;
  if (group.meanMood === null || baseline.meanMood === null) return null;
  if (group.dayCount < MIN_DAY_COUNT || baseline.dayCount < MIN_DAY_COUNT) return null;

  const difference = Math.abs(group.meanMood - baseline.meanMood);
  if (difference < MIN_MOOD_DIFFERENCE) return null;

  const standardError = Math.sqrt(moodVariance * (1 / group.dayCount + 1 / baseline.dayCount));
  const zScore = difference / standardError;
  if (zScore < MIN_Z_SCORE) return null;

  const direction = group.meanMood > baseline.meanMood ? 'higher' : 'lower';
  const means = `${formatMean(group.meanMood)}, against ${formatMean(baseline.meanMood)}`;
  return {
    zScore,
    sentence: `Your mood was ${direction} ${groupLabel}: ${means} ${baselineLabel}.`,
  };
}

function selectStrongest(highlights: Highlight[], limit: number): Highlight[] {
  return [...highlights].sort((first, second) => second.zScore - first.zScore).slice(0, limit);
}
