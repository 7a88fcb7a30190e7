import type { Plan, PlanDay } from './plan';

export interface CompletedDay {
  planId: string;
  day: number;
  doneAt: number;
}

export interface PlanProgress {
  plan: Plan;
  doneDays: number[];
  /** The first day that is not done, or null when the plan is finished. */
  nextDay: PlanDay | null;
  /** 0 when no day is done. */
  lastDoneAt: number;
}

/** Ignores rows of other plans, and days that `plan` does not have. */
export function getPlanProgress(plan: Plan, completedDays: CompletedDay[]): PlanProgress {
  const rows = completedDays.filter(
    (row) => row.planId === plan.id && plan.days.some(({ day }) => day === row.day)
  );
  const doneDays = rows.map(({ day }) => day);
  return {
    plan,
    doneDays,
    nextDay: plan.days.find(({ day }) => !doneDays.includes(day)) ?? null,
    lastDoneAt: Math.max(0, ...rows.map(({ doneAt }) => doneAt)),
  };
}

/** Returns the plans that are started and unfinished, most recently used first. */
export function selectActivePlans(plans: PlanProgress[]): PlanProgress[] {
  return plans
    .filter(({ doneDays, nextDay }) => doneDays.length > 0 && nextDay !== null)
    .sort((first, second) => second.lastDoneAt - first.lastDoneAt);
}

export function formatProgress({ plan, doneDays, nextDay }: PlanProgress): string {
  const dayCount = plan.days.length;
  if (doneDays.length === 0) return `${dayCount} days`;
  return nextDay ? `${doneDays.length} of ${dayCount} days done` : `All ${dayCount} days done`;
}
