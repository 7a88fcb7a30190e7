import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { embedText } from '@/functions/src/screening/content/sentenceEncoder';
import { resolveFromRoot } from '../../support/paths';

const CACHE_DIRECTORY = resolveFromRoot('.build/embeddings');

/** Embedding takes most of the training time. Delete the cache after changing `embedText`. */
export async function embedWithCache(text: string): Promise<number[]> {
  const filePath = path.join(CACHE_DIRECTORY, createHash('sha256').update(text).digest('hex'));
  if (existsSync(filePath)) return JSON.parse(readFileSync(filePath, 'utf8'));
  const embedding = await embedText(text);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(filePath, JSON.stringify(embedding));
  return embedding;
}
