import { REQUEST_TIMEOUT_MS } from '@/core/limits';
import type { FirebaseClient, FirebaseSettings } from '@/firebase/client';
import type { NetworkMonitor } from '../system';
import { ServerError } from './ServerError';

/** `signIn`, `callFunction` and `runRequest` reject with a ServerError. */
export type Backend = {
  /** Resolves to the uid, creating an anonymous user if there is none. */
  signIn(): Promise<string>;
  callFunction<Response>(name: string, data?: object): Promise<Response>;
  /** Runs any other Firebase request with the same offline check and timeout. */
  runRequest<Result>(request: (client: FirebaseClient) => Promise<Result>): Promise<Result>;
  /** The SDK is loaded on first use, so launch never waits for it. */
  loadClient(): Promise<FirebaseClient>;
};

export function createBackend(settings: FirebaseSettings, network: NetworkMonitor): Backend {
  let pendingClient: Promise<FirebaseClient> | undefined;

  async function loadClient() {
    const { createFirebaseClient } = await import('@/firebase/client');
    return (pendingClient ??= createFirebaseClient(settings));
  }

  async function runRequest<Result>(
    request: (client: FirebaseClient, signal: AbortSignal) => Promise<Result>
  ) {
    if (!network.isOnline()) throw new ServerError('offline');
    try {
      return await runWithTimeout(async (signal) => request(await loadClient(), signal));
    } catch (error) {
      if (error instanceof ServerError) throw error;
      throw new ServerError(network.isOnline() ? 'unavailable' : 'offline');
    }
  }

  function callFunction<Response>(name: string, data: object = {}) {
    return runRequest(async (client, signal) => {
      await client.signIn();
      // The user has been told that this request failed, so its data must not be sent late.
      if (signal.aborted) throw new ServerError('timeout');
      const result = await client.callFunction<Response>(name, data, signal);
      if ('refusal' in result) throw new ServerError('refused', result.refusal);
      return result.response;
    });
  }

  return {
    signIn: () => runRequest((client) => client.signIn()),
    callFunction,
    runRequest,
    loadClient,
  };
}

function runWithTimeout<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      controller.abort();
      reject(new ServerError('timeout'));
    }, REQUEST_TIMEOUT_MS);
    task(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
