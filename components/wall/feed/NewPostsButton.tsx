import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import type { Post } from '@/core/wall/post';
import { useNewestPost } from '@/hooks/useLivePosts';

type NewPostsButtonProps = { firstPost?: Post; isFetching: boolean; onPress: () => unknown };

/** Loads new posts on request, because inserting them would shift the cards during a tap. */
export function NewPostsButton({ firstPost, isFetching, onPress }: NewPostsButtonProps) {
  const newestPost = useNewestPost();
  const hasNewPosts = newestPost !== null && newestPost.expiresAt > (firstPost?.expiresAt ?? 0);
  if (!hasNewPosts || isFetching) return null;
  return (
    <TextButton
      label='New prayers'
      icon='arrow-up'
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      onPress={onPress}
    />
  );
}
