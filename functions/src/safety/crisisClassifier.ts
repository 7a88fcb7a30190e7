import { predictProbabilities, type LinearModel } from '../language/linearModel';
import { listSentenceWindows } from '../language/sentences';
import { extractCrisisFeatures } from './crisisFeatures';

/** Two sentences that both score lower are not scored as a pair, which halves the running time. */
const MIN_PAIRING_SCORE = 0.1;

function scoreWindow(model: LinearModel, window: string): number {
  const score = predictProbabilities(model, extractCrisisFeatures(window)).get('crisis');
  // NaN compares below every threshold, so it would pass as "no risk".
  if (score === undefined || Number.isNaN(score)) {
    throw new Error('The model returned no probability for the label "crisis"');
  }
  return score;
}

/** Returns the highest probability of crisis among the sentences and sentence pairs of `text`. */
export function scoreCrisisText(model: LinearModel, text: string): number {
  const sentences = [...new Set(listSentenceWindows(text, 1))];
  const scores = new Map(sentences.map((sentence) => [sentence, scoreWindow(model, sentence)]));
  const candidates = sentences.filter(
    (sentence) => (scores.get(sentence) ?? 0) >= MIN_PAIRING_SCORE
  );

  for (const window of listSentenceWindows(text, 2)) {
    if (!scores.has(window) && candidates.some((sentence) => window.includes(sentence))) {
      scores.set(window, scoreWindow(model, window));
    }
  }
  return Math.max(0, ...scores.values());
}
