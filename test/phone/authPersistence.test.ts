import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps } from 'firebase/app';
import { loadAuthPersistence } from '@/device/authPersistence';
import { createFirebaseClient } from '@/firebase/client';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// The SDK leaves its request timeout running after a failed fetch.
jest.useFakeTimers();

const UID = 'anonymous-user';
const OPTIONS = { apiKey: 'demo-key', appId: 'demo-app', projectId: 'demo-phone' };
const SIGN_UP_RESPONSE = {
  localId: UID,
  idToken: 'id',
  refreshToken: 'refresh',
  expiresIn: '3600',
};
const LOOKUP_RESPONSE = { users: [{ localId: UID }] };

const launchClient = () => createFirebaseClient({ options: OPTIONS, loadAuthPersistence });
const terminateClient = () => Promise.all(getApps().map(deleteApp));

async function readUserAfterOfflineRestart() {
  await terminateClient();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const { auth } = await launchClient();
  await auth.authStateReady();
  return auth.currentUser;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  global.fetch = jest.fn(async (url) => ({
    ok: true,
    json: async () => (url.includes('accounts:signUp') ? SIGN_UP_RESPONSE : LOOKUP_RESPONSE),
  }));
});
afterEach(terminateClient);

test('the anonymous user survives a restart', async () => {
  const client = await launchClient();
  await client.signIn();
  expect((await readUserAfterOfflineRestart()).uid).toBe(UID);
});

test('a signed-out user is not restored', async () => {
  const client = await launchClient();
  await client.signIn();
  await client.auth.signOut();
  expect(await readUserAfterOfflineRestart()).toBeNull();
});
