import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showErrorToast } from '@/components/_common/toast';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import type { Post } from '@/core/wall/post';
import { saveServerPost } from '@/services/wall/ownPostStore';
import { watchNewestPost, watchPost } from '@/services/wall/wallReader';
import { queryKeys } from './queryKeys';
import { useAccount } from './useAccount';
import { recordPrayedCount } from './usePrayedCounts';
import { updateFeedPost } from './useWallFeed';

/**
 * Copies each change of one post to the feeds and, if `isOwn`, to the journal. Only rendered cards
 * call it, so the number of listeners does not grow with scrolling. A query listener cannot replace
 * it: under Needs prayer, a post that was prayed for leaves the result just as a withdrawn one does.
 */
export function useLivePost(postId: string, options: { isEnabled: boolean; isOwn: boolean }): void {
  const { isEnabled, isOwn } = options;
  const database = useDatabase();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const uid = useAccount().data?.uid;

  useEffect(() => {
    if (!isEnabled || !uid) return;

    const storeOwnPost = async (post: Post) => {
      const hasChanged = await saveServerPost(database, uid, post);
      if (hasChanged) await queryClient.invalidateQueries({ queryKey: queryKeys.journal });
    };

    return watchPost(backend, postId, (post) => {
      updateFeedPost(queryClient, postId, post);
      if (!post) return;
      recordPrayedCount(queryClient, postId, post.prayedCount);
      if (isOwn) storeOwnPost(post).catch(showErrorToast);
    });
  }, [backend, database, queryClient, postId, uid, isEnabled, isOwn]);
}

/** The newest public post on the server, for as long as the caller is mounted. */
export function useNewestPost(): Post | null {
  const { backend } = useServices();
  const [newestPost, setNewestPost] = useState<Post | null>(null);
  useEffect(() => watchNewestPost(backend, setNewestPost), [backend]);
  return newestPost;
}
