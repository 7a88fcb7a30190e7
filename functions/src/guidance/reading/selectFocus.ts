import { rankByWords, rankWithEncoder } from '../../language/rankPassages';
import type { RequestEncoder } from '../../language/requestEncoder';
import { listSentenceWindows } from '../../language/sentences';
import { MAX_EMBEDDED_LENGTH } from '../../language/textClassifier';
import { parseSentence, type ParsedSentence } from './grammar/parseEntry';
import { rankThemesByWords } from './rankThemes';
import { extractWordFeatures } from './themeFeatures';
import type { ThemeModel } from './themeModel';

/** A sentence with at least this word score is not background. */
const MIN_SALIENT_LOG_ODDS = 1;
/** An entry with this share of salient sentences is about its theme throughout. */
const MIN_SALIENT_SHARE = 0.5;
const MIN_KEY_LOG_ODDS = -1;
/** A key sentence scores within this distance of the highest score. */
const MAX_KEY_SENTENCE_GAP = 1;
const CHARACTERS_PER_EMBEDDED_SENTENCE = 2000;
const THEME_CONFIDENCE_WEIGHT = 2;
const PASSING_MENTION = /\b(?:a (?:little|bit)|slightly|mildly)\b/i;
const PASSING_MENTION_PENALTY = 3;

/**
 * Returns the sentences that carry the entry's theme, in reading order. In an entry that is mostly
 * an account of the day, these are the key sentences and their salient neighbours.
 */
export async function selectFocus(
  model: ThemeModel,
  text: string,
  encodeText: RequestEncoder
): Promise<ParsedSentence[]> {
  const sentences = [...new Set(listSentenceWindows(text, 1))].map(parseSentence);
  if (text.length <= MAX_EMBEDDED_LENGTH) return sentences;

  const ranking = rankByWords(
    model.salience.wordModel,
    sentences.map((sentence, index) => ({
      index,
      sentence,
      text: sentence.text,
      features: extractWordFeatures([sentence]),
    }))
  );
  const salientIndexes = collectIndexes(ranking, MIN_SALIENT_LOG_ODDS);
  if (salientIndexes.size >= sentences.length * MIN_SALIENT_SHARE) {
    return sentences.filter((_, index) => salientIndexes.has(index));
  }

  const wordRanking = favorClearThemes(model, ranking);
  const shortlist = wordRanking.slice(0, Math.ceil(text.length / CHARACTERS_PER_EMBEDDED_SENTENCE));
  const finalRanking =
    shortlist.length > 1
      ? favorClearThemes(model, await rankWithEncoder(model.salience, shortlist, encodeText))
      : wordRanking;
  const topLogOdds = finalRanking[0]?.logOdds ?? 0;
  const keyIndexes = collectIndexes(
    finalRanking,
    Math.max(MIN_KEY_LOG_ODDS, topLogOdds - MAX_KEY_SENTENCE_GAP)
  );
  const isBesideKey = (index: number) => keyIndexes.has(index - 1) || keyIndexes.has(index + 1);
  return sentences.filter(
    (_, index) => keyIndexes.has(index) || (salientIndexes.has(index) && isBesideKey(index))
  );
}

/** Ranks again, lowering each sentence that points to no one theme or plays its matter down. */
function favorClearThemes<Item extends { sentence: ParsedSentence; logOdds: number }>(
  model: ThemeModel,
  ranking: Item[]
): Item[] {
  return ranking
    .map((item) => {
      const best = rankThemesByWords(model, [item.sentence]).find(
        ({ theme }) => theme !== 'unclear'
      );
      const confidence = THEME_CONFIDENCE_WEIGHT * Math.log(best?.probability ?? 1);
      const penalty = PASSING_MENTION.test(item.sentence.text) ? PASSING_MENTION_PENALTY : 0;
      return { ...item, logOdds: item.logOdds + confidence - penalty };
    })
    .sort((left, right) => right.logOdds - left.logOdds);
}

function collectIndexes(
  ranking: { index: number; logOdds: number }[],
  minLogOdds: number
): Set<number> {
  return new Set(ranking.filter(({ logOdds }) => logOdds >= minLogOdds).map(({ index }) => index));
}
