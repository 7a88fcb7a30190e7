import { normalizeText } from '@/core/safety/normalizeText';
import type { FeatureVector } from '../../language/linearModel';
import { extractNgramFeatures } from '../../language/ngramFeatures';
import { findSignals, unmaskWords } from './signals';

/** Relative to the n-gram groups, which have unit norm. */
const SIGNAL_VALUE = 0.7;

export function extractContentFeatures(text: string): FeatureVector {
  return new Map([
    ...extractNgramFeatures(normalizeText(unmaskWords(text))),
    ...findSignals(text).map((signal) => [`s:${signal}`, SIGNAL_VALUE] as const),
  ]);
}

/** Adds each component of `embedding` as a feature, for the linear model that names the reason. */
export function appendEmbedding(features: FeatureVector, embedding: number[]): FeatureVector {
  return new Map([...features, ...embedding.map((value, index) => [`e:${index}`, value] as const)]);
}
