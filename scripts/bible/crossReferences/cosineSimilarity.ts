/** Maps each feature of one verse to its strength. */
export type FeatureVector = Map<string | number, number>;

/** Returns a score for every verse, by index, against the verse `sourceIndex`. */
export type Signal = (sourceIndex: number) => Float32Array;

interface Posting {
  verseIndex: number;
  weight: number;
}

// A feature of more verses than this, such as the word "and", relates none of them.
const MAX_DOCUMENT_FREQUENCY = 5000;

export function countDocumentFrequencies<Feature>(
  documents: Iterable<Feature>[]
): Map<Feature, number> {
  const frequencies = new Map<Feature, number>();
  for (const feature of documents.flatMap((features) => [...new Set(features)])) {
    frequencies.set(feature, (frequencies.get(feature) ?? 0) + 1);
  }
  return frequencies;
}

function applyTfIdf(vectors: FeatureVector[]): FeatureVector[] {
  const documentFrequencies = countDocumentFrequencies(vectors.map((vector) => vector.keys()));
  return vectors.map((vector) => {
    const entries = [...vector]
      .map(([feature, strength]) => {
        const frequency = documentFrequencies.get(feature) ?? 1;
        return { feature, frequency, weight: strength * Math.log(vectors.length / frequency) };
      })
      .filter(({ frequency }) => frequency > 1 && frequency <= MAX_DOCUMENT_FREQUENCY);
    const norm = Math.hypot(...entries.map(({ weight }) => weight));
    return new Map(entries.map(({ feature, weight }) => [feature, weight / norm]));
  });
}

/** Creates the TF-IDF cosine similarity of `vectors`, which holds one vector for each verse. */
export function createCosineSimilarity(vectors: FeatureVector[]): Signal {
  const unitVectors = applyTfIdf(vectors);
  const postingsByFeature = new Map<string | number, Posting[]>();
  unitVectors.forEach((vector, verseIndex) => {
    for (const [feature, weight] of vector) {
      const postings = postingsByFeature.get(feature) ?? [];
      postings.push({ verseIndex, weight });
      postingsByFeature.set(feature, postings);
    }
  });

  return (sourceIndex) => {
    const scores = new Float32Array(vectors.length);
    for (const [feature, sourceWeight] of unitVectors[sourceIndex] ?? []) {
      for (const { verseIndex, weight } of postingsByFeature.get(feature) ?? []) {
        scores[verseIndex] = (scores[verseIndex] ?? 0) + sourceWeight * weight;
      }
    }
    return scores;
  };
}
