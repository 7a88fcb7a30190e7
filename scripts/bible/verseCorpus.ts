import { loadPassageVerses } from '@/assets/bible';
import { BOOKS } from '@/core/bible/books';
import { formatOsisVerse, parseOsisReference } from '@/core/bible/osis';
import type { VerseReference } from '@/core/bible/reference';
import { findRelocatedVerse } from '@/core/bible/relocatedVerses';

export interface CorpusVerse extends VerseReference {
  text: string;
}

export interface VerseCorpus {
  /** Every verse in canonical order. The scripts identify a verse by its index here. */
  verses: CorpusVerse[];
  /** Returns the indexes of an OSIS verse or verse range, or none if it does not resolve. */
  findVerseIndexes(osis: string): number[];
}

export async function loadVerseCorpus(): Promise<VerseCorpus> {
  const verses: CorpusVerse[] = [];
  for (const { id: bookId, chapterCount } of BOOKS) {
    const bookVerses = await loadPassageVerses({ bookId, chapter: 1, endChapter: chapterCount });
    verses.push(...bookVerses.map((verse) => ({ bookId, ...verse })));
  }
  const indexesByOsis = new Map(verses.map((verse, index) => [formatOsisVerse(verse), index]));

  function findVerseIndex(reference: VerseReference): number | undefined {
    return indexesByOsis.get(formatOsisVerse(findRelocatedVerse(reference) ?? reference));
  }

  function findVerseIndexes(osis: string): number[] {
    const reference = parseOsisReference(osis);
    if (reference?.verse === undefined) return [];
    const { bookId, chapter, verse, endChapter = chapter, endVerse = verse } = reference;
    const start = findVerseIndex({ bookId, chapter, verse });
    const end = findVerseIndex({ bookId, chapter: endChapter, verse: endVerse });
    if (start === undefined || end === undefined) return [];
    return Array.from({ length: end - start + 1 }, (_, offset) => start + offset);
  }

  return { verses, findVerseIndexes };
}

export function isSameChapter(first: VerseReference, second: VerseReference): boolean {
  return first.bookId === second.bookId && first.chapter === second.chapter;
}
