import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DatabaseError } from '@/services/database/DatabaseError';
import {
  createPassphrasePragma,
  KEY_CHECK_STATEMENT,
  type DatabaseDriver,
  type SqlConnection,
  type SqlValue,
} from '@/services/database/driver';

const OPEN_OPTIONS = {
  useNewConnection: true,
  // The default also finalizes FTS5's internal statements, which crashes on close.
  finalizeUnusedStatementsBeforeClosing: false,
};

export const databaseDriver: DatabaseDriver = {
  hasDatabase: async (fileName) => getDatabaseFile(fileName).exists,

  openDatabase: (fileName, hexKey) =>
    openEncryptedDatabase(defaultDatabaseDirectory, fileName, `PRAGMA key = "x'${hexKey}'"`).then(
      createConnection,
      throwDatabaseError
    ),

  async deleteDatabase(fileName) {
    for (const file of [getDatabaseFile(fileName), getDatabaseFile(`${fileName}-journal`)]) {
      if (file.exists) file.delete();
    }
  },

  async openWithPassphrase(fileUri, passphrase) {
    const { parentDirectory, name } = new File(fileUri);
    const keyPragma = createPassphrasePragma(passphrase);
    try {
      return createConnection(await openEncryptedDatabase(parentDirectory.uri, name, keyPragma));
    } catch (error) {
      return /not a database/.test(String(error)) ? null : throwDatabaseError(error);
    }
  },
};

async function openEncryptedDatabase(directory: string, fileName: string, keyPragma: string) {
  const database = await openDatabaseAsync(fileName, OPEN_OPTIONS, directory);
  try {
    // SQLCipher requires the key to be the connection's first statement.
    await database.execAsync(keyPragma);
    // Plain SQLite ignores both pragmas and would store the journal unencrypted.
    const [cipherVersionRow] = await queryRows(database, 'PRAGMA cipher_version', []);
    if (!cipherVersionRow?.[0]) throw new DatabaseError('cipher_missing');
    await database.execAsync(KEY_CHECK_STATEMENT);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  async function throwStatementError(error: unknown): Promise<never> {
    // SQLCipher can report a page that failed its HMAC check with either of these messages.
    const isAmbiguous = /out of memory|SQL logic error/.test(String(error));
    if (isAmbiguous && (await hasCorruptPage(database))) throw new DatabaseError('corrupt');
    return throwDatabaseError(error);
  }

  async function queryVerifiedRows(sql: string, parameters: SqlValue[]) {
    const rows = await queryRows(database, sql, parameters);
    // SQLCipher returns a corrupt last page of a long row as zeros, and fails only the next read.
    if (rows.length > 0) await database.execAsync(KEY_CHECK_STATEMENT);
    return rows;
  }

  return {
    execute: (script) => database.execAsync(script).catch(throwStatementError),
    query: (sql, parameters) => queryVerifiedRows(sql, parameters).catch(throwStatementError),
    close: () => database.closeAsync().catch(throwDatabaseError),
  };
}

async function hasCorruptPage(database: SQLiteDatabase): Promise<boolean> {
  const failures = await queryRows(database, 'PRAGMA cipher_integrity_check', []).catch(
    throwDatabaseError
  );
  return failures.length > 0;
}

async function queryRows(database: SQLiteDatabase, sql: string, parameters: SqlValue[]) {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

function getDatabaseFile(fileName: string): File {
  // expo-sqlite reports a path, and expo-file-system takes a URI.
  return new File(`file://${defaultDatabaseDirectory}`, fileName);
}

/** expo-sqlite exposes SQLite's result code only through the standard message for that code. */
function throwDatabaseError(error: unknown): never {
  if (error instanceof DatabaseError) throw error;
  const message = String(error);
  if (/disk is full/.test(message)) throw new DatabaseError('disk_full');
  if (/not a database|disk image is malformed/.test(message)) throw new DatabaseError('corrupt');
  if (/database is locked/.test(message)) throw new DatabaseError('locked');
  throw new DatabaseError('unknown');
}
