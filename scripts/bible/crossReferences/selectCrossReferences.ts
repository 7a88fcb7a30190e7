import { MAX_CROSS_REFERENCES } from '@/services/bible/crossReferences';

import { isSameChapter, type CorpusVerse } from '../verseCorpus';
import type { Signal } from './cosineSimilarity';
import type { SignalName } from './signals';

// The weights are rounded from a fit on the tuning half of the yardstick; see docs/bible.md.
const SIGNAL_WEIGHTS: [SignalName, number][] = [
  ['words', 4],
  ['phrases', 2],
  ['naveTopics', 2.5],
  ['scofieldTopics', 1],
  ['scofieldLinks', 0.3],
  // Not fitted: these notes name the source of a quotation, which a reader expects to see.
  ['translatorLinks', 2],
];
const PROMINENCE_WEIGHT = 1.5;
const CONTEXT_WEIGHT = 0.1;
const HUBNESS_WEIGHT = 0.6;

const MIN_SIMILARITY = 2;
const MAX_REFERENCES_PER_CHAPTER = 2;
const CANDIDATE_COUNT = 60;
const HUBNESS_SAMPLE_SIZE = 20;

interface Candidate {
  verseIndex: number;
  verse: CorpusVerse;
  similarity: number;
  score: number;
}

interface Neighborhood {
  candidates: Candidate[];
  /** High for a formulaic verse that resembles many others, and so says little about any. */
  hubness: number;
}

function combineSignals(
  signals: Record<SignalName, Signal>,
  sourceIndex: number,
  verseCount: number
): Float32Array {
  const similarities = new Float32Array(verseCount);
  for (const [name, weight] of SIGNAL_WEIGHTS) {
    const scores = signals[name](sourceIndex);
    for (let index = 0; index < verseCount; index++) {
      const score = scores[index];
      // The square root favours agreement among signals over one strong signal.
      if (score) similarities[index] = (similarities[index] ?? 0) + weight * Math.sqrt(score);
    }
  }
  return similarities;
}

function findNeighborhood(
  verses: CorpusVerse[],
  source: CorpusVerse,
  similarities: Float32Array,
  prominence: number[]
): Neighborhood {
  const similarVerses: Candidate[] = [];
  verses.forEach((verse, verseIndex) => {
    const similarity = similarities[verseIndex] ?? 0;
    if (similarity < MIN_SIMILARITY || verse === source) return;
    const context = (similarities[verseIndex - 1] ?? 0) + (similarities[verseIndex + 1] ?? 0);
    const score =
      similarity + CONTEXT_WEIGHT * context + PROMINENCE_WEIGHT * (prominence[verseIndex] ?? 0);
    similarVerses.push({ verseIndex, verse, similarity, score });
  });

  const hubness = similarVerses
    .map(({ similarity }) => similarity - MIN_SIMILARITY)
    .sort((first, second) => second - first)
    .slice(0, HUBNESS_SAMPLE_SIZE)
    .reduce((sum, excess) => sum + excess / HUBNESS_SAMPLE_SIZE, 0);
  // The reader already has the verse's own chapter on screen.
  const candidates = similarVerses
    .filter(({ verse }) => !isSameChapter(verse, source))
    .sort((first, second) => second.score - first.score)
    .slice(0, CANDIDATE_COUNT);
  return { candidates, hubness };
}

/** Takes the best candidates, skipping any from a passage that is already represented. */
function takeDistinctPassages(rankedCandidates: Candidate[]): CorpusVerse[] {
  const selected: Candidate[] = [];
  for (const candidate of rankedCandidates) {
    const sameChapter = selected.filter(({ verse }) => isSameChapter(verse, candidate.verse));
    const isAdjacent = sameChapter.some(
      ({ verseIndex }) => Math.abs(verseIndex - candidate.verseIndex) === 1
    );
    if (!isAdjacent && sameChapter.length < MAX_REFERENCES_PER_CHAPTER) selected.push(candidate);
  }
  return selected.slice(0, MAX_CROSS_REFERENCES).map(({ verse }) => verse);
}

/** Returns, for each of `verses`, its related verses, best first. */
export function selectCrossReferences(
  verses: CorpusVerse[],
  signals: Record<SignalName, Signal>,
  prominence: number[]
): CorpusVerse[][] {
  const neighborhoods = verses.map((source, sourceIndex) =>
    findNeighborhood(
      verses,
      source,
      combineSignals(signals, sourceIndex, verses.length),
      prominence
    )
  );
  const getFinalScore = ({ score, verseIndex }: Candidate) =>
    score - HUBNESS_WEIGHT * (neighborhoods[verseIndex]?.hubness ?? 0);
  return neighborhoods.map(({ candidates }) =>
    takeDistinctPassages(
      candidates.sort((first, second) => getFinalScore(second) - getFinalScore(first))
    )
  );
}
