import type { Database } from '@evolu/sqlite-wasm';
import { DatabaseError, type DatabaseErrorCode } from '@/services/database/DatabaseError';
import type { SqlConnection, SqlValue } from '@/services/database/driver';

const ERROR_CODES_BY_RESULT_CODE: Record<number, DatabaseErrorCode> = {
  5: 'locked',
  11: 'corrupt',
  13: 'disk_full',
  26: 'corrupt',
};

/** Keys `database` in SQLCipher 4's file format, the one that the phone writes. */
export function createWasmConnection(database: Database, hexKey: string): SqlConnection {
  database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = 'raw:${hexKey}'`);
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
    const { resultCode = 0 } = error as { resultCode?: number };
    // The low byte of an extended result code is the primary code.
    throw new DatabaseError(ERROR_CODES_BY_RESULT_CODE[resultCode & 0xff] ?? 'unknown');
  }
}
