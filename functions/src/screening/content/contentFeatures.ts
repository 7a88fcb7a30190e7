import { normalizeText } from '@/core/safety/normalizeText';
import type { FeatureVector } from '../../language/linearModel';
import { extractNgramFeatures } from '../../language/ngramFeatures';
import { findSignals, unmaskWords } from './signals';

// Relative to the n-gram groups, which have unit norm.
const EMBEDDING_SCALE = 2;
const SIGNAL_VALUE = 0.5;

/** `embedding` is the result of `embedText(text)`. */
export function extractContentFeatures(text: string, embedding: number[]): FeatureVector {
  return new Map([
    ...extractNgramFeatures(normalizeText(unmaskWords(text))),
    ...findSignals(text).map((signal) => [`s:${signal}`, SIGNAL_VALUE] as const),
    ...embedding.map((value, index) => [`e:${index}`, value * EMBEDDING_SCALE] as const),
  ]);
}
