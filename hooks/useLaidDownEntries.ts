import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  bringBackEntry,
  hasLaidDownEntries,
  layDownEntries,
  layDownEntry,
} from '@/services/followThrough/layDownStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useHasLaidDownEntries() {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.journal, 'hasLaidDown'],
    queryFn: () => hasLaidDownEntries(database),
  });
}

export function useLayDownEntry() {
  return useDatabaseMutation(layDownEntry, [queryKeys.journal]);
}

export function useLayDownEntries() {
  return useDatabaseMutation(layDownEntries, [queryKeys.journal]);
}

export function useBringBackEntry() {
  return useDatabaseMutation(bringBackEntry, [queryKeys.journal]);
}
