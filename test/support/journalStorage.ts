import { randomBytes, randomUUID } from 'node:crypto';
import { openBlobDatabase } from '@/dev/sqlite/blobDatabase';
import { openMemoryDatabase, takeMemoryFile, writeMemoryFile } from '@/dev/sqlite/memoryFiles';
import { createWasmConnection } from '@/dev/sqlite/wasmConnection';
import { createBlobFileExchange } from '@/dev/standIns/blobFiles';
import { openJournal } from '@/services/database/openJournal';

/**
 * A key store, a file cache and a driver for real encrypted SQLite, on the WebAssembly build's
 * memory files. The file picker returns the next item of `filesToPick`.
 */
export async function createTestStorage() {
  const sqlite = await globalThis.loadSqlite();
  const pathsByFileName = new Map();
  const cachedBlobs = new Map();
  const filesToPick = [];
  let storedKey = null;

  function getPath(fileName) {
    if (!pathsByFileName.has(fileName)) pathsByFileName.set(fileName, `/${randomUUID()}.db`);
    return pathsByFileName.get(fileName);
  }

  const databaseDriver = {
    hasDatabase: async (fileName) => pathsByFileName.has(fileName),
    deleteDatabase: async (fileName) => void pathsByFileName.delete(fileName),
    openDatabase: async (fileName, hexKey) =>
      createWasmConnection(new sqlite.oo1.DB(getPath(fileName), 'c'), hexKey),
    openWithPassphrase: (fileUri, passphrase) =>
      openBlobDatabase(cachedBlobs, fileUri, {
        openFile: async (path, bytes) => openMemoryDatabase(sqlite, path, bytes, passphrase),
        takeFile: async (path) => takeMemoryFile(sqlite, path),
      }),
  };
  const keyStore = {
    readKey: async () => storedKey,
    createKey: async () => (storedKey = randomBytes(32).toString('hex')),
    deleteKey: async () => void (storedKey = null),
  };
  const fileExchange = createBlobFileExchange(cachedBlobs, {
    saveFile: () => undefined,
    chooseFile: async () => filesToPick.shift() ?? null,
  });
  const writeDatabaseFile = (fileName, bytes) => writeMemoryFile(sqlite, getPath(fileName), bytes);

  return { databaseDriver, keyStore, fileExchange, cachedBlobs, filesToPick, writeDatabaseFile };
}

export async function openTestJournal() {
  return openJournal(await createTestStorage());
}
