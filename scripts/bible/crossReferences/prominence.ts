import type { CitationSources } from './readCitations';

// Nave's short entries index people and places, which would promote every genealogy.
const FULL_WEIGHT_GROUP_SIZE = 20;

/** Returns how often the study works cite each verse, on a logarithmic scale from 0 to 1. */
export function measureProminence(verseCount: number, sources: CitationSources): number[] {
  const citationCounts = new Array<number>(verseCount).fill(0);
  const groups = [...sources.naveSubtopics, ...sources.scofieldNotes.map((note) => note.citations)];
  for (const group of groups) {
    const groupWeight = Math.min(1, group.length / FULL_WEIGHT_GROUP_SIZE);
    for (const citation of group) {
      for (const verseIndex of citation) {
        citationCounts[verseIndex] =
          (citationCounts[verseIndex] ?? 0) + groupWeight / Math.sqrt(citation.length);
      }
    }
  }
  const maxCount = Math.max(...citationCounts);
  return citationCounts.map((count) => Math.log1p(count) / Math.log1p(maxCount));
}
