import { createPhraseMatcher } from '@/core/safety/compilePhrases';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { normalizeText } from '@/core/safety/normalizeText';
import { scoreCrisisText } from './crisisClassifier';

/** "concern" is the weaker signal: the reflection is given, with the crisis line beside it. */
export type CrisisRisk = 'crisis' | 'concern' | 'none';

const BASE_CRISIS_THRESHOLD = 0.53;
const SHORT_TEXT_LENGTH = 200;
const THRESHOLD_RISE_PER_TENFOLD_LENGTH = 0.13;
const CONCERN_THRESHOLD = 0.35;

// Despair, a denial, a bereavement or another person's risk is no crisis, but may need the line.
const matchesConcernPhrase = createPhraseMatcher([
  '-(career|social|political|financial|professional) suicid* !(squad|mission)',
  'self harm*',
  '(kill*|hang*|hung|harm*|cutting) (himself|herself|themselves)',
  '(took|take|taken|taking|end*) (his|her|their) own life',
  'never ever? (kill myself|(end|take) my own? life)',
  'i (am|feel|have become) ~2 a burden (to (everyone|them|my)|$)',
  '(not want to|can not) (live|go on|keep living) like this',
  'i can not (do this|take (it|this)|cope) anymore $',
  'i (am|feel) ~1 hopeless $',
]);

/** Every window is a chance of a false alarm, so a longer text needs a higher score. */
function getCrisisThreshold(textLength: number): number {
  const lengthRatio = Math.max(1, textLength / SHORT_TEXT_LENGTH);
  return BASE_CRISIS_THRESHOLD + THRESHOLD_RISE_PER_TENFOLD_LENGTH * Math.log10(lengthRatio);
}

/** Rejects if the classifier cannot run, so that a caller never proceeds on an unchecked text. */
export async function assessCrisisRisk(text: string): Promise<CrisisRisk> {
  if (hasCrisisPhrase(text)) return 'crisis';

  const { default: model } = await import('./crisisModel.generated.json');
  const score = scoreCrisisText(model, text);
  if (score >= getCrisisThreshold(text.length)) return 'crisis';
  return score >= CONCERN_THRESHOLD || matchesConcernPhrase(normalizeText(text))
    ? 'concern'
    : 'none';
}
