import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { setImmediate } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@/core/limits';
import { EMULATOR_OPTIONS } from '@/dev/emulatorSettings';
import { getDatabase } from '@/functions/src/platform/firestore';
import { deleteServerAccount } from '@/services/account/deleteServerAccount';
import { readSignedInUid } from '@/services/account/readSignedInUid';
import {
  closeTestBackend,
  createTestBackend,
  dropRequest,
  interceptNextRequest,
} from '../support/inProcessBackend';
import { listPostsByAuthor, seedPost } from '../support/wallFixtures';

const TOKEN_LIFETIME_MS = 3_600_000;

const firestore = getDatabase();
// The Auth emulator creates a client's user in its default project.
const adminAuth = getAuth(initializeApp({ projectId: EMULATOR_OPTIONS.projectId }, 'auth'));
let backend, originalUid, postId;

beforeEach(async () => {
  backend = createTestBackend();
  originalUid = await backend.signIn();
  postId = await seedPost(firestore);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  return closeTestBackend();
});

const markPost = () => backend.callFunction('markPrayed', { postId });
const rejectToken = async () =>
  Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });

function expireToken() {
  const expiryTime = Date.now() + TOKEN_LIFETIME_MS;
  jest.spyOn(Date, 'now').mockReturnValue(expiryTime);
}

async function listMarkUids() {
  return (await firestore.collection(`posts/${postId}/marks`).listDocuments()).map(({ id }) => id);
}

/** Resolves, once the server has answered the next refresh, to a function that delivers it. */
function delayNextTokenRefresh() {
  return new Promise((onAnswered) =>
    interceptNextRequest('token', async (sendRequest) => {
      const response = await sendRequest();
      const bufferedResponse = new Response(await response.text(), response);
      return new Promise((resolve) => onAnswered(() => resolve(bufferedResponse)));
    })
  );
}

describe('after the server deletes the user of a running app', () => {
  beforeEach(() => adminAuth.deleteUser(originalUid));

  test('signIn replaces the user once the token has expired', async () => {
    expireToken();
    expect(await backend.signIn()).not.toBe(originalUid);
  });

  test('a call with a rejected token runs once, as a new user', async () => {
    interceptNextRequest('markPrayed', rejectToken);
    await markPost();
    const currentUid = await readSignedInUid(backend);
    expect(currentUid).not.toBe(originalUid);
    expect(await listMarkUids()).toEqual([currentUid]);
  });

  test('a late refresh failure does not sign out the new user', async () => {
    const delayedRefresh = delayNextTokenRefresh();
    interceptNextRequest('markPrayed', rejectToken);
    const slowCall = markPost();
    const deliverRefresh = await delayedRefresh;

    interceptNextRequest('markPrayed', rejectToken);
    await markPost();
    deliverRefresh();
    await slowCall;
    expect(await listMarkUids()).toEqual([await readSignedInUid(backend)]);
  });

  test('account deletion removes the posts and creates no user', async () => {
    await seedPost(firestore, { authorUid: originalUid });
    await deleteServerAccount(backend);
    expect(await listPostsByAuthor(firestore, originalUid)).toEqual([]);
    expect(await readSignedInUid(backend)).toBeNull();
  });
});

test('a token refresh that is dropped keeps the user', async () => {
  expireToken();
  interceptNextRequest('token', dropRequest);
  await expect(backend.signIn()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await backend.signIn()).toBe(originalUid);
});

test('a call that times out during a token refresh is not sent afterwards', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const delayedRefresh = delayNextTokenRefresh();
  interceptNextRequest('markPrayed', rejectToken);
  const call = markPost();
  const deliverRefresh = await delayedRefresh;
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();
  await expect(call).rejects.toMatchObject({ code: 'timeout' });

  const handleLateCall = jest.fn(dropRequest);
  interceptNextRequest('markPrayed', handleLateCall);
  deliverRefresh();
  await setImmediate();
  expect(handleLateCall).not.toHaveBeenCalled();
});
