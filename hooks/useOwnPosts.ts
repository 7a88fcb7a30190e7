import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { isClosedPost } from '@/core/wall/post';
import type { OwnPost } from '@/services/database/schema/wall';
import { listOwnPosts } from '@/services/wall/ownPostStore';
import { withdrawPosts } from '@/services/wall/postActions';
import { sharePrayer } from '@/services/wall/sharePrayer';
import { queryKeys } from './queryKeys';
import { useAccount } from './useAccount';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useNow } from './useNow';
import { useOpenSupportSheet } from './useSupportSheet';
import { updateFeedPost } from './useWallFeed';

export function useOwnPosts() {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.journal, 'ownPosts'],
    queryFn: () => listOwnPosts(database),
  });
}

/** The stored posts that the current uid created. */
export function useAuthoredPosts(): OwnPost[] {
  const { data: posts } = useOwnPosts();
  const uid = useAccount().data?.uid;
  return useMemo(() => posts?.filter(({ authorUid }) => authorUid === uid) ?? [], [posts, uid]);
}

export function useWithdrawablePosts(): OwnPost[] {
  const now = useNow();
  return useAuthoredPosts().filter((post) => !isClosedPost(post, now));
}

export function useSharePrayer(entryId: string) {
  const database = useDatabase();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const openSupportSheet = useOpenSupportSheet();
  return useMutation({
    // Post ids are public. Those from createId are predictable, which could link an author's posts.
    mutationFn: (summary: string) =>
      sharePrayer(database, backend, { entryId, summary, newPostId: randomUUID() }),
    // On the mutation, so that the sheet opens even if the screen has closed.
    onSuccess: ({ crisis }) => {
      if (crisis) openSupportSheet('detected');
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.journal }),
  });
}

export function useWithdrawPosts() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useDatabaseMutation(
    async (database, postIds: string[]) => {
      await withdrawPosts(database, backend, postIds);
      for (const postId of postIds) updateFeedPost(queryClient, postId, null);
    },
    [queryKeys.journal]
  );
}
