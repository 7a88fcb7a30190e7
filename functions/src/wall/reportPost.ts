import { FieldValue } from 'firebase-admin/firestore';
import { reportPostRequestSchema } from '@/core/wall/contract';
import { MAX_DAILY_REPORTS, REPORTS_TO_HIDE } from '@/core/wall/limits';
import { createRefusal, defineCallable } from '../platform/callable';
import { readDailyUsage } from '../platform/dailyUsage';
import { getDatabase } from '../platform/firestore';
import { REPORTS_COLLECTION } from './collections';
import { getPostReference } from './postStore';
import { assertNotBanned, assertPostIsPublic, isPostAuthor } from './preconditions';

export const reportPost = defineCallable(reportPostRequestSchema, async (request, uid) => {
  const { postId, reason } = request;
  await assertNotBanned(uid);
  if (await isPostAuthor(postId, uid)) {
    throw createRefusal('failed-precondition', 'This prayer is your own. You can withdraw it.');
  }
  const postReference = getPostReference(postId);
  const reportReference = getDatabase().collection(REPORTS_COLLECTION).doc(`${postId}_${uid}`);

  await getDatabase().runTransaction(async (transaction) => {
    if ((await transaction.get(reportReference)).exists) return;
    const { usage, saveUsage } = await readDailyUsage(transaction, uid);
    if (usage.reportCount >= MAX_DAILY_REPORTS) {
      throw createRefusal(
        'resource-exhausted',
        `You have sent ${MAX_DAILY_REPORTS} reports today, which is the most for one day.`
      );
    }
    const post = await transaction.get(postReference);
    assertPostIsPublic(post);

    // A hidden post accepts no reports, so a restored one is a full threshold from the next multiple.
    const reportCount = post.get('reportCount') + 1;
    const status = reportCount % REPORTS_TO_HIDE === 0 ? 'hidden' : 'approved';
    transaction.update(postReference, { reportCount, status });
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(reportReference, { uid, postId, reason, createdAt });
    saveUsage({ reportCount: usage.reportCount + 1 });
  });
});
