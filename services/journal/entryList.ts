import { and, desc, eq, exists, gt, isNotNull, isNull, sql, sum, type SQL } from 'drizzle-orm';
import { getFirstLine } from '@/core/journal/firstLine';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { confessions, drafts, reflections, type Entry } from '../database/schema/journal';
import { ownPosts } from '../database/schema/wall';

export const ENTRY_PAGE_SIZE = 30;
// A refetch runs one query for each loaded page, so the pages after the first are larger.
const LATER_PAGE_SIZE = 200;

export type EntryFilter = 'open' | 'laid_down';
export type EntryCursor = Pick<Entry, 'createdAt' | 'rowId'>;

/** What a list row shows. It deliberately holds nothing about crisis or abuse. */
export type EntrySummary = Pick<Entry, 'id' | 'rowId' | 'createdAt' | 'source'> & {
  firstLine: string;
  hasReflection: boolean;
  hasFailedRequest: boolean;
  hasDraft: boolean;
  /** Null unless the entry has a post on the wall. */
  prayedCount: number | null;
};

export type EntryPage = { entries: EntrySummary[]; nextCursor: EntryCursor | null };

/** Returns one page, newest first. Its cost does not depend on the size of the journal. */
export async function listEntries(
  database: JournalDatabase,
  filter: EntryFilter,
  cursor: EntryCursor | null
): Promise<EntryPage> {
  const pageSize = cursor ? LATER_PAGE_SIZE : ENTRY_PAGE_SIZE;
  const matchesFilter = (filter === 'open' ? isNull : isNotNull)(confessions.laidDownAt);
  const isBeforeCursor = cursor
    ? sql`(${confessions.createdAt}, ${confessions.rowId}) < (${cursor.createdAt}, ${cursor.rowId})`
    : undefined;
  const rows = await database.read((orm) =>
    orm
      .select(buildSummaryColumns(orm))
      .from(confessions)
      .where(and(matchesFilter, isBeforeCursor))
      .orderBy(desc(confessions.createdAt), desc(confessions.rowId))
      .limit(pageSize)
  );

  const lastRow = rows[pageSize - 1];
  return {
    entries: rows.map(({ text, ...columns }) => ({ ...columns, firstLine: getFirstLine(text) })),
    nextCursor: lastRow ? { createdAt: lastRow.createdAt, rowId: lastRow.rowId } : null,
  };
}

function buildSummaryColumns(orm: Orm) {
  const selectReflections = (condition: SQL) =>
    orm
      .select({ id: reflections.id })
      .from(reflections)
      .where(and(eq(reflections.confessionId, confessions.id), condition));
  const draft = orm.select({ id: drafts.id }).from(drafts).where(eq(drafts.id, confessions.id));
  const prayedCount = orm
    .select({ total: sum(ownPosts.prayedCount) })
    .from(ownPosts)
    .where(
      and(
        eq(ownPosts.confessionId, confessions.id),
        eq(ownPosts.status, 'approved'),
        gt(ownPosts.expiresAt, Date.now())
      )
    );

  return {
    id: confessions.id,
    rowId: confessions.rowId,
    createdAt: confessions.createdAt,
    source: confessions.source,
    text: confessions.text,
    hasReflection: exists(selectReflections(eq(reflections.status, 'ready'))).mapWith(Boolean),
    hasFailedRequest: exists(selectReflections(eq(reflections.status, 'failed'))).mapWith(Boolean),
    hasDraft: exists(draft).mapWith(Boolean),
    prayedCount: sql<number | null>`${prayedCount}`,
  };
}
