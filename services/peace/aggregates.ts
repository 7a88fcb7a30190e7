import { between, sql, type SQL } from 'drizzle-orm';
import type { DateRange } from '@/core/peace/dateRanges';
import type { Orm } from '../database/journalDatabase';
import { checkIns } from '../database/schema/peace';

/** A null `range` matches every row. */
export function isInRange(range: DateRange | null): SQL {
  return range ? between(checkIns.localDate, range.startDate, range.endDate) : sql`true`;
}

/**
 * A subquery with one row of totals for each value of `column`. Each of these columns leads a
 * covering index, so SQLite groups the whole table without sorting it.
 */
export function selectTotals(column: 'localDate' | 'calm' | 'tags', range: DateRange | null): SQL {
  return sql`(
    select ${checkIns[column]}, count(*) as row_count,
      total(mood) as mood_sum, total(mood * mood) as mood_square_sum,
      count(calm) as calm_count, total(calm) as calm_sum,
      group_concat(local_date) as dates
    from check_ins
    where ${isInRange(range)}
    group by ${checkIns[column]}
  ) as totals`;
}

/** The select list that combines rows of selectTotals into a MoodSummary. */
export function getSummaryColumns() {
  return {
    checkInCount: sql<number>`total(row_count)`,
    meanMood: sql<number | null>`sum(mood_sum) / sum(row_count)`,
    calmCount: sql<number>`total(calm_count)`,
    meanCalm: sql<number | null>`sum(calm_sum) / nullif(sum(calm_count), 0)`,
  };
}

/** Stops at `limit`, so the cost is independent of the table size. */
export async function countCheckInsUpTo(orm: Orm, limit: number): Promise<number> {
  const rows = await orm.select({ localDate: checkIns.localDate }).from(checkIns).limit(limit);
  return rows.length;
}
