import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Orm } from '../database/journalDatabase';
import { splitIntoBatches } from './batches';
import { SECTION_TABLES } from './exportSections';

/** Inserts rows by section name, without merging. Parent tables come first. */
export async function insertSectionRows(
  orm: Orm,
  sections: Record<string, object[]>
): Promise<void> {
  for (const [sectionName, table] of Object.entries<SQLiteTable>(SECTION_TABLES)) {
    for (const batch of splitIntoBatches(sections[sectionName] ?? [])) {
      await orm.insert(table).values(batch);
    }
  }
}
