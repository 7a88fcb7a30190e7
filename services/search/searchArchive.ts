import { and, desc, sql, type SQL } from 'drizzle-orm';
import { createExcerpts, type Excerpt } from '@/core/search/excerpts';
import { isQueryTooLong, MAX_SEARCH_LENGTH } from '@/core/search/queryLimit';
import {
  buildMatchExpression,
  parseSearchQuery,
  type MatchKind,
  type SearchTerm,
} from '@/core/search/searchQuery';
import { SEARCH_SOURCES } from '@/core/search/searchSources';
import type { JournalDatabase } from '../database/journalDatabase';
import type { EntryCursor } from '../journal/entryList';
import { searchableEntries } from './searchableEntries';

export const SEARCH_PAGE_SIZE = 20;

export type SearchCursor = EntryCursor & { matchKind: MatchKind };
export type SearchResult = SearchCursor & { id: string; isLaidDown: boolean; excerpts: Excerpt[] };
export type SearchPage = { results: SearchResult[]; nextCursor: SearchCursor | null };

type ResultRequest = {
  terms: SearchTerm[];
  matchKind: MatchKind;
  cursor: EntryCursor | null;
  limit: number;
};

/**
 * Returns a page of the entries that contain every word of `query`. Whole-word matches precede
 * prefix matches, so "sin" lists "sinned" before "since". Each group is newest first.
 */
export async function searchArchive(
  database: JournalDatabase,
  query: string,
  cursor: SearchCursor | null = null
): Promise<SearchPage> {
  if (isQueryTooLong(query)) throw new RangeError(`query exceeds ${MAX_SEARCH_LENGTH} characters`);
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return { results: [], nextCursor: null };

  const matchKinds: MatchKind[] = cursor?.matchKind === 'prefix' ? ['prefix'] : ['word', 'prefix'];
  const results: SearchResult[] = [];
  for (const matchKind of matchKinds) {
    // One result beyond the page shows whether another page exists.
    const limit = SEARCH_PAGE_SIZE + 1 - results.length;
    if (limit === 0) break;
    const groupCursor = cursor?.matchKind === matchKind ? cursor : null;
    results.push(
      ...(await findResults(database, { terms, matchKind, cursor: groupCursor, limit }))
    );
  }

  const lastResult = results.length > SEARCH_PAGE_SIZE ? results[SEARCH_PAGE_SIZE - 1] : undefined;
  return {
    results: results.slice(0, SEARCH_PAGE_SIZE),
    nextCursor: lastResult ? toCursor(lastResult) : null,
  };
}

async function findResults(
  database: JournalDatabase,
  { terms, matchKind, cursor, limit }: ResultRequest
): Promise<SearchResult[]> {
  const { createdAt, rowId } = searchableEntries;
  const conditions = [buildMatchCondition(terms, matchKind)];
  if (matchKind === 'prefix') conditions.push(sql`NOT (${buildMatchCondition(terms, 'word')})`);
  if (cursor)
    conditions.push(sql`(${createdAt}, ${rowId}) < (${cursor.createdAt}, ${cursor.rowId})`);

  const rows = await database.read((orm) =>
    orm
      .select()
      .from(searchableEntries)
      .where(and(...conditions))
      .orderBy(desc(createdAt), desc(rowId))
      .limit(limit)
  );
  return rows.map((row) => ({
    id: row.id,
    rowId: row.rowId,
    createdAt: row.createdAt,
    isLaidDown: row.laidDownAt !== null,
    matchKind,
    excerpts: createExcerpts(row, terms, matchKind),
  }));
}

/** One subquery for each term, so that the terms may occur in different sources of an entry. */
function buildMatchCondition(terms: SearchTerm[], matchKind: MatchKind): SQL {
  const sourceCount = sql.raw(String(SEARCH_SOURCES.length));
  // The unary plus makes SQLite scan the created_at index, instead of reading every match to sort.
  const termConditions = terms.map(
    (term) => sql`+${searchableEntries.rowId} IN (
      SELECT rowid / ${sourceCount} FROM search_index
      WHERE search_index MATCH ${buildMatchExpression(term, matchKind)})`
  );
  return sql.join(termConditions, sql` AND `);
}

function toCursor({ createdAt, rowId, matchKind }: SearchResult): SearchCursor {
  return { createdAt, rowId, matchKind };
}
