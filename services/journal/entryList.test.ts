import fc from 'fast-check';
import { openTestJournal } from '@/test/support/journalStorage';
import { confessions } from '../database/schema/journal';
import { beginRequest, failRequest } from '../guidance/reflectionStore';
import { writeDraft } from './draftStore';
import { listEntries } from './entryList';
import { saveEntry } from './entryStore';

async function listAllEntries(database) {
  const entries = [];
  let cursor = null;
  do {
    const page = await listEntries(database, 'open', cursor);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

test('paging returns each entry once, newest first, also with equal timestamps', async () => {
  const database = await openTestJournal();
  const columns = { text: 'a', source: 'typed', crisisFlag: false, updatedAt: 0, localDate: '' };
  const timestampLists = fc.array(fc.nat(5), { minLength: 1, maxLength: 500, size: 'max' });
  await fc.assert(
    fc.asyncProperty(timestampLists, async (timestamps) => {
      const rows = timestamps.map((createdAt, index) => ({
        ...columns,
        id: `${index}`,
        createdAt,
      }));
      await database.write(async (orm) => {
        await orm.delete(confessions);
        await orm.insert(confessions).values(rows);
      });
      const expectedRows = rows.sort((left, right) => left.createdAt - right.createdAt).reverse();
      const entries = await listAllEntries(database);
      expect(entries.map(({ id }) => id)).toEqual(expectedRows.map(({ id }) => id));
    }),
    { numRuns: 20 }
  );
});

test('a summary shows the first line that is not blank', async () => {
  const database = await openTestJournal();
  await saveEntry(database, { id: 'a', text: '\r\n  First line \r\nSecond', source: 'typed' });
  expect((await listAllEntries(database))[0].firstLine).toBe('First line');
});

test('a status belongs only to its own entry', async () => {
  const database = await openTestJournal();
  for (const id of ['failed', 'edited'])
    await saveEntry(database, { id, text: id, source: 'typed' });
  await failRequest(database, (await beginRequest(database, 'failed', null)).requestId, 'offline');
  await writeDraft(database, 'edited', { text: 'changed', source: 'typed' });
  expect(await listAllEntries(database)).toMatchObject([
    { id: 'edited', hasDraft: true, hasFailedRequest: false, prayedCount: null },
    { id: 'failed', hasDraft: false, hasFailedRequest: true, prayedCount: null },
  ]);
});
