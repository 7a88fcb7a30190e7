import { predictProbabilities } from '../../language/linearModel';
import { listSentenceWindows } from '../../language/sentences';
import { parseSentence, type ParsedSentence } from './grammar/parseEntry';
import { extractWordFeatures } from './themeFeatures';
import type { ThemeModel } from './themeModel';

/** An entry of up to this many characters is read whole. */
const MAX_SHORT_ENTRY_LENGTH = 300;
/** A sentence with at least this probability is not background. */
const MIN_SALIENT_PROBABILITY = 0.9;
/** An entry with this share of salient sentences is about its theme throughout. */
const MIN_SALIENT_SHARE = 0.6;
/** A key sentence has at least this share of the highest score. */
const MIN_RELATIVE_SCORE = 0.9;
const IMPERSONAL_SENTENCE_FACTOR = 0.6;
const FIRST_PERSON_WORDS = new Set(['i', 'me', 'myself']);

type ScoredSentence = { sentence: ParsedSentence; isSalient: boolean; score: number };

/**
 * Returns the sentences that carry the entry's theme, in reading order. In an entry that is mostly
 * an account of the day, these are the key sentences and their salient neighbours.
 */
export function selectFocus(model: ThemeModel, text: string): ParsedSentence[] {
  const sentences = [...new Set(listSentenceWindows(text, 1))].map(parseSentence);
  if (text.length <= MAX_SHORT_ENTRY_LENGTH) return sentences;

  const scored = sentences.map((sentence) => scoreSentence(model, sentence));
  const salient = scored.filter(({ isSalient }) => isSalient);
  const focus =
    salient.length >= scored.length * MIN_SALIENT_SHARE ? salient : selectKeyPassages(scored);
  return focus.map(({ sentence }) => sentence);
}

function selectKeyPassages(scored: ScoredSentence[]): ScoredSentence[] {
  const minScore = Math.max(0, ...scored.map(({ score }) => score)) * MIN_RELATIVE_SCORE;
  const isKey = scored.map(({ isSalient, score }) => isSalient && score >= minScore);
  return scored.filter(
    ({ isSalient }, index) => isSalient && (isKey[index - 1] || isKey[index] || isKey[index + 1])
  );
}

/** The score is high for a personal sentence that also points clearly to one theme. */
function scoreSentence(model: ThemeModel, sentence: ParsedSentence): ScoredSentence {
  const features = extractWordFeatures([sentence]);
  const salience = predictProbabilities(model.salienceModel, features);
  const salientProbability = salience.get('salient') ?? 0;
  const logOdds = Math.log(salientProbability / (salience.get('background') ?? 1));

  const themeProbabilities = predictProbabilities(model.wordModel, features);
  themeProbabilities.delete('unclear');
  const themeConfidence = Math.sqrt(Math.max(...themeProbabilities.values()));
  const isPersonal = sentence.tokens.some(({ word }) => FIRST_PERSON_WORDS.has(word));
  return {
    sentence,
    isSalient: salientProbability >= MIN_SALIENT_PROBABILITY,
    score: logOdds * themeConfidence * (isPersonal ? 1 : IMPERSONAL_SENTENCE_FACTOR),
  };
}
