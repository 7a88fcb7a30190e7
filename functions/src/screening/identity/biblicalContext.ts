import { BOOKS } from '@/core/bible/books';
import { QUANTITY_UNITS } from '@/core/wall/contactDetailsPhones';
import {
  predictProbabilities,
  type FeatureVector,
  type LinearModel,
} from '../../language/linearModel';
import { extractNgramFeatures } from '../../language/ngramFeatures';
import { loadOnce } from '../../language/loadOnce';
import { isAcquaintance } from './nameContext';
import type { Token } from './tokens';

const BIBLICAL_THRESHOLD = 0.5;

const SAINT_BEFORE =
  /\b(?:sts?\.?|saints?|pope|archangel|padre|virgin|hail|ave|our lady of|blessed mother|holy) (?:\w+ (?:of|de|the) )?$/;
const SAINT_PHRASE = /^(?:mother (?:teresa|theresa|mary)|joan of arc|john the baptist)\b/;
const BIBLICAL_TITLE_BEFORE =
  /\b(?:king|queen|prophet|apostle|angel|(?:book|gospel|letter|epistle|god) of) $/;
const VERSE_NUMBER_AFTER = /^\.? \d{1,3}(?::\d|\.\d| ?v\.? ?\d| verse| says)|^ chapter \w/;

const CHAPTER_NUMBER_AFTER = new RegExp(String.raw`^ \d{1,3}\b(?! ?(?:${QUANTITY_UNITS}|who)\b)`);
const BOOK_NAMES = new Set(BOOKS.map(({ name }) => name.replace(/^\d /, '').toLowerCase()));

export const loadBiblicalModel = loadOnce(
  async (): Promise<LinearModel> => (await import('./biblicalModel.generated.json')).default
);

/** Describes how `token` is used. Names are masked, so that the model learns their contexts. */
export function extractMentionFeatures(token: Token, tokens: Token[]): FeatureVector {
  const names = new Set(tokens.filter((other) => other.isBiblical).map((other) => other.word));
  const listMaskedWords = (text: string) =>
    (text.match(/[a-z']+|\d+|[,.?!]/g) ?? []).map((word) =>
      names.has(word.replace(/'s$/, '')) ? 'xname' : word.replace(/\d+/, '0')
    );
  const wordsBefore = listMaskedWords(token.before);
  const wordsAfter = listMaskedWords(token.after);
  const nearbyWords = [...wordsBefore.slice(-5), 'xname', ...wordsAfter.slice(0, 5)];
  const nearbyFeatures = extractNgramFeatures(nearbyWords.join(' '), { characterLengths: [] });
  return new Map([
    ...extractNgramFeatures([...wordsBefore, 'xname', ...wordsAfter].join(' '), {
      maxWordCount: 1,
      characterLengths: [],
    }),
    ...[...nearbyFeatures].map(([feature, value]) => [`near:${feature}`, value] as const),
    [`before:${wordsBefore.slice(-1).join(' ')}`, 0.3],
    [`before2:${wordsBefore.slice(-2).join(' ')}`, 0.3],
    [`after:${wordsAfter.slice(0, 1).join(' ')}`, 0.3],
    [`after2:${wordsAfter.slice(0, 2).join(' ')}`, 0.3],
  ]);
}

function isSaint(token: Token): boolean {
  const previousWord = /\w+ $/.exec(token.before)?.[0] ?? '';
  const phrase = token.word + token.after;
  return (
    SAINT_BEFORE.test(token.before) ||
    SAINT_PHRASE.test(phrase) ||
    SAINT_PHRASE.test(previousWord + phrase)
  );
}

/** True if `name` is that of a saint, a book of the Bible, or a person or place in the Bible. */
export function isReligiousReference(
  name: [Token, ...Token[]],
  tokens: Token[],
  model: LinearModel
): boolean {
  const [token] = name;
  if (VERSE_NUMBER_AFTER.test(token.after)) return true;
  if (isAcquaintance(token)) return false;
  if (isSaint(token)) return true;
  if (BOOK_NAMES.has(token.word) && CHAPTER_NUMBER_AFTER.test(token.after)) return true;
  if (!name.every((part) => part.isBiblical)) return false;
  if (token.kind === 'unknown' || BIBLICAL_TITLE_BEFORE.test(token.before)) return true;
  const probabilities = predictProbabilities(model, extractMentionFeatures(token, tokens));
  return (probabilities.get('biblical') ?? 0) >= BIBLICAL_THRESHOLD;
}
