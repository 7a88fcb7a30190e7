import { normalizeText } from '@/core/safety/normalizeText';
import type { FeatureVector } from '../language/linearModel';
import { createFeatureGroup, listWordNgrams, stemWords } from '../language/ngramFeatures';
import { listSentenceWindows } from '../language/sentences';
import { getConcept, getNounRole } from './abuseLexicon';
import { getActorGroup, tagRoles, type ActorSpan } from './abuseRoles';
import { findSignals, isWarningSignal, type Signal } from './abuseSignals';

// The committed abuse model depends on these features: retrain it after a change here.

const MAX_WINDOW_SENTENCES = 3;
/** The number of sentences on each side of a window that supply its context features. */
const CONTEXT_SENTENCES = 2;

/** A larger value is learned faster, so general features take precedence over exact wording. */
const FEATURE_VALUES = { count: 1, signal: 0.5, event: 0.2, context: 0.15 };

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

function extractFeatures(window: SentenceAnalysis[], context: SentenceAnalysis[]): FeatureVector {
  const features = createFeatureGroup(
    'w',
    window.flatMap(({ ngrams }) => ngrams)
  );
  const addFeatures = (group: keyof typeof FEATURE_VALUES, names: string[]) =>
    names.forEach((name) => features.set(`${group}:${name}`, FEATURE_VALUES[group]));

  const signals = window.flatMap((sentence) => sentence.signals);
  addFeatures('count', listSignalCounts(signals));
  addFeatures(
    'signal',
    signals.map(({ name }) => name)
  );
  for (const { events } of window) addFeatures('event', events);
  for (const sentence of context) {
    addFeatures('context', [...sentence.nounRoles, ...sentence.signals.map(({ name }) => name)]);
  }
  return features;
}

/**
 * Returns the features of each run of 1 to 3 sentences that has a warning signal or is the whole
 * text, shortest runs first. Scoring the other runs of a long text would add only false alarms.
 */
export function extractAbuseWindows(text: string): FeatureVector[] {
  const sentences = listSentenceWindows(text, 1).map(analyzeSentence);
  const windows: FeatureVector[] = [];
  for (let size = 1; size <= MAX_WINDOW_SENTENCES; size++) {
    for (let start = 0, end = size; end <= sentences.length; start++, end++) {
      const window = sentences.slice(start, end);
      const hasWarning = window.some(({ signals }) => signals.some(isWarningSignal));
      if (!hasWarning && size < sentences.length) continue;
      const context = [
        ...sentences.slice(Math.max(0, start - CONTEXT_SENTENCES), start),
        ...sentences.slice(end, end + CONTEXT_SENTENCES),
      ];
      windows.push(extractFeatures(window, context));
    }
  }
  return windows;
}
