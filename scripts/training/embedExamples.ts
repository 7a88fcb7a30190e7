import { MAX_EMBEDDED_LENGTH } from '@/functions/src/language/textClassifier';
import { cacheEmbeddings, readCachedEmbedding } from './embeddingCache';
import type { TextExample } from './sources';
import type { EmbeddingExample } from './trainEmbeddingModel';

/** Leaves out the examples that are longer than any input of the encoder at run time. */
export async function embedExamples(examples: TextExample[]): Promise<EmbeddingExample[]> {
  const shortExamples = examples.filter(({ text }) => text.length <= MAX_EMBEDDED_LENGTH);
  await cacheEmbeddings(shortExamples.map(({ text }) => text));
  return shortExamples.map(({ text, label, weight }) => ({
    embedding: readCachedEmbedding(text),
    label,
    weight,
  }));
}
