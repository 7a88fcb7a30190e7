import fc from 'fast-check';
import { openTestJournal } from '@/test/support/journalStorage';
import { listNoteDrafts, writeNoteDraft } from './noteDrafts';
import {
  deleteNote,
  getNoteContent,
  listChapterNotes,
  listNotes,
  NOTE_PAGE_SIZE,
  saveNote,
} from './noteStore';

const ref = 'John 3:16';

let database;
beforeEach(async () => {
  database = await openTestJournal();
});

const listNoteTexts = async () => (await listNotes(database)).notes.map(({ text }) => text);

async function createNote(text) {
  await saveNote(database, { ref, text });
  return { ref, noteId: (await listNotes(database)).notes[0].id };
}

test('an edit replaces the text unchanged', async () => {
  const target = await createNote('First version');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (suffix) => {
      const text = ` “a”\r\n${suffix}`;
      await saveNote(database, { ...target, text });
      expect(await listNoteTexts()).toEqual([text]);
    })
  );
});

test('a note of 2,000 code points is accepted', async () => {
  await createNote('🙏'.repeat(2000));
  expect(await listNoteTexts()).toEqual(['🙏'.repeat(2000)]);
});

test.each([
  ['over-long', 'a'.repeat(2001), 'A note can hold 2,000 characters'],
  ['blank', ' \n', 'Write something first'],
])('%s text is rejected', async (_name, text, expectedMessage) => {
  await expect(saveNote(database, { ref, text })).rejects.toThrow(expectedMessage);
});

test('a second note on a verse leaves the first', async () => {
  await createNote('First');
  await createNote('Second');
  expect((await listNoteTexts()).sort()).toEqual(['First', 'Second']);
});

test.each([
  [{ bookId: 'John', chapter: 1 }, ['John 1:1', 'John 1:9']],
  [{ bookId: 'Ps', chapter: 119 }, ['Psalm 119:176', 'Psalm 119:99']],
  [{ bookId: 'Ps', chapter: 11 }, []],
])('listChapterNotes(%o) returns only that chapter', async (chapter, expected) => {
  const references = [
    'John 1:1',
    'John 1:9',
    'John 11:1',
    '1 John 1:9',
    'Psalm 119:99',
    'Psalm 119:176',
  ];
  for (const reference of references) await saveNote(database, { ref: reference, text: 'A note' });
  const notes = await listChapterNotes(database, chapter);
  expect(notes.map((note) => note.ref).sort()).toEqual(expected);
});

test('the pages contain each note once', async () => {
  for (let index = 0; index <= NOTE_PAGE_SIZE; index++) await createNote(`Note ${index}`);
  const firstPage = await listNotes(database);
  const secondPage = await listNotes(database, firstPage.nextOffset);
  const ids = [...firstPage.notes, ...secondPage.notes].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([NOTE_PAGE_SIZE + 1, NOTE_PAGE_SIZE + 1]);
});

test('the draft of an edit is separate from the draft of a new note', async () => {
  const target = await createNote('Saved');
  await writeNoteDraft(database, { ...target, text: 'Edited' });
  await writeNoteDraft(database, { ref, text: 'New' });
  expect(await getNoteContent(database, target)).toEqual({
    savedText: 'Saved',
    draftText: 'Edited',
  });
  expect(await getNoteContent(database, { ref })).toEqual({ savedText: '', draftText: 'New' });
});

test('saving deletes only the draft of that note', async () => {
  await writeNoteDraft(database, { ref, text: 'Finished' });
  await writeNoteDraft(database, { ref: 'John 3:17', text: 'Unfinished' });
  await createNote('Finished');
  expect(await listNoteDrafts(database)).toEqual([{ ref: 'John 3:17', text: 'Unfinished' }]);
});

test('deleting removes the note with its draft', async () => {
  const target = await createNote('Saved');
  await writeNoteDraft(database, { ...target, text: 'Edited' });
  await deleteNote(database, target);
  expect(await getNoteContent(database, target)).toEqual({ savedText: '', draftText: null });
});
