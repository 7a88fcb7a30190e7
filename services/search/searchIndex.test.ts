import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { createTestStorage, openTestJournal } from '@/test/support/journalStorage';
import {
  findEntryIds,
  insertEntries,
  insertReflection,
  insertStep,
} from '@/test/support/searchFixtures';
import { createJournalDatabase } from '../database/journalDatabase';
import { migrateDatabase, MIGRATIONS } from '../database/migrate';
import { searchMigration } from '../database/migrations/007-search';
import { keptSteps } from '../database/schema/followThrough';
import { confessions, reflections } from '../database/schema/journal';
import { beginRequest, completeRequest, recordCrisis } from '../guidance/reflectionStore';
import { deleteEntries, saveEntry } from '../journal/entryStore';

// Each has its own first letter, so prefix compression stores it whole.
const WORDS = { entry: 'quixotic', note: 'zeppelin', step: 'xylophone', reflection: 'juniper' };

let database;

const queryRows = (sql) => database.read((_, connection) => connection.query(sql, []));
const updateTable = (table, changes) => database.write((orm) => orm.update(table).set(changes));

async function insertEntryWithEverySource() {
  await insertEntries(database, [
    { id: 'other', text: 'an ordinary day' },
    { id: 'entry', text: WORDS.entry, laidDownAt: 2, laidDownNote: WORDS.note },
  ]);
  await insertReflection(database, 'entry', WORDS.reflection);
  await insertStep(database, 'entry', WORDS.step);
}

async function readShadowTableBytes() {
  const tables = await queryRows("SELECT name FROM pragma_table_list WHERE type = 'shadow'");
  const rows = await Promise.all(tables.map(([name]) => queryRows(`SELECT * FROM ${name}`)));
  const values = rows.flat(2).filter((value) => value !== null && typeof value !== 'number');
  return values.map((value) => Buffer.from(value).toString('latin1')).join('\n');
}

async function listStoredWords() {
  const bytes = await readShadowTableBytes();
  return Object.values(WORDS).filter((word) => bytes.includes(word));
}

test('the migration indexes existing rows', async () => {
  const { databaseDriver, keyStore } = await createTestStorage();
  const connection = await databaseDriver.openDatabase('old.db', await keyStore.createKey());
  await migrateDatabase(connection, MIGRATIONS.slice(0, MIGRATIONS.indexOf(searchMigration)));
  database = createJournalDatabase(connection);
  await insertEntryWithEverySource();

  await migrateDatabase(connection);
  expect(await findEntryIds(database, Object.values(WORDS).join(' '))).toEqual(['entry']);
});

describe('changes to an entry', () => {
  beforeEach(async () => {
    database = await openTestJournal();
    await insertEntryWithEverySource();
  });

  async function receiveReflection(opening) {
    const { requestId } = await beginRequest(database, 'entry', null);
    await completeRequest(database, requestId, { text: opening, parts: { opening } });
  }

  describe.each([
    ['an edit', WORDS.entry, (text) => saveEntry(database, { id: 'entry', text, source: 'typed' })],
    ['a new note', WORDS.note, (text) => updateTable(confessions, { laidDownNote: text })],
    ['a changed step', WORDS.step, (text) => updateTable(keptSteps, { text })],
    [
      'an alternative',
      WORDS.reflection,
      (opening) => updateTable(reflections, { parts: { opening } }),
    ],
    ['a new reflection', WORDS.reflection, receiveReflection],
  ])('%s', (_name, replacedWord, replaceText) => {
    test('is searchable', async () => {
      await replaceText('marigold');
      expect(await findEntryIds(database, 'marigold')).toContain('entry');
    });

    test('leaves no bytes of the replaced text', async () => {
      await replaceText('marigold');
      expect(await listStoredWords()).toEqual(
        Object.values(WORDS).filter((word) => word !== replacedWord)
      );
    });
  });

  test.each([
    ['note', () => updateTable(confessions, { laidDownAt: null, laidDownNote: null })],
    ['step', () => database.write((orm) => orm.delete(keptSteps))],
    ['reflection', () => recordCrisis(database, 'entry')],
  ])('a removed %s leaves no bytes', async (source, removeSource) => {
    await removeSource();
    expect(await listStoredWords()).not.toContain(WORDS[source]);
  });

  test('a deleted entry leaves no bytes of any source', async () => {
    await deleteEntries(database, ['entry']);
    expect(await listStoredWords()).toEqual([]);
  });

  test('deleting an entry keeps the others searchable', async () => {
    await deleteEntries(database, ['entry']);
    expect(await findEntryIds(database, 'ordinary')).toEqual(['other']);
  });

  test('deleting a step keeps the entry’s other steps searchable', async () => {
    await insertStep(database, 'entry', 'marigold');
    await database.write((orm) => orm.delete(keptSteps).where(eq(keptSteps.text, WORDS.step)));
    expect(await findEntryIds(database, 'marigold')).toEqual(['entry']);
  });
});

describe.each(['w', 'É', 'ж'])('a multi-page index of words that start with %s', (initial) => {
  const createWord = (index) =>
    initial + createHash('sha256').update(String(index)).digest('hex').slice(0, 12);
  const entries = Array.from({ length: 40 }, (_, entryIndex) => ({
    id: `entry-${entryIndex}`,
    text: Array.from({ length: 100 }, (_, index) => createWord(entryIndex * 100 + index)).join(' '),
  }));

  beforeAll(async () => {
    database = await openTestJournal();
    await insertEntries(database, entries);
    await deleteEntries(
      database,
      entries.slice(0, 20).map(({ id }) => id)
    );
  });

  test('keeps no prefix of a deleted word as a page key', async () => {
    const pageKeys = (await queryRows('SELECT hex(substr(term, 2)) FROM search_index_idx')).flat();
    const terms = (await queryRows('SELECT hex(term) FROM search_terms')).flat();
    expect(pageKeys.length).toBeGreaterThan(3);
    expect(pageKeys.filter((key) => !terms.some((term) => term.startsWith(key)))).toEqual([]);
  });

  test('passes the integrity check after deletions', async () => {
    expect(await queryRows('PRAGMA integrity_check')).toEqual([['ok']]);
  });
});
