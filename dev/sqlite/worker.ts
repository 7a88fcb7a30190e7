import initializeSqlite, { type SAHPoolUtil } from '@evolu/sqlite-wasm';
import { DatabaseError, getDatabaseErrorCode } from '@/services/database/DatabaseError';
import type { SqlConnection, SqlValue } from '@/services/database/driver';
import { waitForFileAccess } from './fileAccess';
import { openMemoryDatabase, takeMemoryFile } from './memoryFiles';
import { createWasmConnection } from './wasmConnection';
import type { WorkerRequest, WorkerResponse } from './workerProtocol';

const VFS_NAME = 'opfs-sahpool';

// The file pool never rolls back a hot rollback journal, so only WAL survives an interrupted write.
// It has no shared memory, hence the exclusive lock. With a checkpoint and a truncation at every
// commit, the log holds only the latest transaction, and so no deleted text.
const WAL_PRAGMAS = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 1; PRAGMA journal_size_limit = 0`;

const sqliteLoading = initializeSqlite();
const connections = new Map<string, SqlConnection>();
let filePoolLoading: Promise<SAHPoolUtil> | undefined;

/** A failure is not cached, so a retry succeeds once the other tab has closed. */
function getFilePool(): Promise<SAHPoolUtil> {
  filePoolLoading ??= createFilePool().catch((error: unknown) => {
    filePoolLoading = undefined;
    throw error;
  });
  return filePoolLoading;
}

async function createFilePool(): Promise<SAHPoolUtil> {
  const [sqlite] = await Promise.all([sqliteLoading, waitForFileAccess()]);
  return sqlite.installOpfsSAHPoolVfs({ name: VFS_NAME, initialCapacity: 8 });
}

function getConnection(fileName: string): SqlConnection {
  const connection = connections.get(fileName);
  if (!connection) throw new DatabaseError('unknown');
  return connection;
}

const operations = {
  async hasDatabase(fileName: string) {
    return (await getFilePool()).getFileNames().includes(`/${fileName}`);
  },
  async openDatabase(fileName: string, hexKey: string) {
    await getFilePool();
    const { oo1 } = await sqliteLoading;
    const database = new oo1.DB(`/${fileName}`, 'c', `multipleciphers-${VFS_NAME}`);
    const connection = createWasmConnection(database, hexKey);
    try {
      await connection.execute(WAL_PRAGMAS);
    } catch (error) {
      await connection.close();
      throw error;
    }
    connections.set(fileName, connection);
  },
  async deleteDatabase(fileName: string) {
    const pool = await getFilePool();
    for (const suffix of ['', '-journal', '-wal']) pool.unlink(`/${fileName}${suffix}`);
  },
  /** The file pool cannot import an encrypted file, so a backup is opened as a memory file. */
  async openMemoryDatabase(path: string, bytes: Uint8Array, passphrase: string) {
    const connection = openMemoryDatabase(await sqliteLoading, path, bytes, passphrase);
    if (connection) connections.set(path, connection);
    return connection !== null;
  },
  takeMemoryFile: async (path: string) => takeMemoryFile(await sqliteLoading, path),
  execute: (fileName: string, script: string) => getConnection(fileName).execute(script),
  query: (fileName: string, sql: string, parameters: SqlValue[]) =>
    getConnection(fileName).query(sql, parameters),
  close: (fileName: string) => getConnection(fileName).close(),
};

export type WorkerOperations = typeof operations;

// Starts while the page is still evaluating its bundle. The first request reports a failure.
getFilePool().catch(() => undefined);

self.onmessage = async ({ data: { id, operation, args } }: MessageEvent<WorkerRequest>) => {
  try {
    const result: unknown = await Reflect.apply(operations[operation], undefined, args);
    self.postMessage({ id, result } satisfies WorkerResponse);
  } catch (error) {
    self.postMessage({ id, errorCode: getDatabaseErrorCode(error) } satisfies WorkerResponse);
  }
};
