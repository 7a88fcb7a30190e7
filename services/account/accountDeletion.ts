import { z } from 'zod/v3';
import type { Adapters } from '../adapters';
import type { JournalDatabase } from '../database/journalDatabase';
import { deleteJournal } from '../database/openJournal';
import { readStoredValue, writeStoredValue, type StoredValue } from '../database/storedValues';
import { getAccount } from './accountStore';
import { deleteServerAccount } from './deleteServerAccount';
import { readSignedInUid } from './readSignedInUid';
import type { SuspendableBackend } from './suspendableBackend';

/** `requested` until the server has confirmed, then `confirmed` until the phone is erased. */
export type DeletionStage = 'none' | 'requested' | 'confirmed';

/** Stored in the journal itself, so it can never outlive that journal and erase the next one. */
const DELETION_STAGE: StoredValue<DeletionStage> = {
  key: 'account.deletionStage',
  schema: z.enum(['none', 'requested', 'confirmed']),
  defaultValue: 'none',
};

type LocalStores = Pick<
  Adapters,
  'databaseDriver' | 'fileExchange' | 'keyStore' | 'keyValueStore' | 'reminders'
>;

export function readDeletionStage(database: JournalDatabase): Promise<DeletionStage> {
  return database.read((orm) => readStoredValue(orm, DELETION_STAGE));
}

/** Resolves once the server has confirmed. It leaves `backend` suspended, even if it rejects. */
export async function requestDeletion(
  database: JournalDatabase,
  backend: SuspendableBackend
): Promise<void> {
  await recordStageIfPossible(database, 'requested');
  const unrestrictedBackend = await backend.suspend();
  const uid = (await getAccount(database))?.uid ?? (await readSignedInUid(unrestrictedBackend));
  if (uid !== null) await deleteServerAccount(unrestrictedBackend);
  await recordStageIfPossible(database, 'confirmed');
}

export async function cancelDeletion(
  database: JournalDatabase,
  backend: SuspendableBackend
): Promise<void> {
  await database.write((orm) => writeStoredValue(orm, DELETION_STAGE, 'none'));
  backend.resume();
}

/** Safe to repeat. The journal goes last, because it records that the erasure is unfinished. */
export async function eraseLocalData(
  database: JournalDatabase,
  stores: LocalStores
): Promise<void> {
  await stores.reminders.cancel();
  await stores.fileExchange.deleteAllFiles();
  await stores.keyValueStore.clear();
  await database.close();
  await deleteJournal(stores);
}

/** A full disk must not prevent deletion. Without the record, only resuming at launch is lost. */
async function recordStageIfPossible(database: JournalDatabase, stage: DeletionStage) {
  await database
    .write((orm) => writeStoredValue(orm, DELETION_STAGE, stage))
    .catch(() => undefined);
}
