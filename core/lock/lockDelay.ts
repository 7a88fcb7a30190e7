/** Both clocks in milliseconds. The wall clock can be changed; the monotonic one stops in sleep. */
export type ClockReading = { wall: number; monotonic: number };

/** True if either clock shows that `delayMs` has passed, or if the wall clock was set back. */
export function hasDelayElapsed(start: ClockReading, end: ClockReading, delayMs: number): boolean {
  const wallElapsedMs = end.wall - start.wall;
  const monotonicElapsedMs = end.monotonic - start.monotonic;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= delayMs;
}
