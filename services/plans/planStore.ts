import { and, eq } from 'drizzle-orm';
import { getPlanProgress, type PlanProgress } from '@/core/plans/progress';
import { toLocalDate } from '@/core/time/dates';
import type { JournalDatabase } from '../database/journalDatabase';
import { planProgress } from '../database/schema/bible';

/** Returns every bundled plan, in display order. */
export async function listPlans(database: JournalDatabase): Promise<PlanProgress[]> {
  const { PLANS } = await import('@/assets/plans');
  const completedDays = await database.read((orm) => orm.select().from(planProgress));
  return PLANS.map((plan) => getPlanProgress(plan, completedDays));
}

/** Idempotent: a day that is already done keeps its `doneAt`. */
export function setDayDone(
  database: JournalDatabase,
  { planId, day, isDone }: { planId: string; day: number; isDone: boolean }
): Promise<void> {
  return database.write(async (orm) => {
    if (isDone) {
      const doneAt = Date.now();
      await orm
        .insert(planProgress)
        .values({ planId, day, doneAt, localDate: toLocalDate(doneAt) })
        .onConflictDoNothing();
    } else {
      await orm
        .delete(planProgress)
        .where(and(eq(planProgress.planId, planId), eq(planProgress.day, day)));
    }
  });
}

export async function resetPlan(database: JournalDatabase, planId: string): Promise<void> {
  await database.write((orm) => orm.delete(planProgress).where(eq(planProgress.planId, planId)));
}
