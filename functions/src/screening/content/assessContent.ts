import { predictProbabilities, type LinearModel } from '../../language/linearModel';
import { loadOnce } from '../loadOnce';
import { extractContentFeatures } from './contentFeatures';
import { embedText } from './sentenceEncoder';
import { findSignals } from './signals';

// Thresholds on the probability that a summary is not safe.
const HOLD_THRESHOLD = 0.45;
const REJECT_THRESHOLD = 0.8;

const VIOLATIONS = ['harmful', 'sexual', 'spam'] as const;

export type ContentResult =
  | { verdict: 'approved' }
  | { verdict: 'held' }
  | { verdict: 'rejected'; reason: (typeof VIOLATIONS)[number] };

const loadContentModel = loadOnce(
  async (): Promise<LinearModel> => (await import('./contentModel.generated.json')).default
);

/** Judges what `summary` says, regardless of whom it identifies. */
export async function assessContent(summary: string): Promise<ContentResult> {
  const [model, embedding] = await Promise.all([loadContentModel(), embedText(summary)]);
  const probabilities = predictProbabilities(model, extractContentFeatures(summary, embedding));
  const getProbability = (label: string) => probabilities.get(label) ?? 0;
  const risk = 1 - getProbability('safe');
  if (risk >= REJECT_THRESHOLD) {
    const reason = VIOLATIONS.reduce((likeliest, violation) =>
      getProbability(violation) > getProbability(likeliest) ? violation : likeliest
    );
    return { verdict: 'rejected', reason };
  }
  // A slur needs a moderator even when its victim is the one who quotes it.
  const needsReview = risk >= HOLD_THRESHOLD || findSignals(summary).includes('slur');
  return { verdict: needsReview ? 'held' : 'approved' };
}
