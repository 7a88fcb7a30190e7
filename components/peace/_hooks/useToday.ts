import { toLocalDate } from '@/core/time/dates';
import { useNow } from '@/hooks/useNow';

/** The current local date. It follows midnight and time zone changes while the app is open. */
export function useToday(): string {
  return toLocalDate(useNow());
}
