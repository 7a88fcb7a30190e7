import { normalizeText } from '@/core/safety/normalizeText';
import type { FeatureVector } from '../../language/linearModel';
import {
  createFeatureGroup,
  extractNgramFeatures,
  stemWords,
  tokenizeWords,
} from '../../language/ngramFeatures';
import { CRISIS_CONCEPTS } from './concepts';
import { listLookAlikeCues, listRiskCues } from './cues';

const MAX_EXPRESSION_WORDS = 4;
const MAX_PAIR_DISTANCE = 6;
const FULL_WEIGHT_WORD_COUNT = 10;
const FIRST_PERSON = /\b(?:i|me|my|myself)\b/;

/** A larger scale lets the model give a group more weight under the same regularization. */
const SCALES = { concept: 0.5, conceptPair: 0.7, cue: 0.25, anyCue: 0.4 };

const CONCEPT_BY_EXPRESSION = new Map(
  Object.entries(CRISIS_CONCEPTS).flatMap(([concept, expressions]) =>
    expressions
      .split(',')
      .map((expression) => [stemWords(tokenizeWords(expression)).join(' '), concept] as const)
  )
);

/** Returns the concept of every expression in `stems`, in text order. Expressions may overlap. */
function listConcepts(stems: string[]): string[] {
  return stems.flatMap((_, start) => {
    const concepts = new Set<string>();
    const lastEnd = Math.min(start + MAX_EXPRESSION_WORDS, stems.length);
    for (let end = start + 1; end <= lastEnd; end++) {
      const concept = CONCEPT_BY_EXPRESSION.get(stems.slice(start, end).join(' '));
      if (concept) concepts.add(concept);
    }
    return [...concepts];
  });
}

function listNearbyPairs(concepts: string[]): string[] {
  return concepts.flatMap((first, index) =>
    concepts
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .map((second) => (first < second ? `${first} ${second}` : `${second} ${first}`))
  );
}

function scaleFeatures(features: Iterable<[string, number]>, scale: number): FeatureVector {
  return new Map([...features].map(([name, value]) => [name, value * scale]));
}

// Cues are not normalized by length: one cue means as much in a long window as in a short one.
function createCueFeatures(prefix: string, cues: string[]): FeatureVector {
  const features = new Map(cues.map((cue) => [`${prefix}:${cue}`, SCALES.cue]));
  if (cues.length > 0) features.set(prefix, SCALES.anyCue);
  return features;
}

/** Extracts n-grams, concepts ("k:"), pairs of nearby concepts ("p:") and cues from one window. */
export function extractCrisisFeatures(window: string): FeatureVector {
  const text = normalizeText(window);
  const stems = stemWords(tokenizeWords(text));
  const concepts = listConcepts(stems);
  // At unit norm, each word of a fragment would count for more than it does in a sentence.
  const lengthScale = Math.sqrt(Math.min(1, stems.length / FULL_WEIGHT_WORD_COUNT));
  return new Map([
    ...scaleFeatures(extractNgramFeatures(text, { maxWordCount: 3 }), lengthScale),
    ...scaleFeatures(createFeatureGroup('k', concepts), lengthScale * SCALES.concept),
    ...scaleFeatures(
      createFeatureGroup('p', listNearbyPairs(concepts)),
      lengthScale * SCALES.conceptPair
    ),
    ['impersonal', FIRST_PERSON.test(text) ? 0 : SCALES.anyCue],
    ...createCueFeatures('risk', listRiskCues(text)),
    ...createCueFeatures('lookAlike', listLookAlikeCues(text)),
  ]);
}
