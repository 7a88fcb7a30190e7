import { randomUUID } from 'node:crypto';

// The part of expo-sqlite that device/databaseDriver.ts calls, on the WebAssembly build of SQLite.

export const defaultDatabaseDirectory = '/mock/document/SQLite';

// Loading takes real time, so it must finish before a test uses fake timers.
let sqlite;
beforeAll(async () => {
  sqlite = await globalThis.loadSqlite();
});

// A new prefix gives each test its own files.
let pathPrefix;
beforeEach(() => {
  pathPrefix = `/${randomUUID()}-`;
});

export async function openDatabaseAsync(fileName) {
  const database = new sqlite.oo1.DB(pathPrefix + fileName, 'c');

  function selectRows(sql, parameters) {
    // This build encrypts with SQLite3 Multiple Ciphers, which lacks SQLCipher's version pragma.
    if (sql === 'PRAGMA cipher_version') return database.selectArrays('SELECT sqlite3mc_version()');
    return database.selectArrays(sql, parameters.length > 0 ? parameters : undefined);
  }

  return {
    execAsync: async (script) => void database.exec(script),
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(parameters) {
        const rows = selectRows(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    closeAsync: async () => database.close(),
  };
}
