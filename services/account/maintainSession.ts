import type { Backend } from '../backend/backend';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Signs in, retrying with backoff, and then reports the uid and each later replacement of it.
 * Returns a function that stops both.
 */
export function maintainSession(backend: Backend, onUid: (uid: string) => void): () => void {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  async function attemptSignIn(retryDelayMs: number) {
    try {
      await backend.signIn();
      const { auth } = await backend.loadClient();
      if (!isStopped) unsubscribe = auth.onAuthStateChanged((user) => user && onUid(user.uid));
    } catch {
      if (isStopped) return;
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => attemptSignIn(nextDelayMs), retryDelayMs);
    }
  }

  void attemptSignIn(FIRST_RETRY_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe?.();
  };
}
