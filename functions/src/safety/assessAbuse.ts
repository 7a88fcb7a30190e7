import { findAbusePhraseKind, type AbuseKind } from '@/core/safety/abusePhrases';
import type { LinearModel } from '../language/linearModel';
import { extractAbuseWindows } from './abuseFeatures';
import { findTopWindow } from './scoreAbuse';

/** "possible" is the weaker signal: an ordinary reflection is given, with the abuse line beside it. */
export type AbuseAssessment = AbuseKind | 'possible' | 'none';

const ABUSE_THRESHOLD = 0.35;
const POSSIBLE_THRESHOLD = 0.2;

/** The most windows that a short entry has. */
const UNADJUSTED_WINDOW_COUNT = 3;

async function loadModel(): Promise<LinearModel> {
  return (await import('./abuseModel.generated.json')).default;
}

/** Each window is another chance of a false alarm, so the odds are divided by their number. */
function adjustScore(score: number, windowCount: number): number {
  const divisor = Math.max(1, windowCount / UNADJUSTED_WINDOW_COUNT);
  return score / (score + (1 - score) * divisor);
}

/** Assesses whether the writer of `text` is being abused or was assaulted. */
export async function assessAbuse(text: string): Promise<AbuseAssessment> {
  const phraseKind = findAbusePhraseKind(text);
  if (phraseKind) return phraseKind;
  const windows = extractAbuseWindows(text);
  const topWindow = findTopWindow(await loadModel(), windows);
  const score = adjustScore(topWindow.score, windows.length);
  if (score >= ABUSE_THRESHOLD) return topWindow.kind;
  return score >= POSSIBLE_THRESHOLD ? 'possible' : 'none';
}
