// Usage: npx tsx scripts/bible/buildBooks.ts
import { BOOKS } from '@/core/bible/books';
import type { BookText } from '@/core/bible/bookText';

import { correctVersification } from './correctVersification';
import { parseChapter } from './parseChapter';
import { BIBLE_MODULE, readVerseEntries } from './swordModule';
import { writeBibleAsset } from './writeBibleAsset';

const entries = readVerseEntries(BIBLE_MODULE).flatMap(correctVersification);

for (const { id, chapterCount } of BOOKS) {
  const bookEntries = entries.filter(({ bookId }) => bookId === id);
  const bookText: BookText = {
    chapters: Array.from({ length: chapterCount }, (_, index) =>
      parseChapter(bookEntries.filter(({ chapter }) => chapter === index + 1))
    ),
  };
  writeBibleAsset(`books/${id}.json`, bookText);
}
console.log(`Wrote ${BOOKS.length} files to assets/bible/books`);
