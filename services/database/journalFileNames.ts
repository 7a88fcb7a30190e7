import type { DatabaseDriver } from './driver';

export const JOURNAL_FILE_NAME = 'journal.db';

/**
 * A repair writes the next file of this cycle and commits by deleting the current one. With three
 * names, the current file is unambiguous even if a kill leaves two.
 */
const FILE_CYCLE = [
  { previous: 'journal-3.db', current: JOURNAL_FILE_NAME, next: 'journal-2.db' },
  { previous: JOURNAL_FILE_NAME, current: 'journal-2.db', next: 'journal-3.db' },
  { previous: 'journal-2.db', current: 'journal-3.db', next: JOURNAL_FILE_NAME },
] as const;

export type JournalFileNames = (typeof FILE_CYCLE)[number];

export async function findJournalFileNames(driver: DatabaseDriver): Promise<JournalFileNames> {
  for (const fileNames of FILE_CYCLE) {
    const hasCurrent = await driver.hasDatabase(fileNames.current);
    if (hasCurrent && !(await driver.hasDatabase(fileNames.previous))) return fileNames;
  }
  return FILE_CYCLE[0];
}
