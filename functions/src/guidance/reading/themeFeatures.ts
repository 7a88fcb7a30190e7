import type { FeatureVector } from '../../language/linearModel';
import { createFeatureGroup, listWordNgrams } from '../../language/ngramFeatures';
import { matchConcepts } from './concepts';
import { type ParsedSentence, type ParsedToken } from './grammar/parseEntry';

// themeModel.generated.json depends on these features and on the lexicons: retrain after a change.

/** Relative to the n-gram groups, which have unit norm. */
const GRAMMAR_SCALE = 0.6;

export function extractWordFeatures(sentences: ParsedSentence[]): FeatureVector {
  const allTokens = sentences.flatMap(({ tokens }) => tokens);
  const matches = sentences.flatMap(({ tokens }) => matchConcepts(tokens));
  const lemmas = allTokens.map(({ lemma }) => lemma);
  const ngrams = sentences.flatMap(({ tokens }) => listWordNgrams(tokens.map(generalizeToken), 2));
  const roles = allTokens.map((token) => `${getRole(token)} ${generalizeToken(token)}`);
  const concepts = matches.map(({ label }) => `${label.topic}.${label.name}`);
  const topics = matches.map(({ label, head }) => `${getRole(head)} ${label.topic}`);
  const grammarFeatures = [
    ...createFeatureGroup('r', roles),
    ...createFeatureGroup('concept', concepts),
    ...createFeatureGroup('topic', topics),
  ];
  return new Map([
    ...createFeatureGroup('l', lemmas),
    ...createFeatureGroup('n', ngrams),
    ...grammarFeatures.map(([name, value]) => [name, value * GRAMMAR_SCALE] as const),
  ]);
}

function generalizeToken({ classes, lemma }: ParsedToken): string {
  return classes[0] ?? lemma;
}

function getRole({ actor, isNegated }: ParsedToken): string {
  const side = actor === 'unstated' ? 'writer' : actor;
  return isNegated ? `${side}-not` : side;
}
