import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { JournalDatabase } from '@/services/database/journalDatabase';

/** Wraps a service function that writes, and resolves once the affected queries have refetched. */
export function useDatabaseMutation<Result, Input = void>(
  write: (database: JournalDatabase, input: Input) => Promise<Result>,
  invalidatedKeys: QueryKey[]
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const invalidateQueries = () =>
    Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: invalidateQueries,
    // Not awaited, so the failure shows and can be retried at once.
    onError: () => void invalidateQueries(),
  });
}
