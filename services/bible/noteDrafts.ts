import { z } from 'zod/v3';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { readStoredValue, writeStoredValue, type StoredValue } from '../database/storedValues';

/** Identifies a saved note or, without `noteId`, a new note on the verse `ref`. */
export type NoteTarget = { ref: string; noteId?: string };

export type NoteDraft = NoteTarget & { text: string };

/** A null `text` deletes the draft. */
type DraftUpdate = NoteTarget & { text: string | null };

const NOTE_DRAFTS: StoredValue<NoteDraft[]> = {
  key: 'verseNoteDrafts',
  schema: z.array(z.object({ ref: z.string(), noteId: z.string().optional(), text: z.string() })),
  defaultValue: [],
};

export function isSameTarget(first: NoteTarget, second: NoteTarget): boolean {
  return first.ref === second.ref && first.noteId === second.noteId;
}

/** Newest first. A draft may exceed the note limit. */
export function listNoteDrafts(database: JournalDatabase): Promise<NoteDraft[]> {
  return database.read((orm) => readStoredValue(orm, NOTE_DRAFTS));
}

/** Runs inside the caller's transaction. */
export async function replaceNoteDraft(orm: Orm, { text, ...target }: DraftUpdate): Promise<void> {
  const storedDrafts = await readStoredValue(orm, NOTE_DRAFTS);
  const drafts = storedDrafts.filter((draft) => !isSameTarget(draft, target));
  if (text !== null) drafts.unshift({ ...target, text });
  await writeStoredValue(orm, NOTE_DRAFTS, drafts);
}

export function writeNoteDraft(database: JournalDatabase, update: DraftUpdate): Promise<void> {
  return database.write((orm) => replaceNoteDraft(orm, update));
}
