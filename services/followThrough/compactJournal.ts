import type { JournalDatabase } from '../database/journalDatabase';

/**
 * Rebuilds the database file from its live rows. secure_delete zeroes a deleted row, but not the
 * stale copies that earlier B-tree rebalancing left in the unallocated space of other pages.
 */
export function compactJournal(database: JournalDatabase): Promise<void> {
  // `write` would open a transaction, and VACUUM cannot run inside one.
  return database.read((_orm, connection) => connection.execute('VACUUM'));
}
