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
};
