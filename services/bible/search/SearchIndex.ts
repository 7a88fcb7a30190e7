import type { BookId } from '@/core/bible/books';
import type { ChapterText } from '@/core/bible/bookText';
import type { VerseReference } from '@/core/bible/reference';

import { tokenizeWords } from './tokenizeWords';
import { getWordStem } from './wordForms';

export interface IndexedWord {
  id: number;
  spelling: string;
  stem: string;
  /** Ascending indexes into `SearchIndex.verses`. */
  verseIndexes: number[];
}

export interface IndexedVerse extends VerseReference {
  text: string;
  /** How often study works cite the verse, from 0 to 9. */
  prominence: number;
  /** One array a chapter saves memory. The verse is `wordStart` up to, excluding, `wordEnd`. */
  chapterWordIds: Uint16Array;
  wordStart: number;
  wordEnd: number;
}

/** An inverted index of verses that also keeps their word order. */
export class SearchIndex {
  readonly verses: IndexedVerse[] = [];
  readonly words: IndexedWord[] = [];
  private readonly wordsBySpelling = new Map<string, IndexedWord>();
  private readonly wordsByStem = new Map<string, IndexedWord[]>();

  findWord(spelling: string): IndexedWord | undefined {
    return this.wordsBySpelling.get(spelling);
  }

  findWordsWithStem(stem: string): IndexedWord[] {
    return this.wordsByStem.get(stem) ?? [];
  }

  /** `prominenceDigits` has one digit for each verse of the chapter. */
  addChapter(
    bookId: BookId,
    chapter: number,
    { verses }: ChapterText,
    prominenceDigits: string
  ): void {
    const tokenizedVerses = verses.map((text) => ({ text, tokens: tokenizeWords(text ?? '') }));
    const wordCount = tokenizedVerses.reduce((sum, { tokens }) => sum + tokens.length, 0);
    const chapterWordIds = new Uint16Array(wordCount);
    let wordEnd = 0;
    tokenizedVerses.forEach(({ text, tokens }, index) => {
      if (text === null) return;
      const wordStart = wordEnd;
      for (const { word } of tokens) {
        chapterWordIds[wordEnd++] = this.addOccurrence(word, this.verses.length).id;
      }
      const verse = index + 1;
      const prominence = Number(prominenceDigits.charAt(index));
      this.verses.push({
        bookId,
        chapter,
        verse,
        text,
        prominence,
        chapterWordIds,
        wordStart,
        wordEnd,
      });
    });
  }

  private addOccurrence(spelling: string, verseIndex: number): IndexedWord {
    let word = this.findWord(spelling);
    if (!word) {
      word = { id: this.words.length, spelling, stem: getWordStem(spelling), verseIndexes: [] };
      this.words.push(word);
      this.wordsBySpelling.set(spelling, word);
      this.wordsByStem.set(word.stem, [...this.findWordsWithStem(word.stem), word]);
    }
    const { verseIndexes } = word;
    if (verseIndexes[verseIndexes.length - 1] !== verseIndex) verseIndexes.push(verseIndex);
    return word;
  }
}
