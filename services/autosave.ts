export const AUTOSAVE_INTERVAL_MS = 400;

export type Autosave<Value> = {
  /** Writes the latest scheduled value within AUTOSAVE_INTERVAL_MS, even while typing continues. */
  schedule(value: Value): void;
  /** Writes a scheduled value now. */
  flush(): void;
  /** Drops a scheduled value. */
  cancel(): void;
};

export function createAutosave<Value>(writeValue: (value: Value) => void): Autosave<Value> {
  let pending: { value: Value; timer: ReturnType<typeof setTimeout> } | null = null;

  function cancel() {
    clearTimeout(pending?.timer);
    pending = null;
  }

  function flush() {
    if (!pending) return;
    const { value } = pending;
    cancel();
    writeValue(value);
  }

  function schedule(value: Value) {
    pending = { value, timer: pending?.timer ?? setTimeout(flush, AUTOSAVE_INTERVAL_MS) };
  }

  return { schedule, flush, cancel };
}
