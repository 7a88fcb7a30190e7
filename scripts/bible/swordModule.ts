import { execFileSync } from 'node:child_process';

import { BOOKS } from '@/core/bible/books';
import type { VerseReference } from '@/core/bible/reference';

export const BIBLE_MODULE = 'engWEB2015eb';

const MAX_OUTPUT_BYTES = 128 * 1024 * 1024;
const VERSE_KEY = /^(.+) (\d+):(\d+)$/;

export interface ModuleEntry {
  key: string;
  markup: string;
}

/** `verse` is 0 for the markup that precedes a chapter's first verse. */
export interface VerseEntry extends VerseReference {
  markup: string;
}

/** Exports an installed SWORD module with `mod2imp`, from Debian's libsword-utils. */
export function readModuleEntries(moduleName: string): ModuleEntry[] {
  const output = execFileSync('mod2imp', [moduleName], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return output
    .split(/^\$\$\$/m)
    .slice(1)
    .map((record) => {
      const [key = '', ...lines] = record.split('\n');
      return { key, markup: lines.join(' ').trim() };
    });
}

function toBookName(swordName: string): string {
  return swordName
    .replace(/^I{1,3}(?= )/, (numeral) => String(numeral.length))
    .replace('Revelation of John', 'Revelation');
}

/** Returns the entries of a verse-keyed module that belong to a chapter of the 66 books. */
export function readVerseEntries(moduleName: string): VerseEntry[] {
  return readModuleEntries(moduleName).flatMap(({ key, markup }) => {
    const [, swordName = '', chapter, verse] = VERSE_KEY.exec(key) ?? [];
    const bookName = toBookName(swordName);
    const book = BOOKS.find(({ name }) => name === bookName);
    if (!book || chapter === '0') return [];
    return [{ bookId: book.id, chapter: Number(chapter), verse: Number(verse), markup }];
  });
}
