import {
  eraseLocalData,
  readDeletionStage,
  requestDeletion,
} from '@/services/account/accountDeletion';
import { JOURNAL_FILE_NAME } from '@/services/database/openJournal';
import { replaceJournal } from '@/services/transfer/restoreSnapshot';
import {
  createDiskStorage,
  createDiskWithJournal,
  KEY_FILE_NAME,
  readVerifiedSections,
  runWithJournal,
} from '../support/diskStorage';
import { simulateKills } from '../support/killPoints';
import { SimulatedDisk } from '../support/SimulatedDisk';
import { BACKUP_SNAPSHOT, freezeClock, STORAGE_OPERATIONS } from '../support/storageOperations';

const KILL_COUNT = 24;
const ROLLBACK_FILE_NAME = `${JOURNAL_FILE_NAME}-journal`;

const countRows = (sections) => Object.values(sections).flat().length;

beforeAll(freezeClock);

describe.each(STORAGE_OPERATIONS)('a kill while $name', ({ createDisk, runOperation }) => {
  let initialDisk, killedDisks, sectionsBefore, sectionsAfter;

  beforeAll(async () => {
    initialDisk = await createDisk();
    const simulation = await simulateKills(initialDisk, runOperation, KILL_COUNT);
    killedDisks = simulation.killedDisks;
    sectionsBefore = await readVerifiedSections(initialDisk.clone());
    sectionsAfter = await readVerifiedSections(simulation.finalDisk);
  });

  const isMidCommit = (disk) =>
    disk.files.has(ROLLBACK_FILE_NAME) &&
    !disk.readFile(JOURNAL_FILE_NAME).equals(initialDisk.readFile(JOURNAL_FILE_NAME));

  test('leaves all of the change or none of it', async () => {
    for (const disk of killedDisks) {
      expect([sectionsBefore, sectionsAfter]).toContainEqual(
        await readVerifiedSections(disk.clone())
      );
    }
  });

  test('and a retry give the same rows as one uninterrupted run', async () => {
    for (const disk of killedDisks.slice(0, 6).map((killedDisk) => killedDisk.clone())) {
      await runOperation(disk);
      expect(await readVerifiedSections(disk)).toEqual(sectionsAfter);
    }
  });

  test('is rolled back from mid-commit, even if the recovery is killed too', async () => {
    const recovery = await simulateKills(killedDisks.find(isMidCommit), readVerifiedSections, 6);
    for (const disk of recovery.killedDisks) {
      expect(await readVerifiedSections(disk)).toEqual(sectionsBefore);
    }
  });
});

test('a kill during the first launch leaves a journal that opens', async () => {
  const { killedDisks } = await simulateKills(new SimulatedDisk(), readVerifiedSections, 8);
  for (const disk of killedDisks) expect(countRows(await readVerifiedSections(disk))).toBe(0);
});

test('a restore over a journal without its key can be repeated after a kill', async () => {
  const initialDisk = await createDiskWithJournal();
  initialDisk.deleteFile(KEY_FILE_NAME);
  const restoreBackup = (disk) =>
    replaceJournal(createDiskStorage(disk), BACKUP_SNAPSHOT, { uid: null });

  for (const disk of (await simulateKills(initialDisk, restoreBackup, 10)).killedDisks) {
    await restoreBackup(disk);
    expect((await readVerifiedSections(disk)).confessions).toEqual(BACKUP_SNAPSHOT.confessions);
  }
});

test('a kill during account deletion leaves a resumable stage or an empty journal', async () => {
  const succeed = async () => undefined;
  const backend = { suspend: async () => ({ runRequest: succeed }) };
  const deleteAccount = (disk) =>
    runWithJournal(disk, async (database) => {
      await requestDeletion(database, backend);
      await eraseLocalData(database, {
        ...createDiskStorage(disk),
        reminders: { cancel: succeed },
        fileExchange: { deleteAllFiles: succeed },
        keyValueStore: { clear: succeed },
      });
    });
  const { killedDisks } = await simulateKills(
    await createDiskWithJournal(),
    deleteAccount,
    KILL_COUNT
  );

  const outcomes = new Set();
  for (const disk of killedDisks) {
    const { confessions } = await readVerifiedSections(disk);
    outcomes.add(`${await runWithJournal(disk, readDeletionStage)}: ${confessions.length} entries`);
  }
  expect(outcomes).toEqual(
    new Set([
      'none: 43 entries',
      'requested: 43 entries',
      'confirmed: 43 entries',
      'none: 0 entries',
    ])
  );
});
