import type {
  FlagReason,
  GuidanceRequest,
  GuidanceResponse,
  ReadyGuidance,
  SupportKind,
} from '@/core/guidance/contract';
import type { ThemeId } from '@/core/guidance/themes';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import type { Backend } from '../backend/backend';
import { ServerError } from '../backend/ServerError';
import { createId } from '../createId';
import type { JournalDatabase } from '../database/journalDatabase';
import type { Entry } from '../database/schema/journal';
import {
  beginRequest,
  completeRequest,
  deleteRequest,
  failRequest,
  recordCrisis,
  type RequestFailure,
} from './reflectionStore';

export type ReflectionRequest = { entry: Pick<Entry, 'id' | 'text'>; theme?: ThemeId | null };

type RequestOutcome = GuidanceResponse | { result: 'failed'; failure: RequestFailure };

/** `unsaved`: the response could not be stored, and it asks for a help line to be offered. */
export type ReflectionOutcome = RequestOutcome | { result: 'unsaved'; support: SupportKind };

/** Sends the entry once and stores the outcome. Nothing here retries or queues a request. */
export async function requestReflection(
  database: JournalDatabase,
  backend: Backend,
  { entry, theme = null }: ReflectionRequest
): Promise<ReflectionOutcome> {
  if (hasCrisisPhrase(entry.text)) return redirectToCrisisSupport(database, entry.id);

  const { requestId, variant } = await beginRequest(database, entry.id, theme);
  const outcome = await sendRequest(backend, { text: entry.text, requestId, theme, variant });
  switch (outcome.result) {
    case 'crisis':
      return redirectToCrisisSupport(database, entry.id);
    case 'ready':
      return storeGuidance(database, requestId, outcome);
    case 'over_quota':
      await deleteRequest(database, requestId);
      return outcome;
    case 'failed':
      await failRequest(database, requestId, outcome.failure);
      return outcome;
  }
}

/** Calls with the same `flagId` are counted once. */
export async function flagReflection(
  backend: Backend,
  reason: FlagReason,
  flagId = createId()
): Promise<void> {
  await backend.callFunction('flagReflection', { reason, flagId });
}

async function sendRequest(backend: Backend, request: GuidanceRequest): Promise<RequestOutcome> {
  try {
    return await backend.callFunction<GuidanceResponse>('requestGuidance', request);
  } catch (error) {
    const code = error instanceof ServerError ? error.code : null;
    const failure = code === 'offline' || code === 'timeout' ? code : 'unavailable';
    return { result: 'failed', failure };
  }
}

async function storeGuidance(
  database: JournalDatabase,
  requestId: string,
  guidance: ReadyGuidance
): Promise<ReflectionOutcome> {
  try {
    await completeRequest(database, requestId, guidance);
    return guidance;
  } catch (error) {
    if (!guidance.support) throw error;
    return { result: 'unsaved', support: guidance.support };
  }
}

async function redirectToCrisisSupport(
  database: JournalDatabase,
  entryId: string
): Promise<ReflectionOutcome> {
  // A failed write must not keep the Crisis sheet from opening.
  await recordCrisis(database, entryId).catch(() => undefined);
  return { result: 'crisis' };
}
