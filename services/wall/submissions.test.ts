import { createJournal } from '@/test/support/journalFiles';
import { createEntry } from '@/test/support/sampleJournal';
import { buildPost, ORDINARY_SUMMARY } from '@/test/support/wallFixtures';
import { ServerError } from '../backend/ServerError';
import { DatabaseError } from '../database/DatabaseError';
import { listOwnPosts, updateOwnPost } from './ownPostStore';
import { withdrawPosts } from './postActions';
import { sharePrayer } from './sharePrayer';
import { recordSubmission } from './submissions';

const REQUEST = { entryId: 'entry-1', summary: ORDINARY_SUMMARY, newPostId: 'post' };

let database;
beforeEach(async () => {
  ({ database } = await createJournal({ confessions: [createEntry()] }));
});

test('concurrent submissions of one summary share an id', async () => {
  await Promise.all([
    recordSubmission(database, 'author', REQUEST),
    recordSubmission(database, 'author', { ...REQUEST, newPostId: 'second-post' }),
  ]);
  expect(await listOwnPosts(database)).toMatchObject([{ postId: 'post' }]);
});

test('a crisis verdict is returned even if the disk has filled meanwhile', async () => {
  async function callFunction() {
    jest.spyOn(database, 'write').mockRejectedValue(new DatabaseError('disk_full'));
    return { ...buildPost(), crisis: true };
  }
  const backend = { signIn: async () => 'author', callFunction };
  expect(await sharePrayer(database, backend, REQUEST)).toMatchObject({ crisis: true });
});

describe('withdrawing a submission that the server does not hold', () => {
  const notFoundError = new ServerError('refused', { status: 'not-found', userMessage: '' });
  const backend = { callFunction: () => Promise.reject(notFoundError) };

  beforeEach(() => recordSubmission(database, 'author', REQUEST));

  test('is refused while the submission can still commit', async () => {
    await expect(withdrawPosts(database, backend, ['post'])).rejects.toMatchObject({
      refusal: { status: 'failed-precondition' },
    });
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'screening' }]);
  });

  test('succeeds after its deadline', async () => {
    await updateOwnPost(database, 'post', { createdAt: Date.now() - 60_000 });
    await withdrawPosts(database, backend, ['post']);
    expect(await listOwnPosts(database)).toMatchObject([{ status: 'withdrawn' }]);
  });
});
