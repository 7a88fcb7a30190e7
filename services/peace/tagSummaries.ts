import { desc, sql, type SQL } from 'drizzle-orm';
import type { DateRange } from '@/core/peace/dateRanges';
import { computeEffectiveDayCount, type TagSummary } from '@/core/peace/insights';
import { collapseWhitespace, groupByTag } from '@/core/peace/tags';
import type { Orm } from '../database/journalDatabase';
import { getSummaryColumns, selectTotals } from './aggregates';

/** Returns one summary for each tag, under its most frequent spelling, by descending count. */
export async function summarizeByTag(orm: Orm, range: DateRange | null): Promise<TagSummary[]> {
  const spellingSummaries = await summarizeTagTotals(orm, selectTotalsBySpelling(range));
  const spellingGroups = groupByTag(spellingSummaries, ({ tag }) => tag);
  const hasVariantSpellings = spellingGroups.some((group) => group.length > 1);
  const summaries = hasVariantSpellings
    ? await summarizeTagTotals(orm, selectTotalsBySpellingGroup(range, spellingGroups))
    : spellingGroups.flat();
  return summaries.map((summary) => ({ ...summary, tag: collapseWhitespace(summary.tag) }));
}

/** Repeats the totals of each distinct tag list once for each of its items, as `tag`. */
function selectTotalsBySpelling(range: DateRange | null): SQL {
  return sql`(
    select totals.*, stored_tag.value as tag
    from ${selectTotals('tags', range)}
    cross join json_each(totals.tags) as stored_tag
  ) as spelling_totals`;
}

/**
 * SQLite cannot call getTagKey, so it receives a mapping from spelling to tag. DISTINCT counts a
 * restored row once even if it holds two spellings of one tag.
 */
function selectTotalsBySpellingGroup(
  range: DateRange | null,
  spellingGroups: [TagSummary, ...TagSummary[]][]
): SQL {
  const spellings = spellingGroups.flatMap((group) =>
    group.map((summary) => ({ spelling: summary.tag, tag: group[0].tag }))
  );
  return sql`(
    with spellings as materialized (
      select value ->> 'spelling' as spelling, value ->> 'tag' as tag
      from json_each(${JSON.stringify(spellings)})
    )
    select distinct spellings.tag, tags, row_count, mood_sum, calm_count, calm_sum, dates
    from ${selectTotalsBySpelling(range)}
    cross join spellings on spellings.spelling = spelling_totals.tag
  )`;
}

async function summarizeTagTotals(orm: Orm, tagTotals: SQL): Promise<TagSummary[]> {
  const tag = sql<string>`tag`;
  const summaryColumns = getSummaryColumns();
  const rows = await orm
    .select({ tag, dates: sql<string>`group_concat(dates)`, ...summaryColumns })
    .from(tagTotals)
    .groupBy(tag)
    .orderBy(desc(summaryColumns.checkInCount), tag);
  return rows.map(({ dates, ...summary }) => ({
    ...summary,
    effectiveDayCount: computeEffectiveDayCount(dates.split(',')),
  }));
}
