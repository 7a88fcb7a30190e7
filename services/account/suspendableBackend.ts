import type { Backend } from '../backend/backend';
import { ServerError } from '../backend/ServerError';

/** Lets account deletion stop every other request, any of which could sign in or write anew. */
export type SuspendableBackend = Backend & {
  /** Refuses new requests and waits for those in flight. Resolves to the unrestricted backend. */
  suspend(): Promise<Backend>;
  resume(): void;
};

export function createSuspendableBackend(backend: Backend): SuspendableBackend {
  const pendingRequests = new Set<Promise<unknown>>();
  let isSuspended = false;

  async function trackRequest<Result>(startRequest: () => Promise<Result>): Promise<Result> {
    if (isSuspended) throw new ServerError('unavailable');
    const request = startRequest();
    pendingRequests.add(request);
    try {
      return await request;
    } finally {
      pendingRequests.delete(request);
    }
  }

  return {
    signIn: () => trackRequest(() => backend.signIn()),
    callFunction: (name, data) => trackRequest(() => backend.callFunction(name, data)),
    runRequest: (request) => trackRequest(() => backend.runRequest(request)),
    loadClient: () => trackRequest(() => backend.loadClient()),
    async suspend() {
      isSuspended = true;
      await Promise.allSettled([...pendingRequests]);
      return backend;
    },
    resume() {
      isSuspended = false;
    },
  };
}
