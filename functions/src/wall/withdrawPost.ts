import { postRequestSchema } from '@/core/wall/contract';
import { createRefusal, defineCallable } from '../platform/callable';
import { getPostReference } from './postStore';
import {
  assertPostIsPublic,
  createPostNotFoundRefusal,
  isPostAuthor,
  rethrowUpdateError,
} from './preconditions';

export const withdrawPost = defineCallable(postRequestSchema, async ({ postId }, uid) => {
  const post = await getPostReference(postId).get();
  if (!post.exists) throw createPostNotFoundRefusal();
  if (!(await isPostAuthor(postId, uid))) {
    assertPostIsPublic(post);
    throw createRefusal(
      'permission-denied',
      'Only the person who shared a prayer can withdraw it.'
    );
  }
  // The summary is erased, so that no later status edit can publish it again.
  await post.ref.update({ status: 'withdrawn', summary: '' }).catch(rethrowUpdateError);
});
