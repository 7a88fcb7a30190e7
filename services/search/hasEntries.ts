import type { JournalDatabase } from '../database/journalDatabase';
import { confessions } from '../database/schema/journal';

/** Counts laid-down entries too, because search covers them. */
export async function hasEntries(database: JournalDatabase): Promise<boolean> {
  const rows = await database.read((orm) =>
    orm.select({ rowId: confessions.rowId }).from(confessions).limit(1)
  );
  return rows.length > 0;
}
