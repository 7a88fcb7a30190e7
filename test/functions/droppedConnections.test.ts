import { randomUUID } from 'node:crypto';
import { toUtcDay } from '@/core/time/utcDay';
import { encodeLocalProof } from '@/dev/localStoreProof';
import { getDatabase } from '@/functions/src/platform/firestore';
import { readDeletionStage, requestDeletion } from '@/services/account/accountDeletion';
import { readSignedInUid } from '@/services/account/readSignedInUid';
import { createSuspendableBackend } from '@/services/account/suspendableBackend';
import { readCachedEntitlement } from '@/services/billing/entitlementCache';
import { refreshEntitlement } from '@/services/billing/entitlementSync';
import { purchaseSubscription } from '@/services/billing/purchases';
import { flagReflection, requestReflection } from '@/services/guidance/requestReflection';
import { listOwnPosts } from '@/services/wall/ownPostStore';
import {
  listInteractions,
  markPrayed,
  reportPost,
  withdrawPosts,
} from '@/services/wall/postActions';
import { sharePrayer } from '@/services/wall/sharePrayer';
import { dumpFirestore } from '../support/dumpFirestore';
import {
  closeTestBackend,
  createTestBackend,
  dropRequest,
  dropResponse,
  interceptNextRequest,
} from '../support/inProcessBackend';
import { createJournal, readSections } from '../support/journalFiles';
import { createEntry } from '../support/sampleJournal';
import {
  listPostsByAuthor,
  ORDINARY_SUMMARY,
  readPostData,
  seedPost,
} from '../support/wallFixtures';

const ENTRY = createEntry();

const firestore = getDatabase();
let database, backend, uid;

beforeEach(async () => {
  ({ database } = await createJournal({ confessions: [ENTRY] }));
  backend = createTestBackend();
  uid = await backend.signIn();
});
afterEach(closeTestBackend);

const readDocument = async (path) => (await firestore.doc(path).get()).data();

const shareSummary = () =>
  sharePrayer(database, backend, {
    entryId: ENTRY.id,
    summary: ORDINARY_SUMMARY,
    newPostId: randomUUID(),
  });

describe.each([
  ['before', dropRequest],
  ['after', dropResponse],
])('with the connection dropped %s the server acts, a retry', (_timing, dropConnection) => {
  /** Expects `action` to report the failure, and returns the result of repeating it. */
  async function failAndRetry(endpoint, action) {
    interceptNextRequest(endpoint, dropConnection);
    await expect(action()).rejects.toMatchObject({ code: 'unavailable' });
    return action();
  }

  test('of requestGuidance gives one reflection, charged once', async () => {
    const askForGuidance = () => requestReflection(database, backend, { entry: ENTRY });
    interceptNextRequest('requestGuidance', dropConnection);
    expect(await askForGuidance()).toMatchObject({ result: 'failed' });
    expect(await askForGuidance()).toMatchObject({ result: 'ready', remaining: 4 });
    expect((await readSections(database)).reflections).toMatchObject([{ status: 'ready' }]);
  });

  test('of flagReflection is counted once', async () => {
    const countsPath = `reflectionFlags/${toUtcDay(Date.now())}`;
    await firestore.doc(countsPath).delete();
    const flagId = randomUUID();
    await failAndRetry('flagReflection', () => flagReflection(backend, 'hurtful', flagId));
    expect(await readDocument(countsPath)).toEqual({ hurtful: 1 });
  });

  test('of submitPost creates one post, charged once', async () => {
    const { id } = await failAndRetry('submitPost', shareSummary);
    expect(await listPostsByAuthor(firestore, uid)).toMatchObject([{ id, status: 'approved' }]);
    expect(await listOwnPosts(database)).toMatchObject([{ postId: id, status: 'approved' }]);
    expect(await readDocument(`quotas/${uid}`)).toMatchObject({ postCount: 1 });
  });

  test('of markPrayed is counted once', async () => {
    const postId = await seedPost(firestore);
    await failAndRetry('markPrayed', () => markPrayed(database, backend, postId));
    expect(await readPostData(firestore, postId)).toMatchObject({ prayedCount: 1 });
    expect((await listInteractions(database)).marks).toMatchObject([{ postId }]);
  });

  test('of a reportPost that hides the post is counted once', async () => {
    const postId = await seedPost(firestore, { reportCount: 2 });
    await failAndRetry('reportPost', () =>
      reportPost(database, backend, { postId, reason: 'spam' })
    );
    expect(await readPostData(firestore, postId)).toMatchObject({ reportCount: 3 });
    expect((await listInteractions(database)).reports).toMatchObject([{ postId }]);
  });

  test('of withdrawPost withdraws the post on the server and on the phone', async () => {
    const { id } = await shareSummary();
    await failAndRetry('withdrawPost', () => withdrawPosts(database, backend, [id]));
    expect(await readPostData(firestore, id)).toMatchObject({ status: 'withdrawn' });
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('of syncEntitlement grants Premium without a second purchase', async () => {
    const purchase = {
      purchaseId: randomUUID(),
      productId: 'yearly',
      expiresAt: '2099-01-01T00:00:00Z',
    };
    const proof = encodeLocalProof({ ...purchase, inTrial: false, isRevoked: false });
    const getEntitlement = async () => ({ proof, isActive: true });
    const billing = { getEntitlement, purchase: jest.fn(getEntitlement) };

    interceptNextRequest('syncEntitlement', dropConnection);
    expect(await purchaseSubscription({ billing, backend, database }, 'yearly')).toBe('unverified');
    await refreshEntitlement({ billing, backend, database });
    expect(await readCachedEntitlement(database)).toMatchObject({ isActive: true });
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test.each(['deleteAccountData', 'accounts:delete'])(
    'of %s leaves no data and no user',
    async (endpoint) => {
      await seedPost(firestore, { authorUid: uid });
      await failAndRetry(endpoint, () =>
        requestDeletion(database, createSuspendableBackend(backend))
      );
      expect(await dumpFirestore(firestore)).not.toContain(uid);
      expect(await readSignedInUid(backend)).toBeNull();
      expect(await readDeletionStage(database)).toBe('confirmed');
    }
  );
});
