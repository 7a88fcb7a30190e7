import { createRequestEncoder } from '../language/requestEncoder';
import { assessContent, type ContentResult } from './content/assessContent';
import { cleanSummary } from './identity/cleanSummary';
import { findIdentifiers } from './identity/findIdentifiers';
import { isReadable } from './isReadable';

export type ScreeningResult =
  ContentResult | { verdict: 'rejected'; reason: 'identifying'; cleanedSummary: string };

/** Decides whether a summary may appear on the wall. The caller checks for self-harm first. */
export async function screenSummary(
  summary: string,
  encodeText = createRequestEncoder()
): Promise<ScreeningResult> {
  const content = await assessContent(summary, encodeText);
  if (content.verdict === 'rejected') return content;

  // A held summary is stored, so identifying details are rejected before anything is held.
  const identifiers = await findIdentifiers(summary);
  if (identifiers.length > 0) {
    const cleanedSummary = await cleanSummary(summary, identifiers);
    return { verdict: 'rejected', reason: 'identifying', cleanedSummary };
  }
  return (await isReadable(summary)) ? content : { verdict: 'held' };
}
