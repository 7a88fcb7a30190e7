import { createJournal, exportToText } from '@/test/support/journalFiles';
import { SAMPLE_JOURNAL } from '@/test/support/sampleJournal';
import { ServerError } from '../backend/ServerError';
import { JOURNAL_FILE_NAME } from '../database/openJournal';
import { eraseLocalData, readDeletionStage, requestDeletion } from './accountDeletion';
import { createSuspendableBackend } from './suspendableBackend';

const createStores = (storage) => ({
  ...storage,
  reminders: { cancel: jest.fn() },
  keyValueStore: { clear: jest.fn() },
});

test('a deletion that the server did not confirm stays requested', async () => {
  const { database } = await createJournal(SAMPLE_JOURNAL);
  const backend = createSuspendableBackend({
    runRequest: () => Promise.reject(new ServerError('timeout')),
  });
  await expect(requestDeletion(database, backend)).rejects.toMatchObject({ code: 'timeout' });
  expect(await readDeletionStage(database)).toBe('requested');
});

test('erasing removes the journal, key, files, preferences and reminder', async () => {
  const journal = await createJournal(SAMPLE_JOURNAL);
  await exportToText(journal);
  const stores = createStores(journal.storage);
  await eraseLocalData(journal.database, stores);

  expect(await stores.databaseDriver.hasDatabase(JOURNAL_FILE_NAME)).toBe(false);
  expect(await stores.keyStore.readKey()).toBeNull();
  expect(stores.cachedBlobs.size).toBe(0);
  expect(stores.keyValueStore.clear).toHaveBeenCalled();
  expect(stores.reminders.cancel).toHaveBeenCalled();
});

test('an erasure that fails part-way stays confirmed, so the next launch finishes it', async () => {
  const { storage, database } = await createJournal(SAMPLE_JOURNAL);
  await requestDeletion(database, createSuspendableBackend({ runRequest: async () => undefined }));
  const stores = createStores(storage);
  stores.keyValueStore.clear.mockRejectedValue(new Error('Storage is unavailable'));
  await expect(eraseLocalData(database, stores)).rejects.toThrow();
  expect(await readDeletionStage(database)).toBe('confirmed');
});
