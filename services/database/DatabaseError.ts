export type DatabaseErrorCode =
  | 'disk_full'
  | 'corrupt'
  | 'locked'
  | 'cipher_missing'
  | 'key_missing'
  | 'key_unreadable'
  | 'schema_too_new'
  | 'unknown';

/** Carries only a code, because a driver's or the ORM's own message can quote journal text. */
export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';
  readonly code: DatabaseErrorCode;

  constructor(code: DatabaseErrorCode) {
    super(`Database operation failed with code "${code}"`);
    this.code = code;
  }
}

export function getDatabaseErrorCode(error: unknown): DatabaseErrorCode {
  return error instanceof DatabaseError ? error.code : 'unknown';
}
