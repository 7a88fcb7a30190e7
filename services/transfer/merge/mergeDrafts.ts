import { and, eq, gte, sql } from 'drizzle-orm';
import type { Orm } from '../../database/journalDatabase';
import { confessions, drafts, type Draft } from '../../database/schema/journal';
import { appendToNewDraft, NEW_DRAFT_ID } from '../../journal/draftStore';

/**
 * Restores drafts without losing the words of either side: one that would displace other writing
 * is appended to the new entry's draft. Returns the number of drafts appended in that way.
 * It must run before the entries are merged, because it compares with the phone's own entries.
 */
export async function mergeDrafts(orm: Orm, incomingDrafts: Draft[]): Promise<number> {
  const conflictingDrafts: Draft[] = [];
  for (const incoming of incomingDrafts) {
    if (await isAlreadyPresent(orm, incoming)) continue;
    if (await hasConflict(orm, incoming)) conflictingDrafts.push(incoming);
    else {
      await orm
        .insert(drafts)
        .values(incoming)
        .onConflictDoUpdate({ target: drafts.id, set: incoming });
    }
  }

  let appendedCount = 0;
  for (const { text } of conflictingDrafts) {
    if ((await readDraft(orm, NEW_DRAFT_ID))?.text.includes(text.trim())) continue;
    await appendToNewDraft(orm, text);
    appendedCount += 1;
  }
  return appendedCount;
}

/** True if the phone's draft, or an entry saved since, contains all of the draft's text. */
async function isAlreadyPresent(orm: Orm, { id, text, updatedAt }: Draft): Promise<boolean> {
  if ((await readDraft(orm, id))?.text.includes(text.trim())) return true;
  const containsDraft = and(
    id === NEW_DRAFT_ID ? undefined : eq(confessions.id, id),
    gte(confessions.updatedAt, updatedAt),
    sql`instr(${confessions.text}, ${text.trim()}) > 0`
  );
  return (await orm.$count(confessions, containsDraft)) > 0;
}

/** True if the phone has a different draft with this id, or a later edit of the same entry. */
async function hasConflict(orm: Orm, { id, text, updatedAt }: Draft): Promise<boolean> {
  const local = await readDraft(orm, id);
  if (local) return local.updatedAt >= updatedAt || !text.includes(local.text.trim());
  const isEditedLater = and(eq(confessions.id, id), gte(confessions.updatedAt, updatedAt));
  return (await orm.$count(confessions, isEditedLater)) > 0;
}

function readDraft(orm: Orm, draftId: string): Promise<Draft | undefined> {
  return orm.select().from(drafts).where(eq(drafts.id, draftId)).get();
}
