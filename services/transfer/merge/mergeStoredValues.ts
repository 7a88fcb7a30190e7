import { z } from 'zod/v3';
import type { ExportRow } from '@/core/transfer/exportFormat';
import type { Orm } from '../../database/journalDatabase';
import { storedValues } from '../../database/schema/journal';
import { readStoredValue, writeStoredValue } from '../../database/storedValues';

// The keys are part of the export format. Every other value describes one phone or one account.
const KEYS_RESTORED_IF_ABSENT = ['guidance.variant', 'bibleReadingPosition'];

const NOTE_DRAFTS = {
  key: 'verseNoteDrafts',
  schema: z.array(
    z.object({ ref: z.string(), noteId: z.string().optional(), text: z.string() }).passthrough()
  ),
  defaultValue: [],
};

const CHECK_IN_DRAFT = {
  key: 'checkInDraft',
  schema: z.object({ note: z.string() }).passthrough().nullable(),
  defaultValue: null,
};

export async function mergeStoredValues(
  orm: Orm,
  rows: ExportRow<'storedValues'>[]
): Promise<void> {
  for (const row of rows) {
    if (row.key === NOTE_DRAFTS.key) await mergeNoteDrafts(orm, row.json);
    if (row.key === CHECK_IN_DRAFT.key) await mergeCheckInDraft(orm, row.json);
    if (KEYS_RESTORED_IF_ABSENT.includes(row.key)) {
      await orm.insert(storedValues).values(row).onConflictDoNothing();
    }
  }
}

async function mergeNoteDrafts(orm: Orm, json: string): Promise<void> {
  const drafts = [...(await readStoredValue(orm, NOTE_DRAFTS))];
  for (const incoming of NOTE_DRAFTS.schema.catch([]).parse(JSON.parse(json))) {
    const local = drafts.find(
      ({ ref, noteId }) => ref === incoming.ref && noteId === incoming.noteId
    );
    if (!local) drafts.push(incoming);
    else local.text = combineTexts(local.text, incoming.text);
  }
  await writeStoredValue(orm, NOTE_DRAFTS, drafts);
}

async function mergeCheckInDraft(orm: Orm, json: string): Promise<void> {
  const incoming = CHECK_IN_DRAFT.schema.catch(null).parse(JSON.parse(json));
  if (!incoming) return;
  const local = await readStoredValue(orm, CHECK_IN_DRAFT);
  const merged = local ? { ...local, note: combineTexts(local.note, incoming.note) } : incoming;
  await writeStoredValue(orm, CHECK_IN_DRAFT, merged);
}

/** Returns the text that contains the other, or else both. */
function combineTexts(localText: string, incomingText: string): string {
  if (localText.includes(incomingText.trim())) return localText;
  return incomingText.includes(localText.trim()) ? incomingText : `${localText}\n\n${incomingText}`;
}
