const MINUTES_PER_DAY = 24 * 60;

/** `time` is "HH:mm" throughout this file. */
export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Adds `minutes`, which may be negative, wrapping at midnight. */
export function addMinutes(time: string, minutes: number): string {
  const { hour, minute } = parseTimeOfDay(time);
  const remainder = (hour * 60 + minute + minutes) % MINUTES_PER_DAY;
  const minuteOfDay = (remainder + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function toTwelveHourParts(time: string) {
  const { hour } = parseTimeOfDay(time);
  return { hour: String(hour % 12 || 12), minute: time.slice(3), period: hour < 12 ? 'am' : 'pm' };
}

/** "21:05" becomes "9:05 pm". */
export function formatTimeOfDay(time: string): string {
  const { hour, minute, period } = toTwelveHourParts(time);
  return `${hour}:${minute} ${period}`;
}
