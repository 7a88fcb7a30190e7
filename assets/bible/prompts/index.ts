import type { BookId } from '@/core/bible/books';

import bookOutlines from './bookOutlines.json';
import kindPrompts from './kindPrompts.json';
import passagePrompts from './passagePrompts.json';

/**
 * Keys are canonical references without the book name: "5", "5-7" or "5:1-12". Two ranges of one
 * map are either disjoint or nested.
 */
export type RangeMap = Record<string, string>;

export interface BookOutline {
  /** One sentence that precedes any prompt from `KIND_PROMPTS`, so it must suit every chapter. */
  introduction: string;
  /** The kind of every verse outside `kindsByRange`. */
  defaultKind: string;
  kindsByRange: RangeMap;
}

export const BOOK_OUTLINES: Record<BookId, BookOutline> = bookOutlines;

/** Interchangeable prompts for each kind of text, such as "genealogy" or "lament". */
export const KIND_PROMPTS: Record<string, string[]> = kindPrompts;

/** Prompts written for one passage. They take precedence over `KIND_PROMPTS`. */
export const PASSAGE_PROMPTS: Partial<Record<BookId, RangeMap>> = passagePrompts;
