import type { Token } from './tokens';
import { PLURAL_RELATIONS, RELATIONS, TITLE_REPLACEMENTS } from './wordLists';

// The patterns named *_BEFORE test `token.before`, and those named *_AFTER test `token.after`.

export const RELATION = `(?:${[...RELATIONS].join('|')}|in[ -]law|years?[ -]old)`;
export const ANY_RELATION = `(?:${RELATION}|${[...PLURAL_RELATIONS].join('|')})`;

const RELATION_BEFORE = new RegExp(String.raw`\b${ANY_RELATION}(?:[,:]? | ?\(| - | ["'])$`);
const OWN_RELATION_BEFORE = new RegExp(
  String.raw`\b(?:my|our) (?:[\w']+[ -]){0,3}${ANY_RELATION}(?:[,:]? | ?\(| - )$`
);
const APPOSITION_BEFORE = new RegExp(String.raw`\b(?:my|our) (?:[\w']+[ -]){0,2}${RELATION} $`);
/** In "give my son hope", the word after the relation is an object rather than a name. */
const INDIRECT_OBJECT_BEFORE =
  /\b(?:g[ia]v|grant|show|bring|brought|teach|taught|send|wish|offer|ow|den|let|help|ma[kd]|saw|see)\w{0,3} (?:my|our) (?:[\w']+ ){1,3}$/;
const TITLE_BEFORE = new RegExp(
  String.raw`\b(?:${[...TITLE_REPLACEMENTS.keys()].join('|')}|(?:mrs?|ms|dr|fr|rev|prof)\.) $`
);
const HONORIFIC_BEFORE = /\b(?:mrs?|mx)\.? $/;
const NAMING_BEFORE =
  /\b(?:(?:sur)?name(?: is| was|'s|:|\?)|named(?: him| her)?|(?:(?<!\b(?:it|this|that) )(?:is|was)|someone|man|woman|guy|girl|boy|lady|friend) called|goes by|signed,?) $/;
const OWN_NAME_BEFORE = /\b(?:my|her) (?:\w+ )?name(?: is|'s) $/;
const PERSON_BEFORE =
  /\b(?:pray(?:ers?|ing)? (?:for|4)|lift(?:ing)? up|bless|heal|forgive|comfort|protect|help|save|remember|keep|tell|told|ask|asked|miss|love|hurt|lost|met|marry|married|dating|kissed|thank|with|(?:lied|talk|speak|spoke|apologi[sz]e|married) to|cheat\w* on|(?:yelled|shouted|angry) at|little|dear|poor|i am|i'?m|this is) $/;
const PERSON_VERB_AFTER =
  /^(?:'s\b|,? who\b| and (?:i|me|his|her|their)\b| (?:is|was|has|had|and|will|can|can'?t|won'?t|does|doesn'?t|did|didn'?t|isn'?t|hasn'?t|just|still|never|always|left|said|told|took|got|went|lost|broke|hit|hurt|made|found|began|spent|came|gave|fell|from|here|[a-z]{2,}(?:ed|[^sui]s))\b)/;
/** What follows a person, and never a virtue, a month or a place. */
const HUMAN_AFTER =
  /^(?: who\b|, who (?:is|has|was)\b| and (?:her|his) (?:family|kids|children|baby|husband|wife|mum|mom)\b|(?:,| as| that|\.) she\b|,? s?he(?: is| has|'s)\b| (?:has|had) (?:cancer|surgery|a stroke|been diagnosed)| is (?:very )?(?:sick|ill|pregnant|having|in (?:the )?hospital|\d)| (?:passed away|was diagnosed|told me|cheated|lied)\b|'s (?:surgery|mum|mom|dad|mother|father|husband|wife|family|baby|cancer|health|recovery|healing|funeral)\b)/;
const RELATION_AFTER = new RegExp(
  String.raw`^(?:, | \()(?:my|our) (?:\w+ )?${RELATION}(?:[,.)]|$| who\b)`
);
const CLAUSE_END_AFTER =
  /^(?:$|[,.!?;)]|'s\b| (?:who|is|has|was|had|and|as|he|she|needs|died|passed|got|lost|left|keeps|just)\b)/;
const DETERMINER_BEFORE = /\b(?:the|an?|my|our|your|their|some|any|no|these|those) $/;
const PLACE_BEFORE =
  /\b(?<!(?:believe|trust|faith|confide|confided|interested|disappointed) )(?:in|near|across|(?:mov|fl|travel|relocat|trip|go|went|driv)\w* (?:back )?(?:to|from)|(?:am|i'?m|is|are|come|comes|originally) from|(?:people|city|town|state|nation|village) of) $/;
const CONDITION_BEFORE =
  /\b(?:diagnosed with|suffers? from|suffering from|taking|prescribed|addicted to) $/;
const CONDITION_AFTER =
  /^(?:'s)?(?:-\w+)? (?:disease|syndrome|lymphoma|sarcoma|palsy|virus|disorder)\b/;

const PRODUCT_BEFORE =
  /(?:\b(?:on|at|us(?:e|es|ed|ing)|watch(?:ed|ing)?|play(?:s|ed|ing)?|bought|buy) ["']*|\br\/|#)$/;
const PRAYER_BEFORE = /\b(?:pray\w* (?:for|4)|lift(?:ing)? up|please (?:remember|bless|heal)) $/;

export const followsProductCue = (token: Token) => PRODUCT_BEFORE.test(token.before);
export const isPrayedFor = (token: Token) => PRAYER_BEFORE.test(token.before);
export const followsRelation = (token: Token) => RELATION_BEFORE.test(token.before);
export const followsTitle = (token: Token) => TITLE_BEFORE.test(token.before);
export const followsHonorific = (token: Token) => HONORIFIC_BEFORE.test(token.before);
export const followsNamingPhrase = (token: Token) => NAMING_BEFORE.test(token.before);
export const followsDeterminer = (token: Token) => DETERMINER_BEFORE.test(token.before);
export const followsPlacePreposition = (token: Token) => PLACE_BEFORE.test(token.before);
export const isPersonalObject = (token: Token) => PERSON_BEFORE.test(token.before);
export const precedesVerb = (token: Token) => PERSON_VERB_AFTER.test(token.after);
export const endsNounPhrase = (token: Token) => CLAUSE_END_AFTER.test(token.after);

export function isMedicalCondition(token: Token): boolean {
  return (
    CONDITION_AFTER.test(token.after) ||
    (token.kind === 'unknown' && CONDITION_BEFORE.test(token.before))
  );
}

/** True for the last word of "my friend grace" when the sentence continues as it would for a name. */
export function isInApposition(token: Token): boolean {
  return (
    APPOSITION_BEFORE.test(token.before) &&
    (token.isCapitalised || (endsNounPhrase(token) && !INDIRECT_OBJECT_BEFORE.test(token.before)))
  );
}

export function isDescribedAsPerson(token: Token): boolean {
  const isSetOff = /[,(] ?$/.test(token.before) && /^[,)]/.test(token.after);
  return (
    HUMAN_AFTER.test(token.after) ||
    RELATION_AFTER.test(token.after) ||
    (token.startsSentence && /^ and i\b/.test(token.after)) ||
    (isSetOff && OWN_RELATION_BEFORE.test(token.before))
  );
}

/** True if the author claims the person as their own acquaintance, or as themselves. */
export function isAcquaintance(token: Token): boolean {
  if (/\bour father,? $/.test(token.before)) return false;
  return (
    OWN_RELATION_BEFORE.test(token.before) ||
    OWN_NAME_BEFORE.test(token.before) ||
    RELATION_AFTER.test(token.after) ||
    followsHonorific(token) ||
    (isPrayedFor(token) && HUMAN_AFTER.test(token.after) && !token.isPlaceOrGroup)
  );
}
