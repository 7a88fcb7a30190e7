import { findAbusePhraseKind, type AbuseKind } from '@/core/safety/abusePhrases';
import { loadOnce } from '../language/loadOnce';
import { createRequestEncoder, type RequestEncoder } from '../language/requestEncoder';
import { parseTextClassifier } from '../language/textClassifier';
import { listAbuseWindows } from './abuse/features';
import { removeDenials } from './abuse/removeDenials';
import { confessesViolenceAsSurvivor } from './abuse/survivorViolence';
import { scoreRisk } from './scoreRisk';

/** "possible" is the weaker signal: an ordinary reflection is given, with the abuse line beside it. */
export type AbuseAssessment = AbuseKind | 'possible' | 'none';

// Both are below zero because a missed victim costs more than a false alarm.
const MIN_ABUSE_LOG_ODDS = -1.1;
const MIN_POSSIBLE_LOG_ODDS = -1.8;

/** A sentence that scores this much alone gets the line, whatever surrounds it. */
const MIN_ISOLATED_LOG_ODDS = 1;
const MIN_CANDIDATE_LOG_ODDS = -3.3;

const loadClassifier = loadOnce(async () => ({
  ...parseTextClassifier((await import('./abuse/model.generated.json')).default),
  minCandidateLogOdds: MIN_CANDIDATE_LOG_ODDS,
}));

async function classifyAbuse(text: string, encodeText: RequestEncoder): Promise<AbuseAssessment> {
  const classifier = await loadClassifier();
  const windows = listAbuseWindows(removeDenials(text));
  const { logOdds, isolatedLogOdds, label } = await scoreRisk(
    classifier,
    text,
    windows,
    encodeText
  );
  if (logOdds >= MIN_ABUSE_LOG_ODDS) return label === 'assault' ? 'assault' : 'abuse';
  const isPossible = logOdds >= MIN_POSSIBLE_LOG_ODDS || isolatedLogOdds >= MIN_ISOLATED_LOG_ODDS;
  return isPossible ? 'possible' : 'none';
}

/** Assesses whether the writer is being abused or was assaulted. Rejects if the model cannot load. */
export async function assessAbuse(
  text: string,
  encodeText = createRequestEncoder()
): Promise<AbuseAssessment> {
  const assessment = findAbusePhraseKind(text) ?? (await classifyAbuse(text, encodeText));
  // "It is not your fault" must not be the reply to a confession of violence.
  return assessment !== 'none' && confessesViolenceAsSurvivor(text) ? 'possible' : assessment;
}
