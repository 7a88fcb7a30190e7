import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  getDraft,
  NEW_DRAFT_ID,
  writeDraft,
  type DraftContent,
} from '@/services/journal/draftStore';
import { queryKeys } from './queryKeys';

const getDraftKey = (draftId: string) => [...queryKeys.journal, 'draft', draftId];

export function useDraft(draftId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: getDraftKey(draftId),
    queryFn: () => getDraft(database, draftId),
    // The Editor waits for this read, which is queued behind any write still in flight.
    refetchOnMount: 'always',
    gcTime: 0,
  });
}

export function useWriteDraft(draftId: string) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (content: DraftContent | null) => writeDraft(database, draftId, content),
    onSuccess: (_result, content) => {
      // Lists show only whether an entry has a draft, so typing need not refetch them.
      const draftKey = getDraftKey(draftId);
      const wasCreatedOrDeleted = Boolean(queryClient.getQueryData(draftKey)) !== Boolean(content);
      const affectsLists = wasCreatedOrDeleted && draftId !== NEW_DRAFT_ID;
      const queryKey = affectsLists ? queryKeys.journal : draftKey;
      return queryClient.invalidateQueries({ queryKey });
    },
  });
}
