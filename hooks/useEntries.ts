import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { JournalDatabase } from '@/services/database/journalDatabase';
import { listEntries, type EntryCursor, type EntryFilter } from '@/services/journal/entryList';
import { deleteEntries, getEntryDetail, saveEntry } from '@/services/journal/entryStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

export function getEntryListOptions(database: JournalDatabase, filter: EntryFilter) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.journal, 'list', filter],
    queryFn: ({ pageParam }) => listEntries(database, filter, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

export function useEntryList(filter: EntryFilter) {
  return useInfiniteQuery(getEntryListOptions(useDatabase(), filter));
}

export function useHasOpenEntries(): boolean {
  const { data: hasOpenEntries = false } = useInfiniteQuery({
    ...getEntryListOptions(useDatabase(), 'open'),
    select: ({ pages }) => pages.some((page) => page.entries.length > 0),
  });
  return hasOpenEntries;
}

export function useEntry(entryId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.journal, 'entry', entryId],
    queryFn: () => getEntryDetail(database, entryId),
    // A cached copy could be stale when the Editor reads its initial text from it.
    gcTime: 0,
  });
}

export function useSaveEntry() {
  return useDatabaseMutation(saveEntry, [queryKeys.journal]);
}

export function useDeleteEntries() {
  return useDatabaseMutation(deleteEntries, [queryKeys.journal]);
}
