import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadBook } from '@/assets/bible';
import { BOOKS } from '@/core/bible/books';
import { resolveFromRoot } from '../../support/paths';
import { isHeldOut, readPublicRows, type PublicRow } from '../publicData';

const EXAMPLES_DIRECTORY = resolveFromRoot('scripts/training/examples');
const OUTPUT_DIRECTORY = resolveFromRoot('functions/src/screening');

/** Returns the lines of each text file in examples/`directory` whose name starts with `prefix`. */
export function readExamples(directory: string, prefix = ''): string[] {
  const directoryPath = path.join(EXAMPLES_DIRECTORY, directory);
  return readdirSync(directoryPath)
    .filter((fileName) => fileName.startsWith(prefix) && fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) => readFileSync(path.join(directoryPath, fileName), 'utf8').split('\n'))
    .filter((line) => line.trim() !== '' && !line.startsWith('#'));
}

export function readTrainingRows(...source: Parameters<typeof readPublicRows>): PublicRow[] {
  return readPublicRows(...source).filter(({ text }) => !isHeldOut(text));
}

export async function loadVerses(): Promise<string[]> {
  const books = await Promise.all(BOOKS.map(({ id }) => loadBook(id)));
  return books
    .flatMap(({ chapters }) => chapters.flatMap(({ verses }) => verses))
    .filter((verse) => verse !== null);
}

/** `relativePath` is relative to functions/src/screening. */
export function writeGeneratedFile(relativePath: string, content: object): void {
  const json = JSON.stringify(content);
  writeFileSync(path.join(OUTPUT_DIRECTORY, relativePath), `${json}\n`);
  console.log(`Wrote ${relativePath} (${Math.round(json.length / 1000)} kB)`);
}
