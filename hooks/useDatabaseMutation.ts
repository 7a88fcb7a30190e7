import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { JournalDatabase } from '@/services/database/journalDatabase';

/** Wraps a service function that writes, and resolves once the affected queries have refetched. */
export function useDatabaseMutation<Result, Input = void>(
  write: (database: JournalDatabase, input: Input) => Promise<Result>,
  invalidatedKeys: QueryKey[]
) {
  const database = useDatabase();
  const queryClient = useQueryClient();

  function invalidateKey(queryKey: QueryKey) {
    // A scrolled list refetches all of its pages in series, so the user does not wait for it.
    void queryClient.invalidateQueries({ queryKey, predicate: hasSeveralPages });
    return queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => !hasSeveralPages(query),
    });
  }

  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: () => Promise.all(invalidatedKeys.map(invalidateKey)),
    // Not awaited, so the failure shows and can be retried at once.
    onError: () => invalidatedKeys.forEach(invalidateKey),
  });
}

function hasSeveralPages(query: Query): boolean {
  const data = query.state.data as Partial<InfiniteData<unknown>> | null | undefined;
  return (data?.pageParams?.length ?? 0) > 1;
}
