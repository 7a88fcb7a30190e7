import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  embedTexts,
  toEncoderInput,
  type Embedding,
} from '@/functions/src/language/sentenceEncoder';
import { resolveFromRoot } from '../support/paths';

const CACHE_DIRECTORY = resolveFromRoot('.build/embeddings');
const BATCH_SIZE = 16;

function getCachePath(text: string): string {
  const hash = createHash('sha256').update(toEncoderInput(text)).digest('hex');
  return path.join(CACHE_DIRECTORY, `${hash}.f32`);
}

/** Embeds each of `texts` that is not cached yet. This takes most of a first training run. */
export async function cacheEmbeddings(texts: string[]): Promise<void> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // A batch is padded to its longest text, so similar lengths are batched together.
  const missingTexts = [...new Set(texts)]
    .filter((text) => !existsSync(getCachePath(text)))
    .sort((left, right) => left.length - right.length);
  for (let start = 0; start < missingTexts.length; start += BATCH_SIZE) {
    const batch = missingTexts.slice(start, start + BATCH_SIZE);
    for (const [index, embedding] of (await embedTexts(batch)).entries()) {
      writeFileSync(getCachePath(batch[index] ?? ''), embedding);
    }
  }
}

/** Throws unless `text` was passed to `cacheEmbeddings`. */
export function readCachedEmbedding(text: string): Embedding {
  return new Float32Array(Uint8Array.from(readFileSync(getCachePath(text))).buffer);
}
