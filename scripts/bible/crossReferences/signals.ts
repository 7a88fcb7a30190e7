import { tokenizeWords } from '@/services/bible/search/tokenizeWords';
import { getWordStem } from '@/services/bible/search/wordForms';

import type { VerseCorpus } from '../verseCorpus';
import {
  countDocumentFrequencies,
  createCosineSimilarity,
  type FeatureVector,
  type Signal,
} from './cosineSimilarity';
import type { CitationGroup, CitationSources, VerseNote } from './readCitations';

export type SignalName =
  'words' | 'phrases' | 'naveTopics' | 'scofieldTopics' | 'scofieldLinks' | 'translatorLinks';

const COMMON_WORD_FREQUENCY = 1000;

function toStems(text: string): string[] {
  // The New Testament quotes "Yahweh" as "the Lord".
  return tokenizeWords(text.replaceAll('Yahweh', 'Lord')).map(({ word }) => getWordStem(word));
}

/** Compares verses by their n-grams, except those made only of common words, such as "us the". */
function createSharedWording(verseStems: string[][], ngramLengths: number[]): Signal {
  const frequencies = countDocumentFrequencies(verseStems);
  const isDistinctive = (stem: string) => (frequencies.get(stem) ?? 0) < COMMON_WORD_FREQUENCY;
  const vectors = verseStems.map((stems) => {
    const vector: FeatureVector = new Map();
    for (const length of ngramLengths) {
      for (let start = 0; start + length <= stems.length; start++) {
        const ngram = stems.slice(start, start + length);
        if (length === 1 || ngram.some(isDistinctive)) vector.set(ngram.join(' '), 1);
      }
    }
    return vector;
  });
  return createCosineSimilarity(vectors);
}

/** Two verses are similar when the same groups cite them. A long range says less of each verse. */
function createCoCitation(verseCount: number, groups: CitationGroup[]): Signal {
  const vectors = Array.from({ length: verseCount }, (): FeatureVector => new Map());
  groups.forEach((group, groupIndex) => {
    if (group.length < 2) return;
    for (const citation of group) {
      for (const verseIndex of citation) {
        vectors[verseIndex]?.set(groupIndex, 1 / Math.sqrt(citation.length));
      }
    }
  });
  return createCosineSimilarity(vectors);
}

/** Links a verse and the verses that its note cites, in both directions. */
function createDirectLinks(verseCount: number, notes: VerseNote[]): Signal {
  const links = Array.from({ length: verseCount }, () => new Map<number, number>());
  for (const {
    source: [sourceIndex = 0],
    citations,
  } of notes) {
    for (const citation of citations) {
      for (const targetIndex of citation) {
        const strength = 1 / Math.sqrt(citation.length);
        links[sourceIndex]?.set(targetIndex, strength);
        links[targetIndex]?.set(sourceIndex, strength);
      }
    }
  }
  return (sourceIndex) => {
    const scores = new Float32Array(verseCount);
    for (const [targetIndex, strength] of links[sourceIndex] ?? []) scores[targetIndex] = strength;
    return scores;
  };
}

export function createSignals(
  { verses }: VerseCorpus,
  sources: CitationSources
): Record<SignalName, Signal> {
  const verseStems = verses.map(({ text }) => toStems(text));
  const scofieldGroups = sources.scofieldNotes.map(({ source, citations }) => [
    source,
    ...citations,
  ]);
  return {
    words: createSharedWording(verseStems, [1]),
    phrases: createSharedWording(verseStems, [2, 3]),
    naveTopics: createCoCitation(verses.length, sources.naveSubtopics),
    scofieldTopics: createCoCitation(verses.length, scofieldGroups),
    scofieldLinks: createDirectLinks(verses.length, sources.scofieldNotes),
    translatorLinks: createDirectLinks(verses.length, sources.translatorNotes),
  };
}
