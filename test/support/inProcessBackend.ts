// The app's real Backend and Firebase SDK. Auth and Firestore are the emulators, and each
// callable request is passed to its handler in this process.
import { deleteApp, getApps } from 'firebase/app';
import { EMULATOR_ADDRESS, EMULATOR_OPTIONS } from '@/dev/emulatorSettings';
import { localPurchaseVerifier } from '@/dev/functions/localPurchaseVerifier';
import { createFunctions } from '@/functions/src/createFunctions';
import { createBackend } from '@/services/backend/backend';
import { callAs } from './callables';

const { sweepExpiredData, ...callables } = createFunctions({
  purchaseVerifier: localPurchaseVerifier,
});

export const CALLABLES = callables;

const nativeFetch = globalThis.fetch;
const interceptorsByEndpoint = new Map();

// Replaced before the Auth SDK is loaded, because it keeps a reference to `fetch`.
globalThis.fetch = (url, options) => {
  const endpoint = new URL(url).pathname.split('/').pop();
  const sendRequest = () =>
    endpoint in CALLABLES ? runCallable(CALLABLES[endpoint], options) : nativeFetch(url, options);
  const interceptor = interceptorsByEndpoint.get(endpoint);
  interceptorsByEndpoint.delete(endpoint);
  return interceptor ? interceptor(sendRequest) : sendRequest();
};

/** `endpoint` is the last segment of the URL path. `interceptor` receives `sendRequest`. */
export function interceptNextRequest(endpoint, interceptor) {
  interceptorsByEndpoint.set(endpoint, interceptor);
}

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  return dropRequest();
}

export function createTestBackend() {
  const settings = {
    options: { ...EMULATOR_OPTIONS, projectId: process.env.GCLOUD_PROJECT },
    emulators: EMULATOR_ADDRESS,
    loadAuthPersistence: async () => (await import('firebase/auth')).inMemoryPersistence,
  };
  return createBackend(settings, { isOnline: () => true });
}

export async function closeTestBackend() {
  interceptorsByEndpoint.clear();
  await Promise.all(getApps().map(deleteApp));
}

/** Like production, it accepts the unexpired token of a deleted user. */
async function runCallable(callable, { headers, body }) {
  const claims = headers.Authorization?.split('.')[1];
  const uid = claims ? JSON.parse(Buffer.from(claims, 'base64url')).sub : null;
  try {
    return Response.json({ result: (await callAs(uid, callable, JSON.parse(body).data)) ?? null });
  } catch (error) {
    return Response.json({ error }, { status: error.httpErrorCode.status });
  }
}
