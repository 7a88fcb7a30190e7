import { initializeApp } from 'firebase-admin/app';
import { DAY_MS } from '@/core/time/utcDay';
import { POST_LIFETIME_MS } from '@/core/wall/limits';
import type { Post } from '@/core/wall/post';
import { getDatabase } from '@/functions/src/platform/firestore';
import { deletePost } from '@/functions/src/wall/deletePost';
import { createPost } from '@/functions/src/wall/postStore';
import { runScript } from '@/scripts/support/runScript';
import '@/test/support/emulatorEnvironment';
import { EMULATOR_OPTIONS } from './emulatorSettings';

const SAMPLE_POSTS = [
  {
    prayedCount: 0,
    summary: 'I owe an apology and keep putting it off. Pray that I make the call.',
  },
  { prayedCount: 7, summary: 'The scan results come this week. Please pray for a steady heart.' },
  { prayedCount: 23, summary: 'We have stopped talking at dinner. Pray for our marriage.' },
  { prayedCount: 1, summary: 'Still looking for work, and finding it hard to stay hopeful.' },
  { prayedCount: 41, summary: 'My daughter came home. Please give thanks with me.' },
];

// Adds sample posts to the running emulators. A second run replaces them.
runScript(async () => {
  initializeApp({ projectId: EMULATOR_OPTIONS.projectId });
  for (const [index, sample] of SAMPLE_POSTS.entries()) {
    const createdAt = Date.now() - index * DAY_MS;
    const post: Post = {
      ...sample,
      id: `sample-${index}`,
      status: 'approved',
      rejectReason: null,
      createdAt,
      expiresAt: createdAt + POST_LIFETIME_MS,
    };
    await deletePost(post.id);
    await getDatabase().runTransaction(async (transaction) =>
      createPost(transaction, post, `sample-author-${index}`)
    );
  }
  console.log(`Added ${SAMPLE_POSTS.length} sample posts.`);
});
