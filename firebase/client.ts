import { FirebaseError, initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInAnonymously,
  type Persistence,
  type User,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { FUNCTIONS_REGION, refusalDetailsSchema } from '@/core/callable';

export type EmulatorAddress = {
  host: string;
  ports: { auth: number; firestore: number; functions: number };
};

export type FirebaseSettings = {
  options: FirebaseOptions;
  /** Without persistence, Auth forgets the user at every launch. */
  loadAuthPersistence(): Promise<Persistence>;
  emulators?: EmulatorAddress;
};

export type FirebaseClient = Awaited<ReturnType<typeof createFirebaseClient>>;

type CallResult<Response> =
  { response: Response } | { refusal: { status: string; userMessage: string } };

const UNKNOWN_USER_CODES = [
  'auth/user-token-expired',
  'auth/user-not-found',
  'auth/invalid-refresh-token',
];

export async function createFirebaseClient(settings: FirebaseSettings) {
  const { options, emulators } = settings;
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: await settings.loadAuthPersistence() });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  // Shared by concurrent callers, which would otherwise each create a user.
  let pendingSignIn: Promise<string> | undefined;

  /** Signs in anew only if there is no user, or the server no longer knows the stored one. */
  async function signIn({ forceRefresh = false } = {}): Promise<string> {
    await auth.authStateReady();
    if (auth.currentUser) await signOutIfUnknown(auth.currentUser, forceRefresh);
    if (auth.currentUser) return auth.currentUser.uid;
    pendingSignIn ??= signInAnonymously(auth)
      .then(({ user }) => user.uid)
      .finally(() => (pendingSignIn = undefined));
    return pendingSignIn;
  }

  /** Contacts the server only if the token has expired or `forceRefresh` is set. */
  async function signOutIfUnknown(user: User, forceRefresh: boolean): Promise<void> {
    try {
      await user.getIdToken(forceRefresh);
    } catch (error) {
      if (!isUnknownUserError(error)) throw error;
      // A concurrent request may already have signed in the replacement for `user`.
      if (auth.currentUser === user) await auth.signOut();
    }
  }

  async function sendCall<Response>(name: string, data: object): Promise<CallResult<Response>> {
    try {
      return { response: (await httpsCallable<object, Response>(functions, name)(data)).data };
    } catch (error) {
      if (!(error instanceof FunctionsError)) throw error;
      const details = refusalDetailsSchema.safeParse(error.details);
      if (!details.success) throw error;
      return { refusal: { status: error.code.replace('functions/', ''), ...details.data } };
    }
  }

  /** Repeats the call once if its token is rejected, unless `signal` has been aborted by then. */
  async function callFunction<Response>(name: string, data: object, signal?: AbortSignal) {
    try {
      return await sendCall<Response>(name, data);
    } catch (error) {
      const isTokenRejected =
        error instanceof FunctionsError && error.code === 'functions/unauthenticated';
      if (!isTokenRejected) throw error;
      await signIn({ forceRefresh: true });
      if (signal?.aborted) throw error;
      return sendCall<Response>(name, data);
    }
  }

  return { app, auth, emulators, signIn, callFunction };
}

export function isUnknownUserError(error: unknown): boolean {
  return error instanceof FirebaseError && UNKNOWN_USER_CODES.includes(error.code);
}
