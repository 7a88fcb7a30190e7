import type { DeleteAccountRequest } from '@/core/account/deletion';
import type { FirebaseClient } from '@/firebase/client';
import type { Backend } from '../backend/backend';
import { ServerError } from '../backend/ServerError';

/** Deletes the user's documents, then the user. Safe to repeat. Rejects with a ServerError. */
export async function deleteServerAccount(backend: Backend): Promise<void> {
  // Two requests, so that the user is not deleted late, after a timeout has been reported.
  await runAsCurrentUser(backend, (client) => callDeleteAccountData(client, {}));
  await runAsCurrentUser(backend, deleteAuthUser);
}

/** Does nothing if there is no user, as after an attempt that was cut off at its very end. */
function runAsCurrentUser(backend: Backend, request: (client: FirebaseClient) => Promise<void>) {
  return backend.runRequest(async (client) => {
    const { isUnknownUserError } = await import('@/firebase/client');
    await client.auth.authStateReady();
    if (!client.auth.currentUser) return;
    try {
      // Fails for a deleted user. A callable would sign in anew instead.
      await client.auth.currentUser.getIdToken();
      await request(client);
    } catch (error) {
      if (!isUnknownUserError(error)) throw error;
      await client.auth.signOut();
    }
  });
}

async function deleteAuthUser(client: FirebaseClient): Promise<void> {
  const { AuthErrorCodes, deleteUser } = await import('firebase/auth');
  try {
    if (client.auth.currentUser) await deleteUser(client.auth.currentUser);
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN) throw error;
    await callDeleteAccountData(client, { includeAuthUser: true });
    await client.auth.signOut();
  }
}

async function callDeleteAccountData(
  client: FirebaseClient,
  request: NonNullable<DeleteAccountRequest>
): Promise<void> {
  const result = await client.callFunction('deleteAccountData', request);
  if ('refusal' in result) throw new ServerError('refused', result.refusal);
}
