import { randomBytes, randomUUID } from 'node:crypto';
import { createWasmConnection } from '@/dev/sqlite/wasmConnection';
import { openJournal } from '@/services/database/openJournal';

/** A key store and a driver for real encrypted SQLite, on the WebAssembly build's memory files. */
export async function createTestStorage() {
  const sqlite = await globalThis.loadSqlite();
  const pathsByFileName = new Map();
  let storedKey = null;

  const databaseDriver = {
    hasDatabase: async (fileName) => pathsByFileName.has(fileName),
    deleteDatabase: async (fileName) => void pathsByFileName.delete(fileName),
    async openDatabase(fileName, hexKey) {
      if (!pathsByFileName.has(fileName)) pathsByFileName.set(fileName, `/${randomUUID()}.db`);
      return createWasmConnection(new sqlite.oo1.DB(pathsByFileName.get(fileName), 'c'), hexKey);
    },
  };
  const keyStore = {
    readKey: async () => storedKey,
    createKey: async () => (storedKey = randomBytes(32).toString('hex')),
    deleteKey: async () => void (storedKey = null),
  };
  return { databaseDriver, keyStore };
}

export async function openTestJournal() {
  return openJournal(await createTestStorage());
}
