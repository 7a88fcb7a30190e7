import { between, desc, eq } from 'drizzle-orm';
import type { ChapterReference } from '@/core/bible/chapters';
import { noteTextSchema } from '@/core/bible/noteSchema';
import { formatReference } from '@/core/bible/reference';
import { createId } from '../createId';
import type { JournalDatabase } from '../database/journalDatabase';
import { verseNotes, type VerseNote } from '../database/schema/bible';
import {
  isSameTarget,
  listNoteDrafts,
  replaceNoteDraft,
  type NoteDraft,
  type NoteTarget,
} from './noteDrafts';

export const NOTE_PAGE_SIZE = 50;

export type NotePage = { notes: VerseNote[]; nextOffset: number | null };

/** `savedText` is empty for a new note. */
export type NoteContent = { savedText: string; draftText: string | null };

/** Returns one page of notes, most recently changed first. */
export async function listNotes(database: JournalDatabase, offset = 0): Promise<NotePage> {
  const notes = await database.read((orm) =>
    orm
      .select()
      .from(verseNotes)
      .orderBy(desc(verseNotes.updatedAt), desc(verseNotes.id))
      .limit(NOTE_PAGE_SIZE)
      .offset(offset)
  );
  return { notes, nextOffset: notes.length === NOTE_PAGE_SIZE ? offset + NOTE_PAGE_SIZE : null };
}

export function listChapterNotes(
  database: JournalDatabase,
  { bookId, chapter }: ChapterReference
): Promise<VerseNote[]> {
  const prefix = `${formatReference({ bookId, chapter })}:`;
  // A text range uses the index on `ref`, which LIKE would not.
  const isInChapter = between(verseNotes.ref, `${prefix}1`, `${prefix}999`);
  return database.read((orm) =>
    orm.select().from(verseNotes).where(isInChapter).orderBy(desc(verseNotes.updatedAt))
  );
}

function findNote(database: JournalDatabase, noteId: string): Promise<VerseNote | undefined> {
  return database.read((orm) =>
    orm.select().from(verseNotes).where(eq(verseNotes.id, noteId)).get()
  );
}

export async function getNoteContent(
  database: JournalDatabase,
  target: NoteTarget
): Promise<NoteContent> {
  const note = target.noteId ? await findNote(database, target.noteId) : undefined;
  const draft = (await listNoteDrafts(database)).find((entry) => isSameTarget(entry, target));
  return { savedText: note?.text ?? '', draftText: draft?.text ?? null };
}

/** Stores the note and deletes its draft in one transaction. Rejects a blank or over-long `text`. */
export async function saveNote(
  database: JournalDatabase,
  { ref, noteId, text }: NoteDraft
): Promise<void> {
  const columns = { text: noteTextSchema.parse(text), updatedAt: Date.now() };
  await database.write(async (orm) => {
    await orm
      .insert(verseNotes)
      .values({ id: noteId ?? createId(), ref, ...columns })
      .onConflictDoUpdate({ target: verseNotes.id, set: columns });
    await replaceNoteDraft(orm, { ref, noteId, text: null });
  });
}

/** Deletes the target's saved note, if it has one, and its draft. */
export function deleteNote(database: JournalDatabase, { ref, noteId }: NoteTarget): Promise<void> {
  return database.write(async (orm) => {
    if (noteId) await orm.delete(verseNotes).where(eq(verseNotes.id, noteId));
    await replaceNoteDraft(orm, { ref, noteId, text: null });
  });
}
