import { count, desc, sql } from 'drizzle-orm';
import { CHART_DAY_COUNT, MIN_CHART_CHECK_INS } from '@/core/peace/chartLayout';
import type { DailyMood } from '@/core/peace/dailyMood';
import { getMonthRange, getRecentRange, type DateRange } from '@/core/peace/dateRanges';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { checkIns } from '../database/schema/peace';
import { countCheckInsUpTo, isInRange } from './aggregates';

export type RecentMoods = { days: DailyMood[]; canShowChart: boolean };

export function getRecentMoods(database: JournalDatabase, today: string): Promise<RecentMoods> {
  return database.read(async (orm) => {
    const days = await selectDailyMoods(orm, getRecentRange(today, CHART_DAY_COUNT));
    const checkInCount = await countCheckInsUpTo(orm, MIN_CHART_CHECK_INS);
    return { days, canShowChart: days.length > 0 && checkInCount >= MIN_CHART_CHECK_INS };
  });
}

export function listMonthMoods(database: JournalDatabase, month: string): Promise<DailyMood[]> {
  return database.read((orm) => selectDailyMoods(orm, getMonthRange(month)));
}

/** Returns each "YYYY-MM" that has a check-in, newest first. */
export async function listCheckInMonths(database: JournalDatabase): Promise<string[]> {
  const month = sql<string>`substr(${checkIns.localDate}, 1, 7)`;
  const rows = await database.read((orm) =>
    orm.selectDistinct({ month }).from(checkIns).orderBy(desc(month))
  );
  return rows.map((row) => row.month);
}

function selectDailyMoods(orm: Orm, range: DateRange): Promise<DailyMood[]> {
  return orm
    .select({
      localDate: checkIns.localDate,
      meanMood: sql<number>`avg(${checkIns.mood})`,
      minMood: sql<number>`min(${checkIns.mood})`,
      checkInCount: count(),
    })
    .from(checkIns)
    .where(isInRange(range))
    .groupBy(checkIns.localDate)
    .orderBy(checkIns.localDate);
}
