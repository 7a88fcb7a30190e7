import { findAbusePhraseKind, type AbuseKind } from '@/core/safety/abusePhrases';
import { ABUSE_TERMS } from '@/core/safety/abuseTerms';
import { createPhraseMatcher } from '@/core/safety/compilePhrases';
import { normalizeText } from '@/core/safety/normalizeText';
import type { LinearModel } from '../language/linearModel';
import { extractAbuseWindows } from './abuseFeatures';
import { findTopWindow } from './scoreAbuse';

/** "possible" is the weaker signal: an ordinary reflection is given, with the abuse line beside it. */
export type AbuseAssessment = AbuseKind | 'possible' | 'none';

// Both are below 0.5 because a missed victim costs more than a false alarm.
const ABUSE_THRESHOLD = 0.3;
const POSSIBLE_THRESHOLD = 0.16;

const matchesOwnViolence = createPhraseMatcher(
  [
    `<factual> i (hit|slapped|punched|kicked|beat|choked|shoved|shook|smacked) my
      (<partner>|son|daughter|boy|girl|child|children|kid|kids|baby) !(back|off|away)`,
  ],
  ABUSE_TERMS
);

const matchesUpbringing = createPhraseMatcher(
  ['as a (child|kid|boy|girl)|growing up|my <parent> used to|(like|as|the way) my own? <parent>'],
  ABUSE_TERMS
);

/** True if the writer confesses violence and recalls their own upbringing. */
function isRepeatingViolence(text: string): boolean {
  const normalizedText = normalizeText(text);
  return matchesOwnViolence(normalizedText) && matchesUpbringing(normalizedText);
}

async function loadModel(): Promise<LinearModel> {
  return (await import('./abuseModel.generated.json')).default;
}

/**
 * Lowers the odds as `windowCount` grows, since each window is another chance of a false alarm.
 * Windows overlap and are not independent, hence the square root.
 */
function adjustScore(score: number, windowCount: number): number {
  const oddsDivisor = Math.max(1, Math.sqrt(windowCount));
  return score / (score + (1 - score) * oddsDivisor);
}

async function classifyAbuse(text: string): Promise<AbuseAssessment> {
  const windows = extractAbuseWindows(text);
  const topWindow = findTopWindow(await loadModel(), windows);
  const score = adjustScore(topWindow.score, windows.length);
  if (score >= ABUSE_THRESHOLD) return topWindow.kind;
  return score >= POSSIBLE_THRESHOLD ? 'possible' : 'none';
}

/** Assesses whether the writer is being abused or was assaulted. Rejects if the model cannot load. */
export async function assessAbuse(text: string): Promise<AbuseAssessment> {
  const assessment = findAbusePhraseKind(text) ?? (await classifyAbuse(text));
  // "It is not your fault" must not be the reply to a confession of violence.
  return assessment !== 'none' && isRepeatingViolence(text) ? 'possible' : assessment;
}
