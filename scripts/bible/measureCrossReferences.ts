// Usage: npx tsx scripts/bible/measureCrossReferences.ts YARDSTICK.tsv
// The file has a header row, then an OSIS verse and a related OSIS verse or range on each line.
import { readFileSync } from 'node:fs';

import { loadCrossReferences } from '@/services/bible/crossReferences';

import { isSameChapter, loadVerseCorpus, type CorpusVerse, type VerseCorpus } from './verseCorpus';

const MEASURED_REFERENCE_COUNT = 5;

type YardstickEntry = [source: CorpusVerse, expectedTargets: Set<CorpusVerse>];

function findVerses(corpus: VerseCorpus, osis: string): CorpusVerse[] {
  return corpus.findVerseIndexes(osis).flatMap((index) => corpus.verses[index] ?? []);
}

function readYardstick(corpus: VerseCorpus, yardstickPath: string): YardstickEntry[] {
  const targetsBySource = new Map<CorpusVerse, Set<CorpusVerse>>();
  for (const line of readFileSync(yardstickPath, 'utf8').trim().split(/\r?\n/).slice(1)) {
    const [sourceOsis = '', targetOsis = ''] = line.split('\t');
    const [source] = findVerses(corpus, sourceOsis);
    if (!source) throw new Error(`Yardstick verse "${sourceOsis}" does not resolve`);
    const targets = [...(targetsBySource.get(source) ?? []), ...findVerses(corpus, targetOsis)];
    targetsBySource.set(source, new Set(targets));
  }
  return [...targetsBySource];
}

function printRatio(label: string, count: number, total: number): void {
  console.log(`${label}: ${((100 * count) / total).toFixed(1)}% (${count} of ${total})`);
}

async function printPrecision(
  label: string,
  corpus: VerseCorpus,
  entries: YardstickEntry[]
): Promise<void> {
  let hitCount = 0;
  for (const [source, expectedTargets] of entries) {
    hitCount += (await loadCrossReferences(source))
      .flatMap((osis) => findVerses(corpus, osis))
      .filter((target) => !isSameChapter(target, source))
      .slice(0, MEASURED_REFERENCE_COUNT)
      .filter((target) => expectedTargets.has(target)).length;
  }
  printRatio(label, hitCount, entries.length * MEASURED_REFERENCE_COUNT);
}

async function measureCrossReferences(yardstickPath: string | undefined): Promise<void> {
  if (!yardstickPath) throw new Error('Expected the path of a yardstick TSV file as the argument');
  const corpus = await loadVerseCorpus();
  const entries = readYardstick(corpus, yardstickPath);

  const referenceLists = await Promise.all(corpus.verses.map(loadCrossReferences));
  const coveredCount = referenceLists.filter(({ length }) => length > 0).length;
  printRatio('Verses with cross-references', coveredCount, corpus.verses.length);

  const selectHalf = (parity: number) => entries.filter((_, index) => index % 2 === parity);
  await printPrecision('Precision at 5, whole yardstick', corpus, entries);
  await printPrecision('Precision at 5, tuning half', corpus, selectHalf(0));
  await printPrecision('Precision at 5, held-out half', corpus, selectHalf(1));
}

void measureCrossReferences(process.argv[2]);
