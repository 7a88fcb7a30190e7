import { inspect } from 'node:util';
import { openTestJournal } from '@/test/support/journalStorage';
import { drafts } from './schema/journal';

const createDraft = (id) => ({ id, text: 'secret-123', source: 'typed', updatedAt: 1 });
const listDrafts = (database) => database.read((orm) => orm.select().from(drafts));

test('overlapping transactions all commit', async () => {
  const database = await openTestJournal();
  const ids = Array.from({ length: 20 }, (_, index) => String(index));
  await Promise.all(
    ids.map((id) => database.write((orm) => orm.insert(drafts).values(createDraft(id))))
  );
  expect(await listDrafts(database)).toHaveLength(20);
});

test('a transaction that throws changes nothing', async () => {
  const database = await openTestJournal();
  const failedWrite = database.write(async (orm) => {
    await orm.insert(drafts).values(createDraft('a'));
    throw new Error('interrupted');
  });
  await expect(failedWrite).rejects.toThrow('interrupted');
  expect(await listDrafts(database)).toEqual([]);
});

test('a query error does not contain the query parameters', async () => {
  const database = await openTestJournal();
  const error = await database
    .write((orm) => orm.insert(drafts).values([createDraft('a'), createDraft('a')]))
    .catch((caughtError) => caughtError);
  expect(error.name).toBe('DatabaseError');
  expect(inspect(error, { depth: null })).not.toContain('secret-123');
});
