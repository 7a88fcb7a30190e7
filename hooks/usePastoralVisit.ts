import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  getVisitCandidates,
  listVisitEntries,
  recordVisit,
} from '@/services/followThrough/visitStore';
import { ENTRY_PAGE_SIZE } from '@/services/journal/entryList';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

const CANDIDATES_KEY = [...queryKeys.journal, 'visitCandidates'];

export function useVisitCandidates() {
  const database = useDatabase();
  return useQuery({
    queryKey: CANDIDATES_KEY,
    queryFn: () => getVisitCandidates(database),
    // A cached copy could be stale when the picker reads its initial selection from it.
    gcTime: 0,
  });
}

/** Loads the entries' text a page at a time. `entryIds` must be sorted oldest first. */
export function useVisitEntries(entryIds: string[]) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...queryKeys.journal, 'visitEntries', entryIds],
    queryFn: ({ pageParam: offset }) =>
      listVisitEntries(database, entryIds.slice(offset, offset + ENTRY_PAGE_SIZE)),
    initialPageParam: 0,
    getNextPageParam: (_lastPage, _pages, offset) =>
      offset + ENTRY_PAGE_SIZE < entryIds.length ? offset + ENTRY_PAGE_SIZE : null,
    select: (data) => data.pages.flat(),
    gcTime: 0,
  });
}

export function useRecordVisit() {
  return useDatabaseMutation(recordVisit, [CANDIDATES_KEY]);
}
