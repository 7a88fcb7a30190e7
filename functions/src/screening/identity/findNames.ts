import type { Span } from '@/core/wall/contactDetailsSpans';
import type { LinearModel } from '../../language/linearModel';
import { isReligiousReference } from './biblicalContext';
import {
  endsNounPhrase,
  followsDeterminer,
  followsHonorific,
  followsNamingPhrase,
  followsPlacePreposition,
  followsRelation,
  followsTitle,
  isDescribedAsPerson,
  isInApposition,
  isMedicalCondition,
  isPersonalObject,
  precedesVerb,
} from './nameContext';
import type { Token } from './tokens';
import { FUNCTION_WORDS, RELATIONS } from './wordLists';

const MIN_UNCUED_NAME_LENGTH = 4;
const MODAL_VERBS = new Set(['will', 'may']);

function isIntroduced(token: Token): boolean {
  return followsRelation(token) || followsTitle(token) || followsNamingPhrase(token);
}

/** For a word such as "Grace", "June" or "Georgia". */
function isNameByContext(token: Token): boolean {
  if (followsNamingPhrase(token) || followsHonorific(token)) return true;
  if (token.isCapitalised) return isInApposition(token) || isDescribedAsPerson(token);
  if (MODAL_VERBS.has(token.word) && !/^ (?:who|is|has|was)\b/.test(token.after)) return false;
  return isInApposition(token) || (isPersonalObject(token) && /^ who\b/.test(token.after));
}

/** For a word such as "Mark" or "Holly". */
function isWordUsedAsName(token: Token): boolean {
  if (isNameByContext(token)) return true;
  if (followsDeterminer(token) || /\b(?:his|thy|god'?s|lord'?s) $/.test(token.before)) return false;
  if (token.isCapitalised && !token.startsSentence) return true;
  if (token.startsSentence)
    return token.isCapitalised ? precedesVerb(token) : isDescribedAsPerson(token);
  return (
    !MODAL_VERBS.has(token.word) && /\bpray\w* for $/.test(token.before) && endsNounPhrase(token)
  );
}

/** For a word that the lexicon knows only as a given name. */
function isGivenNameUsedAsName(token: Token): boolean {
  if (isIntroduced(token)) return true;
  if (followsPlacePreposition(token) && !token.after.startsWith("'s")) return false;
  if (token.isCapitalised)
    return (
      !token.startsSentence ||
      !token.isLikelyTypo ||
      !/^ (?:i|my|me|you|for|the)\b/.test(token.after)
    );
  if (followsDeterminer(token) || token.word.length < 3) return false;
  if (isPersonalObject(token) && (endsNounPhrase(token) || !token.isLikelyTypo)) return true;
  if (token.isAcronym) return false;
  return (
    precedesVerb(token) || (token.word.length >= MIN_UNCUED_NAME_LENGTH && !token.isLikelyTypo)
  );
}

/** For a word in no list, which is a rare name, a rare place, a brand or a typing error. */
function isUnknownWordUsedAsName(token: Token, next: Token | undefined): boolean {
  if (followsNamingPhrase(token) || followsHonorific(token)) return true;
  if (token.isAcronym) return false;
  const isPlausible = token.isSurname || (!token.isLikelyTypo && token.word.length > 2);
  if (isIntroduced(token)) return token.isCapitalised || isPlausible;
  if (followsDeterminer(token) || followsPlacePreposition(token)) return false;
  if (!token.isCapitalised) {
    const isPrayedFor = /\bpray\w* (?:for|4) $/.test(token.before) && endsNounPhrase(token);
    return isPlausible && (isPrayedFor || isDescribedAsPerson(token));
  }
  const hasSurname = next !== undefined && next.isCapitalised && continuesName(token, next);
  if (hasSurname) return true;
  if (token.startsSentence)
    return token.isSurname || (isPlausible && (precedesVerb(token) || isDescribedAsPerson(token)));
  return isPlausible || isPersonalObject(token) || precedesVerb(token);
}

/** For a dictionary word, as in "Mrs Baker" or "my son River". */
function isDictionaryWordUsedAsName(token: Token): boolean {
  if (FUNCTION_WORDS.has(token.word) || RELATIONS.has(token.word)) return false;
  if (followsHonorific(token)) return token.word !== 'right';
  if (!token.isCapitalised) return token.isSurname && /\b(?:dr\.?|pastor) $/.test(token.before);
  if (token.word.length === 1) return false;
  // "Father Forgive me" and "my Father Almighty" address God.
  if (/\bfather $/.test(token.before)) return token.isSurname;
  return followsTitle(token) || followsNamingPhrase(token) || isInApposition(token);
}

function startsName(token: Token, next: Token | undefined): boolean {
  if (token.kind === 'neutral' || isMedicalCondition(token)) return false;
  if (token.kind === 'word') return isDictionaryWordUsedAsName(token);
  if (token.isCapitalised && followsTitle(token) && !/\b(?:father|miss) $/.test(token.before))
    return true;
  const hasSurname = next?.isSurname && !next.isPlaceOrGroup && continuesName(token, next);
  if (
    hasSurname &&
    (token.isCapitalised
      ? next.isCapitalised
      : next.kind !== 'word' && !MODAL_VERBS.has(token.word))
  )
    return true;
  if (token.kind === 'contextName' || token.isPlaceOrGroup) return isNameByContext(token);
  if (token.kind === 'wordName') return isWordUsedAsName(token);
  if (token.kind === 'name') return isGivenNameUsedAsName(token);
  return isUnknownWordUsedAsName(token, next);
}

/** True if `next` is a middle name, an initial or a surname after the name part `token`. */
function continuesName(token: Token, next: Token): boolean {
  const gap = token.after.slice(0, next.start - token.end);
  const isAdjacent = gap === ' ' || gap === '-' || (gap === '. ' && token.word.length === 1);
  if (!isAdjacent || next.kind === 'neutral' || FUNCTION_WORDS.has(next.word)) return false;
  if (next.isCapitalised) return gap !== '. ' || next.kind !== 'word' || next.isSurname;
  if (next.kind === 'name' || next.kind === 'unknown') return next.isSurname || !next.isLikelyTypo;
  return !token.isCapitalised && next.isSurname && endsNounPhrase(next);
}

/** Returns the span of each person's full name. */
export function findNames(tokens: Token[], biblicalModel: LinearModel): Span[] {
  const names: Token[][] = [];
  tokens.forEach((token, index) => {
    const currentName = names.at(-1);
    const previous = tokens[index - 1];
    if (previous && currentName?.includes(previous) && continuesName(previous, token)) {
      currentName.push(token);
    } else if (startsName(token, tokens[index + 1])) {
      names.push([token]);
    }
  });
  return names.flatMap(([first, ...rest]) => {
    if (!first || isReligiousReference([first, ...rest], tokens, biblicalModel)) return [];
    return [{ start: first.start, end: (rest.at(-1) ?? first).end }];
  });
}
