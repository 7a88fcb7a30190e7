import { createJournal } from '@/test/support/journalFiles';
import { SAMPLE_JOURNAL } from '@/test/support/sampleJournal';
import { refreshPostsForExport } from './refreshPostsForExport';

const unresponsiveBackend = { signIn: () => new Promise(() => undefined) };

afterEach(() => jest.useRealTimers());

test('a user without posts does not wait for the server', async () => {
  const { database } = await createJournal();
  expect(await refreshPostsForExport(database, unresponsiveBackend)).toBe(true);
});

test('a server that does not answer in 6 seconds leaves the posts as last known', async () => {
  const { database } = await createJournal(SAMPLE_JOURNAL);
  jest.useFakeTimers();
  const refresh = refreshPostsForExport(database, unresponsiveBackend);
  await jest.advanceTimersByTimeAsync(6_000);
  expect(await refresh).toBe(false);
});
