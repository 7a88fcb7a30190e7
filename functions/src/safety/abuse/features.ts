import { normalizeText } from '@/core/safety/normalizeText';
import type { FeatureVector } from '../../language/linearModel';
import { listWordNgrams, stemWords } from '../../language/ngramFeatures';
import { listSentenceWindows } from '../../language/sentences';
import type { SentenceWindow } from '../scoreRisk';
import { getConcept, getNounRole } from './lexicon';
import { getActorGroup, tagRoles, type ActorSpan } from './roles';
import { findSignals, type Signal } from './signals';

// The committed abuse model depends on these features: retrain it after a change here.

const MAX_WINDOW_SENTENCES = 3;
/** The number of sentences on each side of a window that supply its context features. */
const CONTEXT_SENTENCES = 2;

/** A larger value is learned faster, so general features take precedence over exact wording. */
const FEATURE_VALUES = { count: 1, signal: 0.5, pair: 0.3, event: 0.25, context: 0.15, w: 0.1 };
/** Past this many n-grams ("w"), they and the events shrink, so length alone raises no score. */
const FULL_VALUE_NGRAM_COUNT = 70;

/** Pronouns share one form, so what is learned about "he" also holds for "she". */
const SHARED_PRONOUNS = new Map([
  ['she', 'he'],
  ['her', 'him'],
  ['his', 'him'],
  ['herself', 'himself'],
]);

type SentenceAnalysis = {
  signals: Signal[];
  nounRoles: string[];
  events: string[];
  ngrams: string[];
};

/** Returns one token per word: the upper-case role of a listed noun, or else the stem. */
function listTokens({ words }: ActorSpan): string[] {
  const stems = stemWords(words.map(({ word }) => SHARED_PRONOUNS.get(word) ?? word));
  return words.map(({ word }, index) => getNounRole(word)?.toUpperCase() ?? stems[index] ?? word);
}

/** Joins each defined name, one per word of `span`, to its actor and target: "other>strike>writer". */
function attachRoles(span: ActorSpan, names: (string | undefined)[]): string[] {
  return span.words.flatMap(({ target, isNegated }, index) => {
    if (!names[index]) return [];
    const action = `${getActorGroup(span.actor)}>${isNegated ? 'not ' : ''}${names[index]}`;
    return target === 'none'
      ? [action]
      : [action, `${action}>${target}`, `${span.actor}>>${target}`];
  });
}

function analyzeSentence(sentence: string): SentenceAnalysis {
  const normalizedSentence = normalizeText(sentence);
  const spans = tagRoles(normalizedSentence).map((span) => ({ ...span, tokens: listTokens(span) }));
  const tokens = spans.flatMap((span) => span.tokens);
  const concepts = tokens.map((token) => getConcept(token)?.toUpperCase() ?? token);
  return {
    signals: findSignals(normalizedSentence, spans),
    nounRoles: spans.flatMap(({ words }) => words.flatMap(({ word }) => getNounRole(word) ?? [])),
    events: spans.flatMap((span) => attachRoles(span, span.tokens.map(getConcept))),
    ngrams: [
      ...listWordNgrams(tokens, 2),
      ...listWordNgrams(concepts, 3),
      ...spans.flatMap((span) => attachRoles(span, span.tokens)),
    ],
  };
}

/** Numbers the distinct signals of each strength. Two weak signals give "weak 1" and "weak 2". */
function listSignalCounts(signals: Signal[]): string[] {
  const strengthsByName = new Map(signals.map(({ name, strength }) => [name, strength]));
  const counts = new Map<string, number>();
  return [...strengthsByName.values()].map((strength) => {
    const count = (counts.get(strength) ?? 0) + 1;
    counts.set(strength, count);
    return `${strength} ${count}`;
  });
}

function listPairs(names: string[]): string[] {
  const sortedNames = [...new Set(names)].sort();
  return sortedNames.flatMap((first, index) =>
    sortedNames.slice(index + 1).map((second) => `${first}+${second}`)
  );
}

function listSignalNames(sentences: SentenceAnalysis[]): string[] {
  return sentences.flatMap(({ signals }) => signals.map(({ name }) => name));
}

function extractFeatures(window: SentenceAnalysis[], context: SentenceAnalysis[]): FeatureVector {
  const features: FeatureVector = new Map();
  const addFeatures = (group: keyof typeof FEATURE_VALUES, names: Iterable<string>, scale = 1) => {
    for (const name of names) features.set(`${group}:${name}`, FEATURE_VALUES[group] * scale);
  };

  const ngrams = new Set(window.flatMap((sentence) => sentence.ngrams));
  const events = window.flatMap((sentence) => sentence.events);
  const contextRoles = context.flatMap((sentence) => sentence.nounRoles);
  const lengthScale = Math.min(1, Math.sqrt(FULL_VALUE_NGRAM_COUNT / ngrams.size));
  addFeatures('w', ngrams, lengthScale);
  addFeatures('event', events, lengthScale);
  addFeatures('signal', listSignalNames(window));
  addFeatures('pair', listPairs(listSignalNames(window)));
  addFeatures('count', listSignalCounts(window.flatMap((sentence) => sentence.signals)));
  addFeatures('context', [...contextRoles, ...listSignalNames(context)]);
  return features;
}

/** Returns each run of 1 to 3 sentences of `text`, shortest runs first. */
export function listAbuseWindows(text: string): SentenceWindow[] {
  const sentences = [...new Set(listSentenceWindows(text, 1))];
  const analyses = sentences.map(analyzeSentence);
  const windows: SentenceWindow[] = [];
  for (let sentenceCount = 1; sentenceCount <= MAX_WINDOW_SENTENCES; sentenceCount++) {
    for (let start = 0, end = sentenceCount; end <= sentences.length; start++, end++) {
      const context = [
        ...analyses.slice(Math.max(0, start - CONTEXT_SENTENCES), start),
        ...analyses.slice(end, end + CONTEXT_SENTENCES),
      ];
      windows.push({
        text: sentences.slice(start, end).join(' '),
        features: extractFeatures(analyses.slice(start, end), context),
        sentenceCount,
      });
    }
  }
  return windows;
}
