import { loadPassageText } from '@/assets/bible';
import { CROSS_REFERENCE_IMPORTS } from '@/assets/bible/crossReferenceImports';
import { BOOKS } from '@/core/bible/books';
import { formatOsisVerse } from '@/core/bible/osis';
import { formatReference, parseCanonicalReference } from '@/core/bible/reference';
import { loadVerseCorpus } from '@/scripts/bible/verseCorpus';

import { loadRelatedPassages, MAX_CROSS_REFERENCES } from './crossReferences';

describe('the bundled cross-references', () => {
  const entries = [];
  let verseIds;

  beforeAll(async () => {
    verseIds = new Set((await loadVerseCorpus()).verses.map(formatOsisVerse));
    for (const { id } of BOOKS) {
      const { default: table } = await CROSS_REFERENCE_IMPORTS[id]();
      for (const [key, targets] of Object.entries(table))
        entries.push({ source: `${id}.${key}`, targets });
    }
  });

  test('all resolve', () => {
    const references = entries.flatMap(({ source, targets }) => [source, ...targets]);
    expect(references.filter((osis) => !verseIds.has(osis))).toEqual([]);
  });

  test('cover at least 90% of verses', () => {
    const coveredCount = entries.filter(({ targets }) => targets.length > 0).length;
    expect(coveredCount / verseIds.size).toBeGreaterThanOrEqual(0.9);
  });

  test('stay within the limit for each verse', () => {
    expect(entries.filter(({ targets }) => targets.length > MAX_CROSS_REFERENCES)).toEqual([]);
  });

  test('repeat neither a target nor the source', () => {
    const hasDuplicate = ({ source, targets }) =>
      new Set([source, ...targets]).size <= targets.length;
    expect(entries.filter(hasDuplicate)).toEqual([]);
  });
});

describe('loadRelatedPassages', () => {
  test.each([
    ['Psalm 51:10', 'Ezekiel 36:26'],
    ['Matthew 27:46', 'Psalm 22:1'],
    ['Romans 1:17', 'Habakkuk 2:4'],
  ])('relates %s to %s, with its text', async (source, expected) => {
    const passages = await loadRelatedPassages(parseCanonicalReference(source));
    const passage = passages.find(({ reference }) => formatReference(reference) === expected);
    expect(passage?.text).toBe(await loadPassageText(expected));
  });

  test('returns none for an omitted verse', async () => {
    expect(await loadRelatedPassages({ bookId: 'Acts', chapter: 8, verse: 37 })).toEqual([]);
  });
});
