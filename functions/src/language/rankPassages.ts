import { predictProbabilities, type LinearModel } from './linearModel';
import type { RequestEncoder } from './requestEncoder';
import { classifyPassage, type Passage, type TextClassifier } from './textClassifier';

// A cascade: the word model scores every passage, and only the best few reach the slow encoder.

/** The label of a passage that lacks what the classifier looks for. */
export const NEGATIVE_LABEL = 'none';

/** `logOdds` compares all positive labels with the negative one; `label` is the likeliest of them. */
export type PassageScore = { logOdds: number; label: string };

function toPassageScore(probabilities: Map<string, number>): PassageScore {
  const positives = [...probabilities]
    .filter(([label]) => label !== NEGATIVE_LABEL)
    .sort(([, left], [, right]) => right - left);
  const positiveProbability = positives.reduce((sum, [, probability]) => sum + probability, 0);
  const logOdds = Math.log(positiveProbability / (probabilities.get(NEGATIVE_LABEL) ?? NaN));
  const label = positives[0]?.[0];
  // NaN compares below every threshold, so a faulty model would otherwise report no risk.
  if (label === undefined || Number.isNaN(logOdds)) {
    throw new Error('The model returned no probability for its positive or negative label');
  }
  return { logOdds, label };
}

function compareByLogOdds(left: PassageScore, right: PassageScore): number {
  return right.logOdds - left.logOdds;
}

/** Scores every passage with the word model alone, highest first. */
export function rankByWords<Item extends Passage>(
  wordModel: LinearModel,
  passages: Item[]
): (Item & PassageScore)[] {
  return passages
    .map((passage) => ({
      ...passage,
      ...toPassageScore(predictProbabilities(wordModel, passage.features)),
    }))
    .sort(compareByLogOdds);
}

/** Scores every passage with both models, highest first. */
export async function rankWithEncoder<Item extends Passage>(
  classifier: TextClassifier,
  passages: Item[],
  encodeText: RequestEncoder
): Promise<(Item & PassageScore)[]> {
  const scoredPassages: (Item & PassageScore)[] = [];
  for (const passage of passages) {
    const probabilities = await classifyPassage(classifier, passage, encodeText);
    scoredPassages.push({ ...passage, ...toPassageScore(probabilities) });
  }
  return scoredPassages.sort(compareByLogOdds);
}
