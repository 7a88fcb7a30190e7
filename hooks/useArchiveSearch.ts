import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { JournalDatabase } from '@/services/database/journalDatabase';
import { hasEntries } from '@/services/search/hasEntries';
import type { SearchCursor } from '@/services/search/searchArchive';
import { queryKeys } from './queryKeys';

export function getHasEntriesOptions(database: JournalDatabase) {
  return queryOptions({
    queryKey: [...queryKeys.journal, 'hasEntries'],
    queryFn: () => hasEntries(database),
  });
}

export function useHasEntries(): boolean {
  return useQuery(getHasEntriesOptions(useDatabase())).data ?? false;
}

export function useArchiveSearch(query: string) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...queryKeys.journal, 'search', query],
    queryFn: async ({ pageParam }) => {
      const { searchArchive } = await import('@/services/search/searchArchive');
      return searchArchive(database, query, pageParam);
    },
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    // Earlier queries and their excerpts are private, so they are not kept in memory.
    gcTime: 0,
  });
}
