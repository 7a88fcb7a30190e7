import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { JournalDatabase } from '@/services/database/journalDatabase';

/** Wraps a service function that writes, and settles once the affected queries have refetched. */
export function useDatabaseMutation<Result, Input = void>(
  write: (database: JournalDatabase, input: Input) => Promise<Result>,
  invalidatedKeys: QueryKey[]
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSettled: () =>
      Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
