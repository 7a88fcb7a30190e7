import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  cancelDeletion,
  readDeletionStage,
  requestDeletion,
  type DeletionStage,
} from '@/services/account/accountDeletion';
import type { SuspendableBackend } from '@/services/account/suspendableBackend';
import { queryKeys } from './queryKeys';

export const DELETION_STAGE_QUERY_KEY = [...queryKeys.account, 'deletionStage'];

export function useAccountDeletion(backend: SuspendableBackend) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data: storedStage = 'none' } = useQuery({
    queryKey: DELETION_STAGE_QUERY_KEY,
    queryFn: () => readDeletionStage(database),
  });
  const request = useMutation({ mutationFn: () => requestDeletion(database, backend) });

  async function keepJournal() {
    await cancelDeletion(database, backend);
    queryClient.setQueryData(DELETION_STAGE_QUERY_KEY, 'none');
    // The server may have deleted some of what is cached.
    await queryClient.invalidateQueries();
    request.reset();
  }

  const requestStage = request.isSuccess ? 'confirmed' : 'requested';
  const stage: DeletionStage = request.isIdle ? storedStage : requestStage;
  return { stage, request, keepJournal };
}
