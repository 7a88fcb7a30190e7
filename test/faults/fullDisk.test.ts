import { deleteJournal } from '@/services/database/openJournal';
import { beginRequest } from '@/services/guidance/reflectionStore';
import {
  createDiskStorage,
  createDiskWithJournal,
  createLargeSample,
  PAGE_SIZE,
  readVerifiedSections,
  runWithJournal,
} from '../support/diskStorage';
import { freezeClock, STORAGE_OPERATIONS } from '../support/storageOperations';
import { saveEntry } from '@/services/journal/entryStore';

function setFreeSpace(disk, byteCount) {
  disk.capacity = disk.getUsedByteCount() + byteCount;
}

beforeAll(freezeClock);

test.each(STORAGE_OPERATIONS)(
  '$name changes nothing until there is enough free space',
  async ({ createDisk, runOperation }) => {
    const disk = await createDisk();
    const sectionsBefore = await readVerifiedSections(disk.clone());
    const errorCodes = new Set();

    for (let freeByteCount = PAGE_SIZE; ; freeByteCount *= 2) {
      setFreeSpace(disk, freeByteCount);
      const error = await runOperation(disk).then(
        () => null,
        (reason) => reason
      );
      if (error) errorCodes.add(error.code);
      if (error?.code !== 'disk_full') break;
      expect(await readVerifiedSections(disk.clone())).toEqual(sectionsBefore);
    }
    expect([...errorCodes]).toEqual(['disk_full']);
  }
);

test('a failed save succeeds on the same connection once space is freed', async () => {
  const disk = await createDiskWithJournal({});
  const entry = { id: 'added', text: 'I was late again.', source: 'typed' };
  await runWithJournal(disk, async (database) => {
    setFreeSpace(disk, 2 * PAGE_SIZE);
    await expect(saveEntry(database, entry)).rejects.toMatchObject({ code: 'disk_full' });
    setFreeSpace(disk, Infinity);
    await saveEntry(database, entry);
  });
  expect((await readVerifiedSections(disk)).confessions).toMatchObject([entry]);
});

test('the journal opens with no free space, even with a request to mark as interrupted', async () => {
  const disk = await createDiskWithJournal();
  await runWithJournal(disk, (database) => beginRequest(database, 'entry-2', null));
  setFreeSpace(disk, 0);
  expect((await readVerifiedSections(disk)).confessions).toEqual(createLargeSample().confessions);
});

test('the journal can be deleted with no free space', async () => {
  const disk = await createDiskWithJournal();
  setFreeSpace(disk, 0);
  await deleteJournal(createDiskStorage(disk));
  expect([...disk.files.keys()]).toEqual([]);
});
