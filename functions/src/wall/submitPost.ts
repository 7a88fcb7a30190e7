import type { Transaction } from 'firebase-admin/firestore';
import {
  REJECT_REASONS,
  submitPostRequestSchema,
  type SubmitPostRequest,
  type SubmitPostResponse,
} from '@/core/wall/contract';
import {
  MAX_ACTIVE_POSTS,
  MAX_DAILY_POSTS,
  MAX_DAILY_REJECTIONS,
  POST_LIFETIME_MS,
} from '@/core/wall/limits';
import type { Post } from '@/core/wall/post';
import { createRequestEncoder, type RequestEncoder } from '../language/requestEncoder';
import { createRefusal, defineCallable } from '../platform/callable';
import { readDailyUsage } from '../platform/dailyUsage';
import { getDatabase } from '../platform/firestore';
import {
  countActivePosts,
  createPost,
  getAuthorReference,
  getPostReference,
  parsePost,
} from './postStore';
import { assertNotBanned } from './preconditions';

type ScreenedFields = Pick<Post, 'status' | 'rejectReason' | 'summary'>;

export const submitPost = defineCallable(submitPostRequestSchema, handleSubmission, {
  // The sentence encoder and the crisis model are both resident.
  memory: '1GiB',
  // Screening is CPU-bound, so more concurrent requests would only queue.
  concurrency: 8,
});

async function handleSubmission(
  { id, summary }: SubmitPostRequest,
  uid: string
): Promise<SubmitPostResponse> {
  // Imported here so that the other functions load no model.
  const { assessCrisisRisk } = await import('../safety/assessCrisisRisk');
  const encodeText = createRequestEncoder();
  const crisisRisk = await assessCrisisRisk(summary, encodeText);
  if (crisisRisk === 'crisis') {
    const rejectReason = REJECT_REASONS.selfHarm;
    const post = buildPost(id, { status: 'rejected', rejectReason, summary: '' });
    return { ...post, crisis: true, hasConcern: false };
  }

  await assertNotBanned(uid);
  const screenedPost = buildPost(id, await runScreening(summary, encodeText));
  const post = await getDatabase().runTransaction(async (transaction) => {
    const existingPost = await findExistingPost(transaction, id, uid);
    if (existingPost) return existingPost;
    await chargeSubmission(transaction, uid, screenedPost);
    createPost(transaction, screenedPost, uid);
    return screenedPost;
  });
  // A concern includes bereavement by suicide and fear for another person, which belong on the wall.
  return { ...post, crisis: false, hasConcern: crisisRisk === 'concern' };
}

async function runScreening(summary: string, encodeText: RequestEncoder): Promise<ScreenedFields> {
  const { screenSummary } = await import('../screening/screenSummary');
  const result = await screenSummary(summary, encodeText);
  if (result.verdict !== 'rejected') return { status: result.verdict, rejectReason: null, summary };
  return {
    status: 'rejected',
    rejectReason: REJECT_REASONS[result.reason],
    summary: result.reason === 'identifying' ? result.cleanedSummary : '',
  };
}

function buildPost(id: string, fields: ScreenedFields): Post {
  const createdAt = Date.now();
  return { id, ...fields, prayedCount: 0, createdAt, expiresAt: createdAt + POST_LIFETIME_MS };
}

/** A retry after a lost response repeats `id`, and receives the stored post at no charge. */
async function findExistingPost(transaction: Transaction, id: string, uid: string) {
  const authorRecord = await transaction.get(getAuthorReference(id));
  const post = parsePost(await transaction.get(getPostReference(id)));
  if (!authorRecord.exists && !post) return null;
  if (post && authorRecord.get('authorUid') === uid) return post;
  throw createRefusal('already-exists', 'That prayer’s id is already in use. Submit it again.');
}

/** Refuses regardless of the verdict, so that a user past a limit cannot probe the screening. */
async function chargeSubmission(transaction: Transaction, uid: string, { status }: Post) {
  const { usage, saveUsage } = await readDailyUsage(transaction, uid);
  if (usage.postCount >= MAX_DAILY_POSTS) {
    throw createRefusal(
      'resource-exhausted',
      `You have shared ${MAX_DAILY_POSTS} prayers today, which is the most for one day.`
    );
  }
  if (usage.rejectionCount >= MAX_DAILY_REJECTIONS) {
    throw createRefusal(
      'resource-exhausted',
      `${MAX_DAILY_REJECTIONS} summaries could not be accepted today, which is the most for one day.`
    );
  }
  if ((await countActivePosts(transaction, uid)) >= MAX_ACTIVE_POSTS) {
    throw createRefusal(
      'resource-exhausted',
      `All ${MAX_ACTIVE_POSTS} of your places on the wall are in use. Withdraw a prayer to make room.`
    );
  }
  saveUsage(
    status === 'rejected'
      ? { rejectionCount: usage.rejectionCount + 1 }
      : { postCount: usage.postCount + 1 }
  );
}
