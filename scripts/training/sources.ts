import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadBook } from '@/assets/bible';
import { loadThemeContent } from '@/assets/guidance';
import { BOOKS } from '@/core/bible/books';
import { THEME_IDS, type ThemeId } from '@/core/guidance/themes';
import { isAbuseTheme } from '@/functions/src/guidance/reading/stance';
import { resolveFromRoot } from '../support/paths';

const EXAMPLES_DIRECTORY = resolveFromRoot('scripts/training/examples');

export type TextExample = { text: string; label: string; weight: number };

export function labelExamples(texts: string[], label: string, weight = 1): TextExample[] {
  return texts.map((text) => ({ text, label, weight }));
}

/** Returns the lines of each text file in examples/`directory` whose name starts with `prefix`. */
export function readExamples(directory: string, prefix = ''): string[] {
  const directoryPath = path.join(EXAMPLES_DIRECTORY, directory);
  return readdirSync(directoryPath)
    .filter((fileName) => fileName.startsWith(prefix) && fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) => readFileSync(path.join(directoryPath, fileName), 'utf8').split('\n'))
    .filter((line) => line.trim() !== '' && !line.startsWith('#'));
}

export function readThemeExamples(theme: ThemeId): string[] {
  return [
    ...(isAbuseTheme(theme) ? readExamples(`abuse/${theme}`) : readExamples('themes', `${theme}.`)),
    ...readExamples('themes-extra', `${theme}.`),
  ];
}

export async function loadWallLines(): Promise<string[]> {
  const themes = await Promise.all(THEME_IDS.map(loadThemeContent));
  return themes.flatMap(({ wallLines }) => wallLines);
}

export async function loadVerses(): Promise<string[]> {
  const books = await Promise.all(BOOKS.map(({ id }) => loadBook(id)));
  return books
    .flatMap(({ chapters }) => chapters.flatMap(({ verses }) => verses))
    .filter((verse) => verse !== null);
}
