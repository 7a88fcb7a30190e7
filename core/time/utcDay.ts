export const DAY_MS = 86_400_000;

/** Daily limits follow the UTC day ("YYYY-MM-DD"), so the server learns no time zone. */
export function toUtcDay(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function getNextUtcMidnight(timestamp: number): Date {
  return new Date((Math.floor(timestamp / DAY_MS) + 1) * DAY_MS);
}
