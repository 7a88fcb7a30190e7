import type { FeatureVector } from '../../language/linearModel';
import { createFeatureGroup, listWordNgrams } from '../../language/ngramFeatures';
import { matchConcepts } from './concepts';
import type { ParsedSentence, ParsedToken } from './grammar/parseEntry';

// themeModel.generated.json depends on these features and on the lexicons: retrain after a change.
export function extractThemeFeatures(sentences: ParsedSentence[]): FeatureVector {
  const allTokens = sentences.flatMap(({ tokens }) => tokens);
  const matches = sentences.flatMap(({ tokens }) => matchConcepts(tokens));
  const namesByGroup = {
    word: allTokens.map(({ lemma }) => lemma),
    pair: sentences.flatMap(({ tokens }) => listWordNgrams(tokens.map(generalizeToken), 2)),
    role: allTokens.map((token) => `${getRole(token)} ${generalizeToken(token)}`),
    concept: matches.map(({ label }) => `${label.topic}.${label.name}`),
    topic: matches.map(({ label, head }) => `${getRole(head)} ${label.topic}`),
  };
  return new Map(
    Object.entries(namesByGroup).flatMap(([group, names]) => [...createFeatureGroup(group, names)])
  );
}

function generalizeToken({ classes, lemma }: ParsedToken): string {
  return classes[0] ?? lemma;
}

function getRole({ actor, isNegated }: ParsedToken): string {
  const side = actor === 'unstated' ? 'writer' : actor;
  return isNegated ? `${side}-not` : side;
}
