import type { Backend } from '../backend/backend';

/** Resolves to the uid of the stored credentials, if there are any. It never signs in. */
export async function readSignedInUid(backend: Backend): Promise<string | null> {
  const { auth } = await backend.loadClient();
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}
