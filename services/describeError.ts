import { ServerError } from './backend/ServerError';
import { DatabaseError, type DatabaseErrorCode } from './database/DatabaseError';

const SERVER_MESSAGES = {
  offline: 'You’re offline. Try again when you’re connected.',
  timeout: 'The server took too long to answer. Try again in a moment.',
  unavailable: 'Hyssop could not reach its server. Try again in a moment.',
  refused: 'The server could not accept that.',
};

const DATABASE_MESSAGES: Partial<Record<DatabaseErrorCode, string>> = {
  disk_full: 'This phone is out of storage. Free some space, then try again.',
  corrupt: 'Part of your journal’s file is damaged. Repair it, then try again.',
};

/** Returns what to tell the user. It never quotes the error's own message. */
export function describeError(error: unknown): string {
  if (error instanceof ServerError) {
    return error.refusal?.userMessage ?? SERVER_MESSAGES[error.code];
  }
  if (error instanceof DatabaseError) {
    return DATABASE_MESSAGES[error.code] ?? 'Hyssop could not use this phone’s storage. Try again.';
  }
  return 'Something went wrong. Try again.';
}
