// Usage: npx tsx scripts/bible/buildCrossReferences.ts
import { BOOKS } from '@/core/bible/books';
import { formatOsisVerse } from '@/core/bible/osis';

import { measureProminence } from './crossReferences/prominence';
import { readCitationSources } from './crossReferences/readCitations';
import { selectCrossReferences } from './crossReferences/selectCrossReferences';
import { createSignals } from './crossReferences/signals';
import { loadVerseCorpus, type CorpusVerse } from './verseCorpus';
import { writeBibleAsset } from './writeBibleAsset';

const MAX_PROMINENCE_DIGIT = 9;

/** Writes one string for each chapter, with one digit for each verse. Search ranks by it. */
function writeProminence(verses: CorpusVerse[], prominence: number[]): void {
  const digitsByBook: Record<string, string[]> = {};
  verses.forEach(({ bookId, chapter, verse }, verseIndex) => {
    const chapters = (digitsByBook[bookId] ??= []);
    const digit = Math.round(MAX_PROMINENCE_DIGIT * (prominence[verseIndex] ?? 0));
    // Padding keeps later digits aligned after an omitted verse.
    chapters[chapter - 1] = (chapters[chapter - 1] ?? '').padEnd(verse - 1, '0') + digit;
  });
  writeBibleAsset('prominence.generated.json', digitsByBook);
}

function writeCrossReferences(verses: CorpusVerse[], relatedVerses: CorpusVerse[][]): void {
  for (const { id } of BOOKS) {
    const entries = verses.flatMap(({ bookId, chapter, verse }, verseIndex) => {
      const targets = relatedVerses[verseIndex] ?? [];
      if (bookId !== id || targets.length === 0) return [];
      return [[`${chapter}.${verse}`, targets.map(formatOsisVerse)] as const];
    });
    writeBibleAsset(`cross-references/${id}.json`, Object.fromEntries(entries));
  }
}

async function buildCrossReferences(): Promise<void> {
  const corpus = await loadVerseCorpus();
  const { verses } = corpus;
  const sources = readCitationSources(corpus);
  const prominence = measureProminence(verses.length, sources);
  writeProminence(verses, prominence);
  writeCrossReferences(
    verses,
    selectCrossReferences(verses, createSignals(corpus, sources), prominence)
  );
  console.log(`Wrote ${BOOKS.length} files to assets/bible/cross-references`);
}

void buildCrossReferences();
