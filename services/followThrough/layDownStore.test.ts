import { openTestJournal } from '@/test/support/journalStorage';
import { listEntries } from '../journal/entryList';
import { getEntryDetail, saveEntry } from '../journal/entryStore';
import { bringBackEntry, hasLaidDownEntries, layDownEntries, layDownEntry } from './layDownStore';

let database;
beforeEach(async () => {
  database = await openTestJournal();
  for (const id of ['first', 'second'])
    await saveEntry(database, { id, text: id, source: 'typed' });
});
afterEach(() => jest.restoreAllMocks());

const layDownFirstEntry = (note = '') => layDownEntry(database, { entryId: 'first', note });
const readFirstEntry = () => getEntryDetail(database, 'first');
const listIds = async (filter) =>
  (await listEntries(database, filter, null)).entries.map(({ id }) => id);

test('laying down moves the entry from the open list to the laid-down list', async () => {
  await layDownFirstEntry();
  expect(await listIds('open')).toEqual(['second']);
  expect(await listIds('laid_down')).toEqual(['first']);
});

test('hasLaidDownEntries becomes true once an entry is laid down', async () => {
  expect(await hasLaidDownEntries(database)).toBe(false);
  await layDownFirstEntry();
  expect(await hasLaidDownEntries(database)).toBe(true);
});

test('a blank note is stored as null', async () => {
  await layDownFirstEntry(' \n');
  expect((await readFirstEntry()).laidDownNote).toBeNull();
});

test('a note over 500 characters is rejected', async () => {
  await expect(layDownFirstEntry('a'.repeat(501))).rejects.toThrow('1 over');
});

test('bringing an entry back retains its note', async () => {
  await layDownFirstEntry('I said sorry');
  await bringBackEntry(database, 'first');
  expect(await readFirstEntry()).toMatchObject({ laidDownAt: null, laidDownNote: 'I said sorry' });
});

test('laying down several entries retains an earlier note', async () => {
  await layDownFirstEntry('I said sorry');
  await bringBackEntry(database, 'first');
  await layDownEntries(database, ['first', 'second']);
  expect((await readFirstEntry()).laidDownNote).toBe('I said sorry');
});

test.each([
  ['layDownEntry', () => layDownFirstEntry()],
  ['layDownEntries', () => layDownEntries(database, ['first'])],
  ['bringBackEntry', () => bringBackEntry(database, 'first')],
])('%s raises updatedAt after the clock goes back', async (_name, updateEntry) => {
  const { updatedAt } = await readFirstEntry();
  jest.spyOn(Date, 'now').mockReturnValue(1000);
  await updateEntry();
  expect((await readFirstEntry()).updatedAt).toBeGreaterThan(updatedAt);
});
