import { useEntryList } from '@/hooks/useEntries';

export function useHasOpenEntries(): boolean {
  return Boolean(useEntryList('open').data?.pages[0]?.entries.length);
}
