import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showErrorToast, showToast } from '@/components/_common/toast';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import type { ReportPostRequest } from '@/core/wall/contract';
import type { Interactions } from '@/core/wall/feedItems';
import type { Post } from '@/core/wall/post';
import { describeError } from '@/services/describeError';
import {
  isPostNotFoundError,
  listInteractions,
  markPrayed,
  reportPost,
} from '@/services/wall/postActions';
import { queryKeys } from './queryKeys';
import { recordPrayedCount, usePrayedCounts } from './usePrayedCounts';
import { updateFeedPost } from './useWallFeed';

const INTERACTIONS_KEY = [...queryKeys.wall, 'interactions'];
const MARK_PRAYED_KEY = ['markPrayed'];
const REPORT_POST_KEY = ['reportPost'];

/** Includes requests in flight, so each one shows at once and rolls back if it fails. */
export function useInteractions(): Interactions | undefined {
  const database = useDatabase();
  const { data, isPending } = useQuery({
    queryKey: INTERACTIONS_KEY,
    queryFn: () => listInteractions(database),
  });
  const latestCounts = usePrayedCounts();
  const pendingMarks = usePendingVariables<Post>(MARK_PRAYED_KEY);
  const pendingReports = usePendingVariables<ReportPostRequest>(REPORT_POST_KEY);

  return useMemo(() => {
    if (isPending) return undefined;
    const { marks = [], reports = [] } = data ?? {};
    return {
      prayedIds: new Set(marks.map(({ postId }) => postId)),
      reportedIds: new Set([...reports, ...pendingReports].map(({ postId }) => postId)),
      latestCounts: latestCounts ?? {},
      optimisticCounts: new Map(pendingMarks.map(({ id, prayedCount }) => [id, prayedCount + 1])),
    };
  }, [data, isPending, latestCounts, pendingMarks, pendingReports]);
}

export function useMarkPrayed() {
  const database = useDatabase();
  const { backend, system } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MARK_PRAYED_KEY,
    mutationFn: (post: Post) => markPrayed(database, backend, post.id),
    onMutate: () => system.playLightHaptic(),
    onSuccess: (prayedCount, post) => recordPrayedCount(queryClient, post.id, prayedCount),
    onError: (error, post) => {
      showErrorToast(error);
      if (isPostNotFoundError(error)) updateFeedPost(queryClient, post.id, null);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: INTERACTIONS_KEY }),
  });
}

export function useReportPost() {
  const database = useDatabase();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: REPORT_POST_KEY,
    mutationFn: (report: ReportPostRequest) => reportPost(database, backend, report),
    onSuccess: () => showToast('Reported. You will not see it again.'),
    onError: (error) => showToast(`Not reported. ${describeError(error)}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: INTERACTIONS_KEY }),
  });
}

function usePendingVariables<Variables>(mutationKey: string[]): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Variables,
  });
}
