import type { Database } from '@evolu/sqlite-wasm';
import { DatabaseError, type DatabaseErrorCode } from '@/services/database/DatabaseError';
import {
  createPassphrasePragma,
  KEY_CHECK_STATEMENT,
  type SqlConnection,
  type SqlValue,
} from '@/services/database/driver';

const SQLITE_NOTADB = 26;

const ERROR_CODES_BY_RESULT_CODE: Record<number, DatabaseErrorCode> = {
  5: 'locked',
  11: 'corrupt',
  13: 'disk_full',
  [SQLITE_NOTADB]: 'corrupt',
};

export function createWasmConnection(database: Database, hexKey: string): SqlConnection {
  return createKeyedConnection(database, `PRAGMA key = 'raw:${hexKey}'`);
}

/** Closes `database` and returns null if `passphrase` does not decrypt it. */
export function createPassphraseConnection(
  database: Database,
  passphrase: string
): SqlConnection | null {
  try {
    const connection = createKeyedConnection(database, createPassphrasePragma(passphrase));
    database.exec(KEY_CHECK_STATEMENT);
    return connection;
  } catch (error) {
    database.close();
    if (getResultCode(error) === SQLITE_NOTADB) return null;
    throw toDatabaseError(error);
  }
}

/** Keys `database` in SQLCipher 4's file format, the one that the phone writes. */
function createKeyedConnection(database: Database, keyPragma: string): SqlConnection {
  database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; ${keyPragma}`);
  return {
    execute: (script) => translateErrors(() => void database.exec(script)),
    query: (sql, parameters) =>
      translateErrors(() => {
        const bind = parameters.length > 0 ? parameters : undefined;
        return database.selectArrays(sql, bind) as SqlValue[][];
      }),
    close: () => translateErrors(() => database.close()),
  };
}

async function translateErrors<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw toDatabaseError(error);
  }
}

function toDatabaseError(error: unknown): DatabaseError {
  return new DatabaseError(ERROR_CODES_BY_RESULT_CODE[getResultCode(error)] ?? 'unknown');
}

function getResultCode(error: unknown): number {
  const { resultCode = 0 } = error as { resultCode?: number };
  // The low byte of an extended result code is the primary code.
  return resultCode & 0xff;
}
