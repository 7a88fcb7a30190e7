import fc from 'fast-check';
import { openTestJournal } from '@/test/support/journalStorage';
import { appendToNewDraft, getDraft, NEW_DRAFT_ID, writeDraft } from './draftStore';
import { deleteEntries, getEntryDetail, saveEntry } from './entryStore';

const createInput = (text, id = 'entry-1') => ({ id, text, source: 'typed' });

let database;
beforeEach(async () => {
  database = await openTestJournal();
});

test('any text is read back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (suffix) => {
      const text = ` “a”\r\n${suffix}`;
      await saveEntry(database, createInput(text));
      expect((await getEntryDetail(database, 'entry-1')).text).toBe(text);
    })
  );
});

test('10,000 emoji are within the limit', async () => {
  const text = '🙏'.repeat(10_000);
  expect((await saveEntry(database, createInput(text))).text).toBe(text);
});

test('saving sets crisisFlag from the phrase check', async () => {
  expect((await saveEntry(database, createInput('I want to kill myself'))).crisisFlag).toBe(true);
});

test('editing an entry keeps the draft of a new one', async () => {
  await saveEntry(database, createInput('first'));
  await writeDraft(database, NEW_DRAFT_ID, createInput('unfinished'));
  await saveEntry(database, createInput('edited'));
  expect((await getDraft(database, NEW_DRAFT_ID)).text).toBe('unfinished');
});

test('a save that fails on a full disk keeps the draft', async () => {
  await writeDraft(database, NEW_DRAFT_ID, createInput('unfinished'));
  await database.read((_orm, connection) => connection.execute('PRAGMA max_page_count = 1'));
  const save = saveEntry(database, createInput('word '.repeat(2_000)));
  await expect(save).rejects.toMatchObject({ code: 'disk_full' });
  expect((await getDraft(database, NEW_DRAFT_ID)).text).toBe('unfinished');
});

test('deleting an entry deletes its draft', async () => {
  await saveEntry(database, createInput('first'));
  await writeDraft(database, 'entry-1', createInput('edited'));
  await deleteEntries(database, ['entry-1']);
  expect(await getDraft(database, 'entry-1')).toBeNull();
});

test('appending to the draft keeps what it already holds', async () => {
  await writeDraft(database, NEW_DRAFT_ID, createInput('My words'));
  await database.write((orm) => appendToNewDraft(orm, 'A prompt'));
  expect((await getDraft(database, NEW_DRAFT_ID)).text).toBe('My words\n\nA prompt');
});
