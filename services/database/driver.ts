export type SqlValue = string | number | null | Uint8Array;

/** An open, keyed connection. Every method rejects with a DatabaseError. */
export type SqlConnection = {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

/** Encrypted SQLite files in the app's private storage. */
export type DatabaseDriver = {
  hasDatabase(fileName: string): Promise<boolean>;
  openDatabase(fileName: string, hexKey: string): Promise<SqlConnection>;
  /** Succeeds if the file does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
  /**
   * Opens a SQLCipher 4 file in the cache, with a key that SQLCipher derives from `passphrase`.
   * An empty file becomes a new database. Resolves to null if that key does not decrypt the file.
   */
  openWithPassphrase(fileUri: string, passphrase: string): Promise<SqlConnection | null>;
};

/** SQLCipher checks a key only when it first reads the file. */
export const KEY_CHECK_STATEMENT = 'SELECT count(*) FROM sqlite_master';

/** Returns the `PRAGMA key` statement for a passphrase. A pragma cannot take a bound parameter. */
export function createPassphrasePragma(passphrase: string): string {
  // x'…' and raw:… would be used as the key itself, and an empty string would disable encryption.
  const keyText = /^(x'|raw:|$)/i.test(passphrase) ? ` ${passphrase}` : passphrase;
  return `PRAGMA key = '${keyText.replace(/'/g, "''")}'`;
}
