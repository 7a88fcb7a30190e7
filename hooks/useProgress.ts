import { useState } from 'react';

const STEP_COUNT = 20;

/** State for a fraction from 0 to 1, in steps. A render for each batch would slow the task down. */
export function useProgress() {
  const [progress, setProgress] = useState(0);
  const reportProgress = (fraction: number) =>
    setProgress(Math.round(fraction * STEP_COUNT) / STEP_COUNT);
  return [progress, reportProgress] as const;
}
