import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod/v3';
import { FUNCTIONS_REGION, type RefusalDetails } from '@/core/callable';
import { REQUEST_TIMEOUT_MS } from '@/core/limits';
import { sanitizeError } from '@/core/sanitizeError';

type RequestSchema<Request> = z.ZodType<Request, z.ZodTypeDef, unknown>;

const DEFAULT_OPTIONS: CallableOptions = {
  region: FUNCTIONS_REGION,
  memory: '256MiB',
  maxInstances: 20,
  timeoutSeconds: REQUEST_TIMEOUT_MS / 1000,
};

const MALFORMED_REQUEST_MESSAGE = 'Hyssop could not read that request. Updating the app may help.';

/** A deliberate refusal. The app shows `userMessage` as it is. */
export function createRefusal(code: FunctionsErrorCode, userMessage: string): HttpsError {
  return new HttpsError(code, userMessage, { userMessage } satisfies RefusalDetails);
}

/** Defines a callable that requires sign-in, validates its input and never logs that input. */
export function defineCallable<Request, Response>(
  requestSchema: RequestSchema<Request>,
  handleRequest: (request: Request, uid: string) => Promise<Response>,
  options: CallableOptions = {}
) {
  return onCall<unknown, Promise<Response>>(
    { ...DEFAULT_OPTIONS, ...options },
    async ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'The request has no signed-in user.');
      const request = parseRequest(requestSchema, data);
      try {
        return await handleRequest(request, auth.uid);
      } catch (error) {
        if (error instanceof HttpsError) throw error;
        logger.error('Callable failed', { stack: sanitizeError(error).stack });
        throw new HttpsError('internal', 'The request failed.');
      }
    }
  );
}

function parseRequest<Request>(requestSchema: RequestSchema<Request>, data: unknown): Request {
  // Messages set on a check take precedence. Zod's own can quote the input.
  const parsed = requestSchema.safeParse(data, {
    errorMap: () => ({ message: MALFORMED_REQUEST_MESSAGE }),
  });
  if (parsed.success) return parsed.data;
  throw createRefusal(
    'invalid-argument',
    parsed.error.issues[0]?.message ?? MALFORMED_REQUEST_MESSAGE
  );
}
