import { count, isNotNull, sql } from 'drizzle-orm';
import { addMonths, getMonth, getMonthRange, type DateRange } from '@/core/peace/dateRanges';
import {
  EMPTY_SAMPLE,
  getPeriodRange,
  MIN_INSIGHTS_CHECK_INS,
  WEEKDAY_NAMES,
  type Insights,
  type InsightsPeriod,
} from '@/core/peace/insights';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { planProgress } from '../database/schema/bible';
import { confessions } from '../database/schema/journal';
import { countCheckInsUpTo, getSummaryColumns, selectTotals } from './aggregates';
import { summarizeByTag } from './tagSummaries';

export type InsightsResult =
  { status: 'insufficient_data'; checkInCount: number } | { status: 'ready'; insights: Insights };

export function loadInsights(
  database: JournalDatabase,
  period: InsightsPeriod,
  today: string
): Promise<InsightsResult> {
  return database.read<InsightsResult>(async (orm) => {
    const checkInCount = await countCheckInsUpTo(orm, MIN_INSIGHTS_CHECK_INS);
    if (checkInCount < MIN_INSIGHTS_CHECK_INS) return { status: 'insufficient_data', checkInCount };

    return { status: 'ready', insights: await selectInsights(orm, period, today) };
  });
}

async function selectInsights(orm: Orm, period: InsightsPeriod, today: string): Promise<Insights> {
  const range = getPeriodRange(period, today);
  // Sent together, so the queries do not each wait for a round trip to the database thread.
  const [overall, byWeekday, byTag, byCalm, byActivity, currentMonth, previousMonth] =
    await Promise.all([
      summarizeRange(orm, range),
      summarizeByWeekday(orm, range),
      summarizeByTag(orm, range),
      summarizeByCalm(orm, range),
      summarizeByActivity(orm, range),
      summarizeMonth(orm, getMonth(today)),
      summarizeMonth(orm, addMonths(getMonth(today), -1)),
    ]);
  return { overall, byWeekday, byTag, byCalm, ...byActivity, currentMonth, previousMonth };
}

/** The select list of a MoodSample over daily totals. See computeEffectiveDayCount. */
function getSampleColumns() {
  const sampleSize = sql`sum(row_count) * sum(row_count) / total(row_count * row_count)`;
  return { ...getSummaryColumns(), effectiveDayCount: sql<number>`coalesce(${sampleSize}, 0)` };
}

async function summarizeRange(orm: Orm, range: DateRange | null) {
  const columns = getSampleColumns();
  const { meanMood } = columns;
  const meanSquare = sql`sum(mood_square_sum) / sum(row_count)`;
  const moodVariance = sql<number>`coalesce(${meanSquare} - (${meanMood}) * (${meanMood}), 0)`;
  const sample = await orm
    .select({ ...columns, moodVariance })
    .from(selectTotals('localDate', range))
    .get();
  return sample ?? { ...EMPTY_SAMPLE, moodVariance: 0 };
}

async function summarizeMonth(orm: Orm, month: string) {
  return { ...(await summarizeRange(orm, getMonthRange(month))), month };
}

async function summarizeByWeekday(orm: Orm, range: DateRange | null) {
  // %w starts at Sunday, and WEEKDAY_NAMES at Monday.
  const weekdayIndex = sql<number>`(strftime('%w', local_date) + 6) % 7`;
  const rows = await orm
    .select({ weekdayIndex, sample: getSampleColumns() })
    .from(selectTotals('localDate', range))
    .groupBy(weekdayIndex);
  return WEEKDAY_NAMES.map((weekdayName, index) => ({
    ...(rows.find((row) => row.weekdayIndex === index)?.sample ?? EMPTY_SAMPLE),
    weekdayName,
  }));
}

function summarizeByCalm(orm: Orm, range: DateRange | null) {
  const calm = sql<number>`calm`;
  return orm
    .select({ calm, ...getSummaryColumns() })
    .from(selectTotals('calm', range))
    .where(isNotNull(calm))
    .groupBy(calm)
    .orderBy(calm);
}

async function summarizeByActivity(orm: Orm, range: DateRange | null) {
  const hasActivity = sql`local_date in (
    select local_date from ${confessions} union all select local_date from ${planProgress}
  )`.mapWith(Boolean);
  const summary = { dayCount: count(), meanMood: sql<number>`avg(mood_sum / row_count)` };
  const rows = await orm
    .select({ hasActivity, summary })
    .from(selectTotals('localDate', range))
    .groupBy(hasActivity);

  const emptySummary = { dayCount: 0, meanMood: null };
  return {
    activityDays: rows.find((row) => row.hasActivity)?.summary ?? emptySummary,
    otherDays: rows.find((row) => !row.hasActivity)?.summary ?? emptySummary,
  };
}
