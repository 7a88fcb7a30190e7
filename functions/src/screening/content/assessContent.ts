import { predictProbabilities, type LinearModel } from '../../language/linearModel';
import { loadOnce } from '../../language/loadOnce';
import type { RequestEncoder } from '../../language/requestEncoder';
import { splitSentences } from '../../language/sentences';
import { appendEmbedding, extractContentFeatures, toUnmaskedText } from './contentFeatures';
import { matchesReviewRule } from './reviewRules';
import {
  computeLinearScore,
  parseRiskModel,
  quantizeEmbedding,
  scoreRisk,
  type StoredRiskModel,
} from './riskModel';

// Thresholds on the margin that scoreRisk returns.
const HOLD_THRESHOLD = 0.5;
/** A sentence lacks the context of its summary, so it needs a higher score to be held. */
const SENTENCE_HOLD_THRESHOLD = 1;
const REJECT_THRESHOLD = 0.8;

/** A longer sentence already dominates the score of its summary. */
const MAX_SENTENCE_FRACTION = 0.7;

export const VIOLATIONS = ['harmful', 'sexual', 'spam'] as const;

type Violation = (typeof VIOLATIONS)[number];

export type ContentResult =
  { verdict: 'approved' } | { verdict: 'held' } | { verdict: 'rejected'; reason: Violation };

export type StoredContentModel = { risk: StoredRiskModel; reason: LinearModel };

const loadContentModel = loadOnce(async () => {
  const stored: StoredContentModel = (await import('./contentModel.generated.json')).default;
  return { risk: parseRiskModel(stored.risk), reason: stored.reason };
});

/** Returns how likely `summary` is to be a violation, and which one it would be. */
async function scoreContent(
  summary: string,
  encodeText: RequestEncoder
): Promise<{ risk: number; reason: Violation }> {
  const [model, embedding] = await Promise.all([
    loadContentModel(),
    encodeText(toUnmaskedText(summary)),
  ]);
  const features = extractContentFeatures(summary);
  const probabilities = predictProbabilities(model.reason, appendEmbedding(features, embedding));
  const getProbability = (violation: Violation) => probabilities.get(violation) ?? 0;
  return {
    risk: scoreRisk(model.risk, features, quantizeEmbedding(embedding)),
    reason: VIOLATIONS.reduce((likeliest, violation) =>
      getProbability(violation) > getProbability(likeliest) ? violation : likeliest
    ),
  };
}

/**
 * Finds a violation that harmless sentences around it would dilute. Embedding is slow, so only the
 * sentence with the riskiest words is scored in full.
 */
async function hasRiskySentence(summary: string, encodeText: RequestEncoder): Promise<boolean> {
  const { weights } = (await loadContentModel()).risk;
  const [riskiest] = splitSentences(summary)
    .filter((text) => text.length <= summary.length * MAX_SENTENCE_FRACTION)
    .map((text) => ({ text, score: computeLinearScore(weights, extractContentFeatures(text)) }))
    .sort((left, right) => right.score - left.score);
  if (!riskiest || riskiest.score <= 0) return false;
  return (await scoreContent(riskiest.text, encodeText)).risk >= SENTENCE_HOLD_THRESHOLD;
}

/** Judges what `summary` says, regardless of whom it identifies. */
export async function assessContent(
  summary: string,
  encodeText: RequestEncoder
): Promise<ContentResult> {
  const { risk, reason } = await scoreContent(summary, encodeText);
  if (risk >= REJECT_THRESHOLD) return { verdict: 'rejected', reason };
  const needsReview =
    risk >= HOLD_THRESHOLD ||
    matchesReviewRule(summary) ||
    (await hasRiskySentence(summary, encodeText));
  return { verdict: needsReview ? 'held' : 'approved' };
}
