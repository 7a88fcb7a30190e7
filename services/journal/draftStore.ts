import { eq } from 'drizzle-orm';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { drafts, type Draft } from '../database/schema/journal';

/** The id of the draft that has no saved entry yet. */
export const NEW_DRAFT_ID = 'new';

export type DraftContent = Pick<Draft, 'text' | 'source'>;

export async function getDraft(database: JournalDatabase, draftId: string): Promise<Draft | null> {
  return (await database.read((orm) => findDraft(orm, draftId))) ?? null;
}

/** Stores `content`, or deletes the draft if it is null. A draft may exceed the entry limit. */
export function writeDraft(
  database: JournalDatabase,
  draftId: string,
  content: DraftContent | null
): Promise<void> {
  return database.write(async (orm) => {
    if (content) await upsertDraft(orm, draftId, content);
    else await orm.delete(drafts).where(eq(drafts.id, draftId));
  });
}

/** Adds `text` to the new entry's draft, after whatever is already written there. */
export async function appendToNewDraft(orm: Orm, text: string): Promise<void> {
  const draft = await findDraft(orm, NEW_DRAFT_ID);
  if (draft?.text.includes(text.trim())) return;
  await upsertDraft(orm, NEW_DRAFT_ID, {
    text: draft ? `${draft.text.trimEnd()}\n\n${text}` : text,
    source: draft?.source ?? 'typed',
  });
}

function findDraft(orm: Orm, draftId: string): Promise<Draft | undefined> {
  return orm.select().from(drafts).where(eq(drafts.id, draftId)).get();
}

async function upsertDraft(orm: Orm, id: string, { text, source }: DraftContent): Promise<void> {
  const columns = { text, source, updatedAt: Date.now() };
  await orm
    .insert(drafts)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: drafts.id, set: columns });
}
