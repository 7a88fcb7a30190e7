import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { DatabaseError, getDatabaseErrorCode } from './DatabaseError';
import type { SqlConnection } from './driver';

export type Orm = SqliteRemoteDatabase;

type Task<Result> = (orm: Orm, connection: SqlConnection) => PromiseLike<Result>;

/**
 * Tasks run one at a time, in call order, so a read never sees half a transaction.
 * A task must not call `read` or `write` itself: it would wait for its own completion.
 */
export type JournalDatabase = {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write<Result>(task: Task<Result>): Promise<Result>;
  close(): Promise<void>;
  /** The time since a task was last enqueued. */
  getIdleTimeMs(): number;
  /** Reports each task that fails with `corrupt`. Returns a function that removes the listener. */
  addCorruptionListener(listener: () => void): () => void;
};

/** `reconnect` opens the same file again. It is called after a task has failed with `corrupt`. */
export function createJournalDatabase(
  initialConnection: SqlConnection,
  reconnect: () => Promise<SqlConnection>
): JournalDatabase {
  let connection = initialConnection;
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.query(sql, parameters);
    // For "get", Drizzle expects the row itself, or undefined, although its type says otherwise.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  let queueTail: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;
  let lastTaskTime = performance.now();
  const corruptionListeners = new Set<() => void>();

  async function handleCorruption(error: unknown) {
    if (getDatabaseErrorCode(error) !== 'corrupt') return;
    for (const listener of corruptionListeners) listener();
    // SQLCipher fails every later statement of a connection that has read a corrupt page.
    await connection.close();
    connection = await reconnect();
  }

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    lastTaskTime = performance.now();
    const result = queueTail.then(() => task(orm, connection)).catch(rethrowWithoutParameters);
    queueTail = result.catch(handleCorruption).catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask(() => runTransaction(connection, () => task(orm, connection))),
    close: () => (closing ??= enqueueTask(() => connection.close())),
    getIdleTimeMs: () => performance.now() - lastTaskTime,
    addCorruptionListener(listener) {
      corruptionListeners.add(listener);
      return () => void corruptionListeners.delete(listener);
    },
  };
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => PromiseLike<Result>
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function rethrowWithoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError
    ? new DatabaseError(getDatabaseErrorCode(error.cause))
    : error;
}
