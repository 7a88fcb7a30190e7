/** Receives the completed share of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Rows per statement. A batch is also the most work done between two frames. */
export const BATCH_SIZE = 200;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_item, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE)
  );
}

/** Returns a function that adds to the completed count and reports the new fraction. */
export function createProgressCounter(totalCount: number, onProgress?: ProgressListener) {
  let completedCount = 0;
  return (count: number): void => {
    completedCount += count;
    onProgress?.(totalCount > 0 ? completedCount / totalCount : 1);
  };
}

const TIME_SLICE_MS = 40;

/** Returns a function to await in a long loop. It lets the UI run once a time slice is used. */
export function createYielder(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}
