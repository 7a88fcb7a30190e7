import type { DatabaseErrorCode } from '@/services/database/DatabaseError';

type OpenFailure = { title: string; message: string; canReplace?: true };

export const OPEN_FAILURES: Record<DatabaseErrorCode, OpenFailure> = {
  key_missing: {
    title: 'This journal’s key is missing',
    message:
      'There is an encrypted journal on this phone, but the key that opens it is gone. This happens after moving to a new phone or restoring one. The journal has not been changed. A backup or an export can bring your writing back.',
    canReplace: true,
  },
  corrupt: {
    title: 'Your journal could not be read',
    message:
      'The file is damaged, or it belongs to a different key. Hyssop has not changed it. Part of it may still be readable, and a backup or an export can bring back the rest.',
    canReplace: true,
  },
  key_unreadable: {
    title: 'Your journal’s key is out of reach',
    message:
      'This phone’s secure storage did not answer. Your writing is safe. Try again, or restart the phone.',
  },
  locked: {
    title: 'Your journal is open somewhere else',
    message: 'Your writing is safe. Close Hyssop in the other window or tab, then try again.',
  },
  disk_full: {
    title: 'This phone is out of storage',
    message: 'Your writing is safe. Free some space, then try again.',
  },
  schema_too_new: {
    title: 'Hyssop needs an update',
    message:
      'A newer version of the app saved this journal. Your writing is safe. Update the app to open it.',
  },
  cipher_missing: {
    title: 'Encryption is not available',
    message:
      'This copy of Hyssop cannot encrypt a journal, so it will not open one. Update the app.',
  },
  unknown: {
    title: 'Your journal could not open',
    message: 'Nothing has been deleted. Try again, or restart the phone.',
  },
};
