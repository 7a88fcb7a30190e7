import type { ClockReading } from '@/core/lock/lockDelay';

export function readClock(): ClockReading {
  return { wall: Date.now(), monotonic: performance.now() };
}
