import { isClosedPost } from '@/core/wall/post';
import { openTestJournal } from '@/test/support/journalStorage';
import { buildPost, ORDINARY_SUMMARY } from '@/test/support/wallFixtures';
import { ServerError } from '../backend/ServerError';
import { deleteEntries, saveEntry } from '../journal/entryStore';
import { listOwnPosts, saveServerPost, updateOwnPost } from './ownPostStore';
import { withdrawPosts } from './postActions';
import { sharePrayer } from './sharePrayer';
import { syncOwnPosts } from './syncOwnPosts';
import { readAuthoredPostIds, readPost } from './wallReader';

jest.mock('./wallReader');

const UID = 'author';

let database;
let backend;

beforeEach(async () => {
  database = await openTestJournal();
  await saveEntry(database, { id: 'entry', text: 'I was unkind.', source: 'typed' });
  backend = {
    signIn: async () => UID,
    callFunction: jest.fn(async (_name, { id }) => buildPost({ id })),
  };
});

afterEach(() => database.close());

function shareSummary(newPostId = 'post', summary = ORDINARY_SUMMARY) {
  return sharePrayer(database, backend, { entryId: 'entry', summary, newPostId });
}

async function shareWithFailure(error) {
  backend.callFunction.mockRejectedValueOnce(error);
  await expect(shareSummary()).rejects.toBe(error);
}

function syncWithServerPosts(posts) {
  readAuthoredPostIds.mockResolvedValue(posts.map(({ id }) => id));
  readPost.mockImplementation(async (_backend, postId) => posts.find(({ id }) => id === postId));
  return syncOwnPosts(database, backend);
}

describe('sharePrayer', () => {
  test('stores the link to the entry without sending it', async () => {
    await shareSummary();
    const expectedBody = { id: 'post', summary: ORDINARY_SUMMARY, approved: true };
    expect(backend.callFunction.mock.calls).toEqual([['submitPost', expectedBody]]);
    expect(await listOwnPosts(database)).toMatchObject([
      { confessionId: 'entry', status: 'approved' },
    ]);
  });

  test('repeats the id after a timeout', async () => {
    await shareWithFailure(new ServerError('timeout'));
    expect((await shareSummary('second')).id).toBe('post');
  });

  test('uses a new id for a changed summary', async () => {
    await shareWithFailure(new ServerError('timeout'));
    expect((await shareSummary('second', 'Please pray for rest.')).id).toBe('second');
  });

  test('stores nothing after a refusal', async () => {
    await shareWithFailure(new ServerError('refused'));
    expect(await listOwnPosts(database)).toEqual([]);
  });

  test('stores nothing after a crisis', async () => {
    backend.callFunction.mockResolvedValueOnce(buildPost({ id: 'post', crisis: true }));
    await shareSummary();
    expect(await listOwnPosts(database)).toEqual([]);
  });

  test('keeps no copy of a summary that the server discarded', async () => {
    backend.callFunction.mockResolvedValueOnce(
      buildPost({ id: 'post', status: 'rejected', summary: '' })
    );
    await shareSummary();
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'rejected', summary: '' }]);
  });
});

describe('syncOwnPosts', () => {
  test('confirms a submission whose response was lost', async () => {
    await shareWithFailure(new ServerError('timeout'));
    await syncWithServerPosts([buildPost({ id: 'post', prayedCount: 2 })]);
    const expected = { confessionId: 'entry', status: 'approved', prayedCount: 2 };
    expect(await listOwnPosts(database)).toMatchObject([expected]);
  });

  test('keeps an unconfirmed submission that can still commit', async () => {
    await shareWithFailure(new ServerError('timeout'));
    await syncWithServerPosts([]);
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'screening' }]);
  });

  test('deletes an unconfirmed submission after its deadline', async () => {
    await shareWithFailure(new ServerError('timeout'));
    await updateOwnPost(database, 'post', { createdAt: Date.now() - 120_000 });
    await syncWithServerPosts([]);
    expect(await listOwnPosts(database)).toEqual([]);
  });

  test('closes a post that the server deleted', async () => {
    await shareSummary();
    await syncWithServerPosts([]);
    const [post] = await listOwnPosts(database);
    expect(isClosedPost(post, Date.now())).toBe(true);
  });

  test('ignores the posts of an earlier uid', async () => {
    await saveServerPost(database, 'earlier-uid', buildPost());
    expect(await syncWithServerPosts([])).toBe(false);
  });
});

describe('withdrawal', () => {
  beforeEach(() => shareSummary());

  test('a stale read does not undo it', async () => {
    await withdrawPosts(database, backend, ['post']);
    await saveServerPost(database, UID, buildPost({ id: 'post' }));
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test("the author's copy of the summary is kept", async () => {
    await saveServerPost(
      database,
      UID,
      buildPost({ id: 'post', status: 'withdrawn', summary: '' })
    );
    expect(await listOwnPosts(database)).toMatchObject([{ summary: ORDINARY_SUMMARY }]);
  });

  test('a failed request leaves the post approved', async () => {
    backend.callFunction.mockRejectedValueOnce(new ServerError('offline'));
    await expect(withdrawPosts(database, backend, ['post'])).rejects.toThrow('offline');
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'approved' }]);
  });

  test('a post outlives its entry, so it can still be withdrawn', async () => {
    await deleteEntries(database, ['entry']);
    expect(await listOwnPosts(database)).toMatchObject([
      { confessionId: null, status: 'approved' },
    ]);
  });
});
