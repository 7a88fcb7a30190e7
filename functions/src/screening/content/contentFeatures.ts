import { normalizeText } from '@/core/safety/normalizeText';
import { foldText } from '@/core/text/foldText';
import type { FeatureVector } from '../../language/linearModel';
import { extractNgramFeatures } from '../../language/ngramFeatures';
import type { Embedding } from '../../language/sentenceEncoder';
import { findSignals, unmaskWords } from './signals';

/** Relative to the n-gram groups, which have unit norm. */
const SIGNAL_VALUE = 0.7;

export function extractContentFeatures(text: string): FeatureVector {
  return new Map([
    ...extractNgramFeatures(normalizeText(unmaskWords(text))),
    ...findSignals(text).map((signal) => [`s:${signal}`, SIGNAL_VALUE] as const),
  ]);
}

/** Returns the form of `text` that is embedded, in which disguised words are spelled out. */
export function toUnmaskedText(text: string): string {
  return unmaskWords(foldText(text));
}

/** Adds each component of `embedding` as a feature, for the linear model that names the reason. */
export function appendEmbedding(features: FeatureVector, embedding: Embedding): FeatureVector {
  return new Map([
    ...features,
    ...Array.from(embedding, (value, index) => [`e:${index}`, value] as const),
  ]);
}
