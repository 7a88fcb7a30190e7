import { z } from 'zod/v3';
import type { JournalDatabase } from '../database/journalDatabase';
import { confessions } from '../database/schema/journal';
import { readStoredValue, writeStoredValue, type StoredValue } from '../database/storedValues';

const ENTRY_COUNT_FOR_OFFER = 5;

const LAST_BACKUP_AT: StoredValue<number | null> = {
  key: 'backup.lastMadeAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

const IS_OFFER_ANSWERED: StoredValue<boolean> = {
  key: 'backup.isOfferAnswered',
  schema: z.boolean(),
  defaultValue: false,
};

export type BackupStatus = { lastBackupAt: number | null; isOffered: boolean };

export function readBackupStatus(database: JournalDatabase): Promise<BackupStatus> {
  return database.read(async (orm) => {
    const lastBackupAt = await readStoredValue(orm, LAST_BACKUP_AT);
    if (lastBackupAt !== null || (await readStoredValue(orm, IS_OFFER_ANSWERED))) {
      return { lastBackupAt, isOffered: false };
    }
    const entries = await orm
      .select({ id: confessions.id })
      .from(confessions)
      .limit(ENTRY_COUNT_FOR_OFFER);
    return { lastBackupAt, isOffered: entries.length === ENTRY_COUNT_FOR_OFFER };
  });
}

export function recordBackup(database: JournalDatabase): Promise<void> {
  return database.write((orm) => writeStoredValue(orm, LAST_BACKUP_AT, Date.now()));
}

export function dismissBackupOffer(database: JournalDatabase): Promise<void> {
  return database.write((orm) => writeStoredValue(orm, IS_OFFER_ANSWERED, true));
}
