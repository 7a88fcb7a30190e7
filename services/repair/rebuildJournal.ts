import type { Orm } from '../database/journalDatabase';
import { findJournalFileNames } from '../database/journalFileNames';
import { openJournalFile, type JournalStorage } from '../database/openJournal';
import { accounts } from '../database/schema/journal';
import { appendToNewDraft, NEW_DRAFT_ID } from '../journal/draftStore';
import { insertSectionRows } from '../transfer/insertSectionRows';
import type { SalvagedRows } from './salvageRows';

/** Replaces a closed, corrupt journal. Its file is deleted only after `rows` are committed. */
export async function rebuildJournal(storage: JournalStorage, rows: SalvagedRows): Promise<void> {
  const { databaseDriver } = storage;
  const fileNames = await findJournalFileNames(databaseDriver);
  await databaseDriver.deleteDatabase(fileNames.next);
  const database = await openJournalFile(storage, fileNames.next);
  try {
    await database.write((orm) => insertSalvagedRows(orm, rows));
  } finally {
    await database.close();
  }
  await databaseDriver.deleteDatabase(fileNames.current);
}

async function insertSalvagedRows(orm: Orm, rows: SalvagedRows): Promise<void> {
  const entryIds = new Set<string | null>(rows.confessions.map(({ id }) => id));
  const hasEntry = (row: { confessionId: string | null }) => entryIds.has(row.confessionId);
  const isOrphanedDraft = ({ id }: { id: string }) => id !== NEW_DRAFT_ID && !entryIds.has(id);

  await insertSectionRows(orm, {
    ...rows,
    reflections: rows.reflections.filter(hasEntry),
    keptSteps: rows.keptSteps.filter(hasEntry),
    drafts: rows.drafts.filter((draft) => !isOrphanedDraft(draft)),
    posts: rows.posts.map((post) => (hasEntry(post) ? post : { ...post, confessionId: null })),
  });
  for (const { text } of rows.drafts.filter(isOrphanedDraft)) await appendToNewDraft(orm, text);

  // The lock setting is unknown without the account row, and a repair must not remove a lock.
  if (rows.account.length === 0) {
    await orm
      .insert(accounts)
      .values({ id: 1, createdAt: Date.now(), regionCode: '', lockEnabled: true });
  }
}
