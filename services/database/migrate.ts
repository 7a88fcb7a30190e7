import { DatabaseError } from './DatabaseError';
import type { SqlConnection } from './driver';
import { runTransaction } from './journalDatabase';
import { journalMigration } from './migrations/001-journal';
import { wallMigration } from './migrations/002-wall';
import { entitlementMigration } from './migrations/003-entitlement';
import { bibleMigration } from './migrations/004-bible';
import { peaceMigration } from './migrations/005-peace';
import { followThroughMigration } from './migrations/006-follow-through';
import { searchMigration } from './migrations/007-search';
import { compactionMigration } from './migrations/008-compaction';

/** Script N upgrades `user_version` from N - 1 to N. Released scripts are never edited. */
export const MIGRATIONS = [
  journalMigration,
  wallMigration,
  entitlementMigration,
  bibleMigration,
  peaceMigration,
  followThroughMigration,
  searchMigration,
  compactionMigration,
];

export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  const currentVersion = Number(versionRow?.[0]);
  if (currentVersion > migrations.length) throw new DatabaseError('schema_too_new');
  if (currentVersion === migrations.length) return;

  await runTransaction(connection, async () => {
    for (const script of migrations.slice(currentVersion)) await connection.execute(script);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
