import type { Backend } from '../backend/backend';
import type { JournalDatabase } from '../database/journalDatabase';
import { ownPosts } from '../database/schema/wall';
import { syncOwnPosts } from '../wall/syncOwnPosts';

// Far below the request timeout: a poor connection must not hold up a local task.
const REFRESH_TIMEOUT_MS = 6_000;

/** Resolves to whether the stored posts are current. A server failure gives false. */
export async function refreshPostsForExport(
  database: JournalDatabase,
  backend: Backend
): Promise<boolean> {
  if ((await database.read((orm) => orm.$count(ownPosts))) === 0) return true;
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), REFRESH_TIMEOUT_MS);
    syncOwnPosts(database, backend)
      .then(
        () => resolve(true),
        () => resolve(false)
      )
      .finally(() => clearTimeout(timer));
  });
}
