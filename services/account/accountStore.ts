import type { JournalDatabase } from '../database/journalDatabase';
import { accounts, type Account } from '../database/schema/journal';

export type AccountChanges = Partial<Omit<Account, 'id' | 'createdAt'>>;

/** Resolves to null until the disclaimers have been accepted. */
export async function getAccount(database: JournalDatabase): Promise<Account | null> {
  const account = await database.read((orm) => orm.select().from(accounts).get());
  return account ?? null;
}

export async function createAccount(database: JournalDatabase, regionCode: string): Promise<void> {
  await database.write((orm) =>
    orm.insert(accounts).values({ id: 1, createdAt: Date.now(), regionCode }).onConflictDoNothing()
  );
}

export async function updateAccount(
  database: JournalDatabase,
  changes: AccountChanges
): Promise<void> {
  await database.write((orm) => orm.update(accounts).set(changes));
}
