import type { PassageReference } from './reference';

/** USFM markers: paragraph, list item, two poetry levels, Selah and stanza break. */
export type TextMarker = 'p' | 'li' | 'q1' | 'q2' | 'qs' | 'b';

/** USFM markers: Psalm title, acrostic letter, speaker and division of the Psalter. */
export type HeadingMarker = 'd' | 'qa' | 'sp' | 'ms';

/** A layout instruction that applies at character `offset` of `verse`. */
export type LayoutMark =
  | [marker: TextMarker, verse: number, offset: number]
  | [marker: HeadingMarker, verse: number, offset: number, heading: string];

export interface ChapterText {
  /** Verse n is at index n - 1. `null` is a verse that this translation omits. */
  verses: (string | null)[];
  /** In reading order. `layOutChapter` turns them into blocks. */
  marks: LayoutMark[];
}

export interface BookText {
  /** Chapter n is at index n - 1. */
  chapters: ChapterText[];
}

export interface PassageVerse {
  chapter: number;
  verse: number;
  text: string;
}

/** Returns the verses of `reference` without omitted ones, or null if either end does not exist. */
export function selectVerses(book: BookText, reference: PassageReference): PassageVerse[] | null {
  const { chapter: startChapter, verse: startVerse = 1, endChapter = startChapter } = reference;
  const firstChapterVerses = book.chapters[startChapter - 1]?.verses;
  const lastChapterVerses = book.chapters[endChapter - 1]?.verses;
  if (!firstChapterVerses || !lastChapterVerses) return null;

  const endVerse = reference.endVerse ?? reference.verse ?? lastChapterVerses.length;
  if (firstChapterVerses[startVerse - 1] === undefined) return null;
  if (lastChapterVerses[endVerse - 1] === undefined) return null;

  return book.chapters.slice(startChapter - 1, endChapter).flatMap(({ verses }, chapterOffset) => {
    const chapter = startChapter + chapterOffset;
    return verses.flatMap((text, verseIndex) => {
      const verse = verseIndex + 1;
      const isBeforeStart = chapter === startChapter && verse < startVerse;
      const isAfterEnd = chapter === endChapter && verse > endVerse;
      return text === null || isBeforeStart || isAfterEnd ? [] : [{ chapter, verse, text }];
    });
  });
}
