export interface PlanDay {
  /** 1-based. Journals store it with the plan's `id`, so days must never be renumbered. */
  day: number;
  title: string;
  /** A canonical reference within one chapter, such as "Psalm 32" or "Luke 15:11-32". */
  ref: string;
  prompt: string;
}

export interface Plan {
  /** Journals store it, so it must never change. */
  id: string;
  title: string;
  description: string;
  days: PlanDay[];
}
