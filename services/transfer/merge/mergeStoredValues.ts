import { z } from 'zod';
import type { ExportRow } from '@/core/transfer/exportFormat';
import type { Orm } from '../../database/journalDatabase';
import { storedValues } from '../../database/schema/journal';
import { readStoredValue, writeStoredValue } from '../../database/storedValues';

// The keys are part of the export format. Every other value describes one phone or one account.
const KEYS_RESTORED_IF_ABSENT = ['guidance.variant', 'bibleReadingPosition'];

const NOTE_DRAFTS = {
  key: 'verseNoteDrafts',
  schema: z.array(
    z.looseObject({ ref: z.string(), noteId: z.string().optional(), text: z.string() })
  ),
  defaultValue: [],
};

export async function mergeStoredValues(
  orm: Orm,
  rows: ExportRow<'storedValues'>[]
): Promise<void> {
  for (const row of rows) {
    if (row.key === NOTE_DRAFTS.key) await mergeNoteDrafts(orm, row.json);
    if (KEYS_RESTORED_IF_ABSENT.includes(row.key)) {
      await orm.insert(storedValues).values(row).onConflictDoNothing();
    }
  }
}

/** A draft that differs from the phone's draft of the same note is appended to it. */
async function mergeNoteDrafts(orm: Orm, json: string): Promise<void> {
  const drafts = [...(await readStoredValue(orm, NOTE_DRAFTS))];
  for (const incoming of NOTE_DRAFTS.schema.catch([]).parse(JSON.parse(json))) {
    const local = drafts.find(
      ({ ref, noteId }) => ref === incoming.ref && noteId === incoming.noteId
    );
    if (!local) drafts.push(incoming);
    else if (!local.text.includes(incoming.text.trim())) local.text += `\n\n${incoming.text}`;
  }
  await writeStoredValue(orm, NOTE_DRAFTS, drafts);
}
