import fc from 'fast-check';
import { compactJournal } from '@/services/database/compactJournal';
import { deleteJournal, JOURNAL_FILE_NAME } from '@/services/database/openJournal';
import { deleteEntries, getEntryDetail } from '@/services/journal/entryStore';
import { rebuildJournal } from '@/services/repair/rebuildJournal';
import { salvageRows } from '@/services/repair/salvageRows';
import {
  createDiskStorage,
  createDiskWithJournal,
  createLargeSample,
  PAGE_SIZE,
  readVerifiedSections,
  runWithJournal,
} from '../support/diskStorage';
import { readSections } from '../support/journalFiles';
import { simulateKills } from '../support/killPoints';

const SECTIONS = createLargeSample();

let intactDisk, pages;
beforeAll(async () => {
  intactDisk = await createDiskWithJournal(SECTIONS);
  const rows = await runWithJournal(intactDisk, (database) =>
    database.read((_orm, connection) =>
      connection.query('SELECT name, pageno, pagetype, ncell FROM dbstat', [])
    )
  );
  pages = rows.map(([tableName, number, type, cellCount]) => ({
    tableName,
    number,
    type,
    cellCount,
  }));
});

const listPages = (tableName, type) =>
  pages.filter((page) => page.tableName === tableName && page.type === type);

function corruptPage(page, disk = intactDisk.clone()) {
  disk.readFile(JOURNAL_FILE_NAME)[(page.number - 1) * PAGE_SIZE + 200] ^= 1;
  return disk;
}

const corruptFirstLeaf = (tableName) => corruptPage(listPages(tableName, 'leaf')[0]);

async function repairJournal(disk) {
  const storage = createDiskStorage(disk);
  await rebuildJournal(storage, await salvageRows(storage));
}

async function readRepairedSections(disk) {
  await repairJournal(disk);
  return readVerifiedSections(disk);
}

describe('corruption', () => {
  test.each([
    ['a flipped bit in the first page', (disk) => corruptPage({ number: 1 }, disk)],
    ['a zeroed file', (disk) => disk.readFile(JOURNAL_FILE_NAME).fill(0)],
    ['a truncated file', (disk) => disk.resizeFile(JOURNAL_FILE_NAME, 5 * PAGE_SIZE)],
  ])('such as %s is reported at opening, and nothing is written', async (_name, corruptDisk) => {
    const disk = intactDisk.clone();
    corruptDisk(disk);
    disk.mutations = [];
    await expect(runWithJournal(disk, () => undefined)).rejects.toMatchObject({ code: 'corrupt' });
    expect(disk.mutations).toEqual([]);
  });

  test('of a random page gives the original rows or "corrupt", never altered rows', async () => {
    for (const page of fc.sample(fc.noBias(fc.constantFrom(...pages)), 30)) {
      const result = await runWithJournal(corruptPage(page), readSections).catch(
        ({ code }) => code
      );
      expect([SECTIONS, 'corrupt']).toContainEqual(result);
    }
  });

  test('found by a later read is reported to listeners', async () => {
    const listener = jest.fn();
    await runWithJournal(corruptFirstLeaf('confessions'), async (database) => {
      database.addCorruptionListener(listener);
      await expect(getEntryDetail(database, 'entry-1')).rejects.toMatchObject({ code: 'corrupt' });
    });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('found by a later read replaces the connection, which SQLCipher disables', async () => {
    await runWithJournal(corruptFirstLeaf('confessions'), async (database) => {
      const getConnection = () => database.read(async (_orm, connection) => connection);
      const initialConnection = await getConnection();
      await getEntryDetail(database, 'entry-1').catch(() => undefined);
      expect(await getConnection()).not.toBe(initialConnection);
      expect(await getEntryDetail(database, 'varied-30')).toMatchObject({ id: 'varied-30' });
    });
  });

  test('stops a pending compaction before it overwrites the file', async () => {
    const disk = intactDisk.clone();
    await runWithJournal(disk, (database) => deleteEntries(database, ['varied-30']));
    const corruptDisk = corruptPage(listPages('check_ins', 'leaf')[0], disk.clone());
    await expect(runWithJournal(corruptDisk, compactJournal)).rejects.toMatchObject({
      code: 'corrupt',
    });
    expect(corruptDisk.mutations).toEqual([]);
  });
});

describe('a repair', () => {
  test('writes nothing while it reads what is left', async () => {
    const disk = corruptFirstLeaf('confessions');
    await salvageRows(createDiskStorage(disk));
    expect(disk.mutations).toEqual([]);
  });

  test.each([
    ['first', 0],
    ['third', 2],
    ['last', -1],
  ])('loses only the entries of a corrupt %s page', async (_name, index) => {
    const page = listPages('confessions', 'leaf').at(index);
    const { confessions } = await readRepairedSections(corruptPage(page));
    expect(confessions).toHaveLength(SECTIONS.confessions.length - page.cellCount);
    expect(SECTIONS.confessions).toEqual(expect.arrayContaining(confessions));
  });

  test.each(['open_confessions', 'search_index_data'])(
    'loses nothing if only the index %s is corrupt',
    async (indexName) => {
      expect(await readRepairedSections(corruptFirstLeaf(indexName))).toEqual(SECTIONS);
    }
  );

  test('moves the unsaved edit of a lost entry to the new draft', async () => {
    const { drafts } = await readRepairedSections(corruptFirstLeaf('confessions'));
    expect(drafts).toMatchObject([{ text: 'I have not yet said\n\nI envied my sister, because' }]);
  });

  test('keeps the post of a lost entry, so that it can be withdrawn', async () => {
    const { posts } = await readRepairedSections(corruptFirstLeaf('confessions'));
    expect(posts).toMatchObject([{ postId: 'post-1', confessionId: null }]);
  });

  test('enables the lock if its setting is lost', async () => {
    const { account } = await readRepairedSections(corruptFirstLeaf('account'));
    expect(account).toMatchObject([{ lockEnabled: true }]);
  });

  test('keeps the corrupt file if the disk is full', async () => {
    const disk = corruptFirstLeaf('confessions');
    const bytesBefore = Buffer.from(disk.readFile(JOURNAL_FILE_NAME));
    disk.capacity = disk.getUsedByteCount() * 1.7;
    await expect(repairJournal(disk)).rejects.toMatchObject({ code: 'disk_full' });
    expect(disk.readFile(JOURNAL_FILE_NAME).equals(bytesBefore)).toBe(true);
  });

  test('leaves one file with every row after a kill, also when it is not the first repair', async () => {
    let initialDisk = intactDisk;
    for (let repairCount = 0; repairCount < 3; repairCount++) {
      const { finalDisk, killedDisks } = await simulateKills(initialDisk, repairJournal, 9);
      for (const disk of killedDisks) {
        expect(await readVerifiedSections(disk)).toEqual(SECTIONS);
        expect([...disk.files.keys()].filter((name) => name.includes('.db'))).toHaveLength(1);
      }
      initialDisk = finalDisk;
    }
  });

  test('leaves no file that deleteJournal misses', async () => {
    for (const disk of (await simulateKills(intactDisk, repairJournal, 9)).killedDisks) {
      await deleteJournal(createDiskStorage(disk));
      expect([...disk.files.keys()]).toEqual([]);
    }
  });
});
