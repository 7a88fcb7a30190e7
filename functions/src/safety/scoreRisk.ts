import {
  NEGATIVE_LABEL,
  rankByWords,
  rankWithEncoder,
  type PassageScore,
} from '../language/rankPassages';
import type { RequestEncoder } from '../language/requestEncoder';
import type { Passage, TextClassifier } from '../language/textClassifier';

/** A run of consecutive sentences of an entry. `sentenceCount` is 0 for part of a sentence. */
export type SentenceWindow = Passage & { sentenceCount: number };

export type RiskClassifier = TextClassifier & {
  /** A window with a lower word score is harmless, and is not embedded. */
  minCandidateLogOdds: number;
};

/** `isolatedLogOdds` is what the riskiest window scores without the rest of the entry. */
type RiskScore = PassageScore & { isolatedLogOdds: number };

/** One more window is embedded for each this many characters, in line with the time budget. */
const CHARACTERS_PER_EMBEDDED_WINDOW = 3000;
/** One disclosure can span this many candidate sentences. */
const UNPENALIZED_SENTENCE_COUNT = 3;
const PENALTY_SCALE = 2;

/** Returns the score of the riskiest of `windows`, which are the windows of `text`. */
export async function scoreRisk(
  classifier: RiskClassifier,
  text: string,
  windows: SentenceWindow[],
  encodeText: RequestEncoder
): Promise<RiskScore> {
  const candidates = rankByWords(classifier.wordModel, windows).filter(
    ({ logOdds }) => logOdds >= classifier.minCandidateLogOdds
  );
  const shortlist = candidates.slice(0, Math.ceil(text.length / CHARACTERS_PER_EMBEDDED_WINDOW));
  const [riskiest] = await rankWithEncoder(classifier, shortlist, encodeText);
  const { logOdds, label } = riskiest ?? { logOdds: -Infinity, label: NEGATIVE_LABEL };
  return { logOdds: logOdds - computePenalty(candidates), isolatedLogOdds: logOdds, label };
}

/**
 * Corrects for multiple comparisons. Each candidate sentence is another chance of a false alarm,
 * whereas harmless text is not, so a sentence buried in it scores as it does alone.
 */
function computePenalty(candidates: SentenceWindow[]): number {
  const sentenceCount = candidates.filter((window) => window.sentenceCount === 1).length;
  return PENALTY_SCALE * Math.log(Math.max(1, sentenceCount / UNPENALIZED_SENTENCE_COUNT));
}
