import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { ReadyGuidance } from '@/core/guidance/contract';
import type { ThemeId } from '@/core/guidance/themes';
import { createId } from '../createId';
import type { JournalDatabase } from '../database/journalDatabase';
import { confessions, reflections, type Reflection } from '../database/schema/journal';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { LAST_QUOTA_STATUS, VARIANT_COUNTER } from './guidanceState';

export type RequestFailure = NonNullable<Reflection['failure']>;

export const CRISIS_SUPPORT_TEXT =
  'What you wrote matters, and so do you. This deserves a person who can listen and answer, more than anything an app can write. Please talk to someone now: a crisis line, or anyone you trust. If you may be in danger, contact your local emergency services.';

/** Stores a pending request. A retry keeps its id, so the server does not charge it again. */
export function beginRequest(database: JournalDatabase, entryId: string, theme: ThemeId | null) {
  return database.write(async (orm) => {
    const [previousRequest] = await orm
      .delete(reflections)
      .where(
        and(
          eq(reflections.confessionId, entryId),
          inArray(reflections.status, ['pending', 'failed'])
        )
      )
      .returning();
    const requestId = previousRequest?.theme === theme ? previousRequest.id : createId();
    await orm.insert(reflections).values({
      id: requestId,
      confessionId: entryId,
      createdAt: Date.now(),
      status: 'pending',
      theme,
    });
    return { requestId, variant: await readStoredValue(orm, VARIANT_COUNTER) };
  });
}

/** Turns the request into the entry's reflection, replacing the previous one. */
export function completeRequest(
  database: JournalDatabase,
  requestId: string,
  { text, parts, theme, alternatives, support, remaining, limit, resetsAt }: ReadyGuidance
): Promise<void> {
  return database.write(async (orm) => {
    await writeStoredValue(orm, LAST_QUOTA_STATUS, { remaining, limit, resetsAt });
    await writeStoredValue(orm, VARIANT_COUNTER, (await readStoredValue(orm, VARIANT_COUNTER)) + 1);

    const request = await orm.select().from(reflections).where(eq(reflections.id, requestId)).get();
    // The entry was deleted while the request was in flight.
    if (!request) return;
    await orm
      .delete(reflections)
      .where(
        and(eq(reflections.confessionId, request.confessionId), ne(reflections.id, requestId))
      );
    await orm
      .update(reflections)
      .set({ status: 'ready', failure: null, text, parts, theme, alternatives, support })
      .where(eq(reflections.id, requestId));
  });
}

export async function failRequest(
  database: JournalDatabase,
  requestId: string,
  failure: RequestFailure
): Promise<void> {
  await database.write((orm) =>
    orm.update(reflections).set({ status: 'failed', failure }).where(matchPendingRequest(requestId))
  );
}

export async function deleteRequest(database: JournalDatabase, requestId: string): Promise<void> {
  await database.write((orm) => orm.delete(reflections).where(matchPendingRequest(requestId)));
}

/** Runs at launch: a request that is still pending belonged to a process that was killed. */
export async function failInterruptedRequests(database: JournalDatabase): Promise<void> {
  await database.write((orm) =>
    orm
      .update(reflections)
      .set({ status: 'failed', failure: 'interrupted' })
      // A literal rather than a parameter, to match the partial index.
      .where(sql`${reflections.status} = 'pending'`)
  );
}

/** Flags the entry and replaces any generated guidance with the supportive text. */
export function recordCrisis(database: JournalDatabase, entryId: string): Promise<void> {
  return database.write(async (orm) => {
    const flaggedRows = await orm
      .update(confessions)
      .set({ crisisFlag: true })
      .where(eq(confessions.id, entryId))
      .returning({ id: confessions.id });
    if (flaggedRows.length === 0) return;
    await orm.delete(reflections).where(eq(reflections.confessionId, entryId));
    await orm.insert(reflections).values({
      id: createId(),
      confessionId: entryId,
      createdAt: Date.now(),
      status: 'crisis_redirect',
      text: CRISIS_SUPPORT_TEXT,
    });
  });
}

/** Swaps the reflection with its alternative for `theme`, so the choice can be undone. */
export function selectAlternative(
  database: JournalDatabase,
  { reflectionId, theme }: { reflectionId: string; theme: ThemeId }
): Promise<void> {
  return database.write(async (orm) => {
    const matchesId = eq(reflections.id, reflectionId);
    const current = await orm.select().from(reflections).where(matchesId).get();
    const selected = current?.alternatives?.find((alternative) => alternative.theme === theme);
    if (!selected || !current?.alternatives || !current.theme || !current.parts) return;

    const replaced = { theme: current.theme, text: current.text, parts: current.parts };
    const alternatives = current.alternatives.map((item) => (item === selected ? replaced : item));
    await orm
      .update(reflections)
      .set({ theme, text: selected.text, parts: selected.parts, alternatives })
      .where(matchesId);
  });
}

function matchPendingRequest(requestId: string) {
  return and(eq(reflections.id, requestId), eq(reflections.status, 'pending'));
}
