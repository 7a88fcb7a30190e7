import { and, desc, eq, sql } from 'drizzle-orm';
import { createId } from '../createId';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { keptSteps, type KeptStep } from '../database/schema/followThrough';
import { getEntryDetail } from '../journal/entryStore';
import { buildNextUpdatedAt } from '../database/nextUpdatedAt';
import { isSensitiveEntry } from './sensitiveEntry';

const MAX_VISIBLE_STEPS = 3;

export type StepSource = Pick<KeptStep, 'confessionId' | 'text'>;
type StatusChange = Pick<KeptStep, 'id' | 'status'>;

/** Stores the step as open. A step that was kept before is reopened rather than duplicated. */
export function keepStep(database: JournalDatabase, source: StepSource): Promise<void> {
  return database.write(async (orm) => {
    const existingStep = await findStep(orm, source);
    if (existingStep) return updateStatus(orm, { id: existingStep.id, status: 'open' });
    const now = Date.now();
    await orm
      .insert(keptSteps)
      .values({ ...source, id: createId(), status: 'open', createdAt: now, updatedAt: now });
  });
}

export function setStepStatus(database: JournalDatabase, change: StatusChange): Promise<void> {
  return database.write((orm) => updateStatus(orm, change));
}

export async function getKeptStep(
  database: JournalDatabase,
  source: StepSource
): Promise<KeptStep | null> {
  return (await database.read((orm) => findStep(orm, source))) ?? null;
}

/**
 * Returns the most recently kept open steps for the Confess tab. Each entry is checked on every
 * call, because it can be edited or flagged after its step was kept.
 */
export async function listVisibleSteps(database: JournalDatabase): Promise<KeptStep[]> {
  const openSteps = await database.read((orm) =>
    orm
      .select()
      .from(keptSteps)
      .where(eq(keptSteps.status, 'open'))
      .orderBy(desc(keptSteps.updatedAt), desc(sql`rowid`))
  );
  const visibleSteps: KeptStep[] = [];
  for (const step of openSteps) {
    const entry = await getEntryDetail(database, step.confessionId);
    if (entry && !isSensitiveEntry(entry)) visibleSteps.push(step);
    if (visibleSteps.length === MAX_VISIBLE_STEPS) break;
  }
  return visibleSteps;
}

function findStep(orm: Orm, { confessionId, text }: StepSource): Promise<KeptStep | undefined> {
  return orm
    .select()
    .from(keptSteps)
    .where(and(eq(keptSteps.confessionId, confessionId), eq(keptSteps.text, text)))
    .get();
}

async function updateStatus(orm: Orm, { id, status }: StatusChange): Promise<void> {
  await orm
    .update(keptSteps)
    .set({ status, updatedAt: buildNextUpdatedAt(keptSteps.updatedAt) })
    .where(eq(keptSteps.id, id));
}
