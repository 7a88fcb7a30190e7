import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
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

/** Not a mutation, whose every change of status would render the editor during typing. */
export function useWriteDraft(draftId: string) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const [draftError, setDraftError] = useState<Error | null>(null);

  const writeAndInvalidate = useCallback(
    async (content: DraftContent | null) => {
      await writeDraft(database, draftId, content).catch((error: Error) => {
        setDraftError(error);
        throw error;
      });
      setDraftError(null);
      // Lists show only whether an entry has a draft, so typing need not refetch them.
      const draftKey = getDraftKey(draftId);
      const wasCreatedOrDeleted = Boolean(queryClient.getQueryData(draftKey)) !== Boolean(content);
      const affectsLists = wasCreatedOrDeleted && draftId !== NEW_DRAFT_ID;
      await queryClient.invalidateQueries({
        queryKey: affectsLists ? queryKeys.journal : draftKey,
      });
    },
    [database, draftId, queryClient]
  );

  return { writeDraft: writeAndInvalidate, draftError };
}
