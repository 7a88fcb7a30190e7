import type { AbuseKind } from '@/core/safety/abusePhrases';
import {
  predictProbabilities,
  type FeatureVector,
  type LinearModel,
} from '../language/linearModel';

/** `score` is the probability that the window describes abuse or assault; `kind` is the likelier. */
export type ScoredWindow = { features: FeatureVector; score: number; kind: AbuseKind };

const EMPTY_WINDOW: ScoredWindow = { features: new Map(), score: 0, kind: 'abuse' };

function scoreWindow(model: LinearModel, features: FeatureVector): ScoredWindow {
  const probabilities = predictProbabilities(model, features);
  const abuse = probabilities.get('abuse') ?? 0;
  const assault = probabilities.get('assault') ?? 0;
  return { features, score: abuse + assault, kind: assault > abuse ? 'assault' : 'abuse' };
}

/** Returns the window with the highest score, or a score of 0 if `windows` is empty. */
export function findTopWindow(model: LinearModel, windows: FeatureVector[]): ScoredWindow {
  return windows
    .map((features) => scoreWindow(model, features))
    .reduce((top, window) => (window.score > top.score ? window : top), EMPTY_WINDOW);
}
