import {
  endsNounPhrase,
  followsDeterminer,
  followsHonorific,
  followsNamingPhrase,
  followsPlacePreposition,
  followsProductCue,
  followsRelation,
  followsTitle,
  isDescribedAsPerson,
  isInApposition,
  isPersonalObject,
  isPrayedFor,
  precedesVerb,
} from './nameContext';
import type { Token } from './tokens';
import { FUNCTION_WORDS, MODAL_VERBS, RELATIONS } from './wordLists';

const MIN_LOWER_CASE_NAME_LENGTH = 3;
const MIN_UNCUED_NAME_LENGTH = 4;
const FAMILY_MODIFIERS = new Set(['black', 'christian', 'church', 'holy', 'royal']);
const DIVINE_OWNER_BEFORE = /\b(?:his|thy|god'?s|lord'?s) $/;
/** "Father Forgive me" addresses God, and "I miss Georgia" has a verb. */
const AMBIGUOUS_TITLE_BEFORE = /\b(?:father|miss) $/;
const OBJECT_AFTER = /^ (?:i|my|me|you|for|the)\b/;

function isIntroduced(token: Token): boolean {
  return followsRelation(token) || followsTitle(token) || followsNamingPhrase(token);
}

function hasTitle(token: Token): boolean {
  if (followsHonorific(token)) return true;
  return token.isCapitalised && followsTitle(token) && !AMBIGUOUS_TITLE_BEFORE.test(token.before);
}

/** For "the Baker family" and "pray for the Okafors". */
function isFamilyName(token: Token): boolean {
  if (token.isPlaceOrGroup || !/\bthe $/.test(token.before)) return false;
  const isName = token.kind === 'name' || token.kind === 'unknown';
  if (/^ (?:family|household)\b/.test(token.after)) {
    return isName
      ? token.isCapitalised || token.isSurname
      : token.isCapitalised && token.isSurname && !FAMILY_MODIFIERS.has(token.word);
  }
  return isName && token.isCapitalised && token.isPluralSurname;
}

/** For a word such as "Grace", "June" or "Georgia". */
function isNameByContext(token: Token): boolean {
  if (followsNamingPhrase(token) || hasTitle(token)) return true;
  if (followsPlacePreposition(token) || followsDeterminer(token) || token.before.endsWith(' of ')) {
    return false;
  }
  if (token.isCapitalised) return isInApposition(token) || isDescribedAsPerson(token);
  if (MODAL_VERBS.has(token.word) && !/^ (?:who|is|has|was)\b/.test(token.after)) return false;
  return (
    isInApposition(token) ||
    (isPersonalObject(token) && /^ (?:who|she is|she has)\b/.test(token.after))
  );
}

/** For a word such as "Mark" or "Holly". */
function isWordUsedAsName(token: Token): boolean {
  if (isNameByContext(token)) return true;
  if (followsDeterminer(token) || DIVINE_OWNER_BEFORE.test(token.before)) return false;
  if (token.isCapitalised) return !token.startsSentence || precedesVerb(token);
  if (token.startsSentence) return isDescribedAsPerson(token);
  return !MODAL_VERBS.has(token.word) && isPrayedFor(token) && endsNounPhrase(token);
}

/** For a word that the lexicon knows only as a given name. */
function isGivenNameUsedAsName(token: Token): boolean {
  if (isIntroduced(token)) return true;
  if (followsPlacePreposition(token) && !token.after.startsWith("'s")) return false;
  if (token.isCapitalised) {
    const isMisspelledVerb =
      token.startsSentence && token.resemblesWord && OBJECT_AFTER.test(token.after);
    return !isMisspelledVerb;
  }
  if (followsDeterminer(token) || token.word.length < MIN_LOWER_CASE_NAME_LENGTH) return false;
  if (isPersonalObject(token) && (endsNounPhrase(token) || !token.resemblesWord)) return true;
  if (token.isAcronym) return false;
  const isDistinctive = token.word.length >= MIN_UNCUED_NAME_LENGTH && !token.resemblesWord;
  return isDistinctive || isPrayedFor(token) || precedesVerb(token);
}

/** For a word in no list, which is a rare name, a rare place, a brand or a typing error. */
function isUnknownWordUsedAsName(token: Token): boolean {
  if (followsNamingPhrase(token) || followsHonorific(token)) return true;
  if (token.isAcronym) return isInApposition(token);
  const isPlausible =
    token.isSurname || (!token.resemblesWord && token.word.length >= MIN_LOWER_CASE_NAME_LENGTH);
  if (isIntroduced(token)) return token.isCapitalised || isPlausible || isInApposition(token);
  if (followsDeterminer(token) || followsPlacePreposition(token)) return false;
  if (isPrayedFor(token) && (token.isCapitalised || isPlausible)) return true;
  if (isPlausible && isDescribedAsPerson(token)) return true;
  if (token.startsSentence) {
    return (token.isCapitalised && token.isSurname) || (isPlausible && precedesVerb(token));
  }
  if (!token.isCapitalised) return isPlausible && token.after.startsWith("'s ");
  if (isPersonalObject(token)) return true;
  return !followsProductCue(token) && (isPlausible || precedesVerb(token));
}

/** For a dictionary word, as in "Mrs Baker" or "my son River". */
function isDictionaryWordUsedAsName(token: Token): boolean {
  if (FUNCTION_WORDS.has(token.word) || RELATIONS.has(token.word)) return false;
  if (followsHonorific(token)) return token.word !== 'right';
  if (!token.isCapitalised) return token.isSurname && /\bdr\.? $/.test(token.before);
  if (token.word.length === 1) return false;
  if (AMBIGUOUS_TITLE_BEFORE.test(token.before)) return token.isSurname;
  // In "my husband Cancer is back", the capital starts a sentence whose full stop is missing.
  const startsClause =
    !token.isSurname && /^ (?!who\b|and\b)\w/.test(token.after) && /\bfor /.test(token.before);
  return hasTitle(token) || followsNamingPhrase(token) || (isInApposition(token) && !startsClause);
}

/** The less a word looks like a name by itself, the more its context has to show that it is one. */
export function isUsedAsName(token: Token): boolean {
  if (token.kind === 'neutral') return false;
  if (isFamilyName(token)) return true;
  if (token.kind === 'word') return isDictionaryWordUsedAsName(token);
  if (token.kind === 'contextName') return isNameByContext(token);
  if (token.isPlaceOrGroup)
    return token.kind === 'unknown' ? hasTitle(token) : isNameByContext(token);
  if (token.kind === 'wordName') return isWordUsedAsName(token);
  return token.kind === 'name' ? isGivenNameUsedAsName(token) : isUnknownWordUsedAsName(token);
}
