import { eq } from 'drizzle-orm';
import type { JournalDatabase } from './journalDatabase';
import { storedValues } from './schema/journal';

/** Set by the triggers of migration 8 whenever an entry, check-in or verse note is deleted. */
const PENDING_FLAG_KEY = 'database.isCompactionPending';

export const MIN_IDLE_TIME_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 5_000;

/**
 * Rebuilds the database file from its live rows if a deletion has requested it. secure_delete
 * zeroes a deleted row, but not the stale copies that B-tree rebalancing left in other pages.
 */
export function compactJournal(database: JournalDatabase): Promise<void> {
  // `write` would open a transaction, and VACUUM cannot run inside one.
  return database.read(async (orm, connection) => {
    const matchesFlag = eq(storedValues.key, PENDING_FLAG_KEY);
    if ((await orm.$count(storedValues, matchesFlag)) === 0) return;
    await connection.execute('VACUUM');
    // Last, so that a kill or a full disk leaves the compaction pending.
    await orm.delete(storedValues).where(matchesFlag);
  });
}

/**
 * Compacts only after MIN_IDLE_TIME_MS without a query, because VACUUM blocks every other task.
 * Runs until an attempt fails or the returned function is called.
 */
export function compactWhenIdle(database: JournalDatabase): () => void {
  const timer = setInterval(() => {
    if (database.getIdleTimeMs() >= MIN_IDLE_TIME_MS) compactJournal(database).catch(stopTimer);
  }, IDLE_CHECK_INTERVAL_MS);

  function stopTimer() {
    clearInterval(timer);
  }

  return stopTimer;
}
