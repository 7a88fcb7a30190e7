import { and, between, gte } from 'drizzle-orm';
import { z } from 'zod/v3';
import { areNearDuplicates } from '@/core/followThrough/similarity';
import { toLocalDate } from '@/core/time/dates';
import type { JournalDatabase } from '../database/journalDatabase';
import { confessions } from '../database/schema/journal';
import { readStoredValue, type StoredValue } from '../database/storedValues';
import { LAST_QUOTA_STATUS } from '../guidance/guidanceState';
import { getEntryDetail, type EntryDetail } from '../journal/entryStore';
import { isSensitiveEntry } from './sensitiveEntry';

// A rolling window rather than a calendar day, so that repeats around midnight are counted.
const REPEAT_WINDOW_MS = 24 * 60 * 60 * 1000;
const MIN_REPEAT_COUNT = 3;

/** Only a timestamp, so that nothing derived from an entry outlives its deletion. */
export const REPEAT_NOTICE_SHOWN_AT: StoredValue<number> = {
  key: 'followThrough.repeatNoticeShownAt',
  schema: z.number(),
  defaultValue: 0,
};

export function isWithinRepeatWindow(timestamp: number): boolean {
  return Math.abs(Date.now() - timestamp) < REPEAT_WINDOW_MS;
}

/** True if the entry is a recent repeat, and none of its duplicates shows a sign of danger. */
export async function qualifiesForRepeatNotice(
  database: JournalDatabase,
  entryId: string
): Promise<boolean> {
  const entry = await getEntryDetail(database, entryId);
  if (!entry || !isWithinRepeatWindow(entry.createdAt)) return false;

  const duplicateIds = await listDuplicateIds(database, entry);
  if (duplicateIds.length < MIN_REPEAT_COUNT) return false;

  // An over-quota response opens the Paywall or carries a support flag that is not stored.
  // The notice must accompany neither.
  if (!entry.reflection && (await isQuotaExhausted(database))) return false;

  const duplicates = await Promise.all(duplicateIds.map((id) => getEntryDetail(database, id)));
  return !duplicates.some((duplicate) => duplicate && hasSignOfDanger(duplicate));
}

/** Includes harm done by the writer, which must not be answered as if it were a scruple. */
function hasSignOfDanger(entry: EntryDetail): boolean {
  const theme = entry.reflection?.theme;
  return theme === 'violence' || theme === 'control' || isSensitiveEntry(entry);
}

/** Searches the window that ends at `entry`. The result includes `entry` itself. */
async function listDuplicateIds(database: JournalDatabase, entry: EntryDetail): Promise<string[]> {
  const windowStart = entry.createdAt - REPEAT_WINDOW_MS;
  // The localDate condition lets SQLite use an index. The extra day covers a time zone change.
  const earliestLocalDate = toLocalDate(windowStart - REPEAT_WINDOW_MS);
  const rows = await database.read((orm) =>
    orm
      .select({ id: confessions.id, text: confessions.text })
      .from(confessions)
      .where(
        and(
          gte(confessions.localDate, earliestLocalDate),
          between(confessions.createdAt, windowStart, entry.createdAt)
        )
      )
  );
  return rows.filter((row) => areNearDuplicates(row.text, entry.text)).map((row) => row.id);
}

async function isQuotaExhausted(database: JournalDatabase): Promise<boolean> {
  const quota = await database.read((orm) => readStoredValue(orm, LAST_QUOTA_STATUS));
  return quota !== null && quota.remaining === 0 && Date.now() < Date.parse(quota.resetsAt);
}
