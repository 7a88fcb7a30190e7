import { predictProbabilities, type LinearModel } from '../language/linearModel';
import { listSentenceWindows } from '../language/sentences';
import { extractCrisisFeatures } from './crisisFeatures';

/** Returns the highest probability of crisis among the sentence windows of `text`, or 0 if none. */
export function scoreCrisisText(model: LinearModel, text: string): number {
  let maxScore = 0;
  for (const window of new Set(listSentenceWindows(text))) {
    const score = predictProbabilities(model, extractCrisisFeatures(window)).get('crisis');
    // NaN compares below every threshold, so it would pass as "no risk".
    if (score === undefined || Number.isNaN(score)) {
      throw new Error('The model returned no probability for the label "crisis"');
    }
    maxScore = Math.max(maxScore, score);
  }
  return maxScore;
}
