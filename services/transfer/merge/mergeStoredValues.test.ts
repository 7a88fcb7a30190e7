import {
  createJournal,
  exportToText,
  readSections,
  restoreFile,
} from '@/test/support/journalFiles';
import { listNoteDrafts, writeNoteDraft } from '../../bible/noteDrafts';
import { READING_POSITION } from '../../bible/readingPosition';
import { readStoredValue, writeStoredValue } from '../../database/storedValues';

async function createJournalWithNoteDrafts(drafts) {
  const journal = await createJournal();
  for (const draft of drafts) await writeNoteDraft(journal.database, draft);
  return journal;
}

test('note drafts from both sides are kept, once', async () => {
  const journal = await createJournalWithNoteDrafts([{ ref: 'John 3:16', text: 'On the phone' }]);
  const exportText = await exportToText(
    await createJournalWithNoteDrafts([
      { ref: 'John 3:16', text: 'In the file' },
      { ref: 'John 3:17', text: 'Only in the file' },
    ])
  );
  await restoreFile(journal, exportText);
  await restoreFile(journal, exportText);
  expect(await listNoteDrafts(journal.database)).toEqual([
    { ref: 'John 3:16', text: 'On the phone\n\nIn the file' },
    { ref: 'John 3:17', text: 'Only in the file' },
  ]);
});

test('the reading position is restored', async () => {
  const position = { bookId: 'John', chapter: 3, verse: 16 };
  const source = await createJournal();
  await source.database.write((orm) => writeStoredValue(orm, READING_POSITION, position));
  const journal = await createJournal();
  await restoreFile(journal, await exportToText(source));
  expect(await journal.database.read((orm) => readStoredValue(orm, READING_POSITION))).toEqual(
    position
  );
});

test.each([
  ['', 'In the file'],
  ['On the phone', 'On the phone\n\nIn the file'],
])('an unsaved check-in with the note "%s" gains the file’s note', async (note, expectedNote) => {
  const toRows = (draft) => [{ key: 'checkInDraft', json: JSON.stringify(draft) }];
  const source = await createJournal({ storedValues: toRows({ note: 'In the file', mood: 1 }) });
  const journal = await createJournal({ storedValues: toRows({ note, mood: 4 }) });
  await restoreFile(journal, await exportToText(source));
  expect((await readSections(journal.database)).storedValues).toEqual(
    toRows({ note: expectedNote, mood: 4 })
  );
});
