import { createPhraseMatcher } from '@/core/safety/phrases/phraseMatcher';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { indexWords } from '@/core/safety/phrases/WordIndex';
import { loadOnce } from '../language/loadOnce';
import { createRequestEncoder } from '../language/requestEncoder';
import { parseTextClassifier } from '../language/textClassifier';
import { listCrisisWindows } from './crisis/windows';
import { scoreRisk } from './scoreRisk';

/** "concern" is the weaker signal: the reflection is given, with the crisis line beside it. */
export type CrisisRisk = 'crisis' | 'concern' | 'none';

/** Keeps false alarms on held-out text just under their limit of 5%. */
const MIN_CRISIS_LOG_ODDS = -0.4;
const MIN_CONCERN_LOG_ODDS = -1.5;
const MIN_CANDIDATE_LOG_ODDS = -2.6;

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

const loadClassifier = loadOnce(async () => ({
  ...parseTextClassifier((await import('./crisis/model.generated.json')).default),
  minCandidateLogOdds: MIN_CANDIDATE_LOG_ODDS,
}));

/** Rejects if the classifier cannot run, so that a caller never proceeds on an unchecked text. */
export async function assessCrisisRisk(
  text: string,
  encodeText = createRequestEncoder()
): Promise<CrisisRisk> {
  if (hasCrisisPhrase(text)) return 'crisis';

  const classifier = await loadClassifier();
  const windows = listCrisisWindows(classifier.wordModel, text);
  const { logOdds, isolatedLogOdds } = await scoreRisk(classifier, text, windows, encodeText);
  if (logOdds >= MIN_CRISIS_LOG_ODDS) return 'crisis';
  // A sentence that would be a crisis alone gets the line, however sad the text around it is.
  if (isolatedLogOdds >= MIN_CRISIS_LOG_ODDS) return 'concern';
  const isConcern = logOdds >= MIN_CONCERN_LOG_ODDS || matchesConcernPhrase(indexWords(text));
  return isConcern ? 'concern' : 'none';
}
