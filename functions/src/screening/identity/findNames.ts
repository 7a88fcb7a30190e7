import type { Span } from '@/core/wall/contactDetailsSpans';
import type { LinearModel } from '../../language/linearModel';
import { isReligiousReference } from './biblicalContext';
import { isUsedAsName } from './isUsedAsName';
import {
  endsNounPhrase,
  followsDeterminer,
  followsPlacePreposition,
  isMedicalCondition,
} from './nameContext';
import type { Token } from './tokens';
import { FUNCTION_WORDS, MODAL_VERBS } from './wordLists';

/** True if `next` is a middle name, an initial or a surname after the name part `token`. */
function continuesName(token: Token, next: Token): boolean {
  const gap = token.after.slice(0, next.start - token.end);
  const isAdjacent = gap === ' ' || gap === '-' || (gap === '. ' && token.word.length === 1);
  if (!isAdjacent || next.kind === 'neutral' || FUNCTION_WORDS.has(next.word)) return false;
  if (gap === '-') return true;
  if (next.isCapitalised) return gap !== '. ' || next.kind !== 'word' || next.isSurname;
  if (next.kind === 'name' || next.kind === 'unknown') return next.isSurname || !next.resemblesWord;
  return !token.isCapitalised && next.isSurname && endsNounPhrase(next);
}

/** True if two words that might each be something else form a full name: "Grace Okoye". */
function startsFullName(token: Token, next: Token | undefined): boolean {
  if (!next || token.kind === 'neutral' || token.kind === 'word' || token.isAcronym) return false;
  if (!continuesName(token, next) || next.isPlaceOrGroup || next.kind === 'contextName')
    return false;
  if (followsDeterminer(token) || followsPlacePreposition(token)) return false;
  // "May Sarah recover" and "Will Peter come home?" start with a verb.
  if (MODAL_VERBS.has(token.word) && (token.startsSentence || !token.isCapitalised)) return false;
  if (token.isCapitalised && next.isCapitalised) {
    return next.kind !== 'word' || next.isSurname || next.word.length === 1;
  }
  return (
    next.kind !== 'word' && next.word.length > 2 && (token.kind !== 'unknown' || next.isSurname)
  );
}

/** Returns the span of each person's full name. */
export function findNames(tokens: Token[], biblicalModel: LinearModel): Span[] {
  const names: Token[][] = [];
  tokens.forEach((token, index) => {
    const currentName = names.at(-1);
    const previous = tokens[index - 1];
    if (previous && currentName?.includes(previous) && continuesName(previous, token)) {
      currentName.push(token);
    } else if (
      !isMedicalCondition(token) &&
      (isUsedAsName(token) || startsFullName(token, tokens[index + 1]))
    ) {
      names.push([token]);
    }
  });
  return names.flatMap(([first, ...rest]) => {
    if (!first || isReligiousReference([first, ...rest], tokens, biblicalModel)) return [];
    return [{ start: first.start, end: (rest.at(-1) ?? first).end }];
  });
}
