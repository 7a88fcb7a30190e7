import { tokenizeWords } from '@/services/bible/search/tokenizeWords';
import { getWordStem } from '@/services/bible/search/wordForms';

import type { VerseCorpus } from '../verseCorpus';
import { createCosineSimilarity, type FeatureVector, type Signal } from './cosineSimilarity';
import type { CitationGroup, CitationSources, VerseNote } from './readCitations';

export type SignalName = 'words' | 'phrases' | 'naveTopics' | 'scofieldTopics' | 'directLinks';

function toStems(text: string): string[] {
  // The New Testament quotes "Yahweh" as "the Lord".
  return tokenizeWords(text.replaceAll('Yahweh', 'Lord')).map(({ word }) => getWordStem(word));
}

function toNgramVector(stems: string[], ngramLengths: number[]): FeatureVector {
  const vector: FeatureVector = new Map();
  for (const length of ngramLengths) {
    for (let start = 0; start + length <= stems.length; start++) {
      vector.set(stems.slice(start, start + length).join(' '), 1);
    }
  }
  return vector;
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
    words: createCosineSimilarity(verseStems.map((stems) => toNgramVector(stems, [1]))),
    phrases: createCosineSimilarity(verseStems.map((stems) => toNgramVector(stems, [2, 3]))),
    naveTopics: createCoCitation(verses.length, sources.naveSubtopics),
    scofieldTopics: createCoCitation(verses.length, scofieldGroups),
    directLinks: createDirectLinks(verses.length, [
      ...sources.scofieldNotes,
      ...sources.translatorNotes,
    ]),
  };
}
