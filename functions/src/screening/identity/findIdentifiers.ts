import { findContactDetails, type ContactKind } from '@/core/wall/contactDetails';
import {
  findInFoldedText,
  findMatches,
  labelSpans,
  mergeSpans,
  type Span,
} from '@/core/wall/contactDetailsSpans';
import { loadBiblicalModel } from './biblicalContext';
import { findNames } from './findNames';
import { loadTokenizer } from './tokens';

export type Identifier = Span & { kind: ContactKind | 'name' | 'code' | 'institution' };

const CODE_LABELS =
  'account|acct|card|case|claim|policy|passport|licen[cs]e|patient|inmate|prisoner|booking|badge|employee|student|member|reference|insurance|nhs|ni|social security';
const CODE_VALUE = String.raw`(?: is| was|:)? ?#?(?:[a-z]{1,4}-?)?\d[a-z\d/-]{2,24}(?: \d{2,6}\b){0,5}`;

const CODE_PATTERNS = [
  new RegExp(
    String.raw`\b(?:(?:${CODE_LABELS}) ?(?:number|no\.?|id|#|ending(?: in)?)|ssn|sort code|iban|(?:number|licen[cs]e) plate|inmate|passport)${CODE_VALUE}`,
    'gi'
  ),
  /\b(?:dob|d\.o\.b\.?|date of birth)(?: is|:)? [\w/.-]{1,10}(?: \w{1,9},? \d{4})?\b/gi,
  // IBAN, National Insurance number, UK number plate, and any letters with five or more digits
  /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3,7}(?: ?\d{1,3})?\b/g,
  /\b[A-Z]{2} ?\d\d ?\d\d ?\d\d ?[A-D]\b/g,
  /\b[A-Z]{2}\d\d ?[A-Z]{3}\b/g,
  /\b(?!(?:usd|gbp|eur|ksh|rs|r|n|x)\d)[a-z]{1,4}-?\d{5,20}[a-z]{0,3}\b/gi,
];

const GENERIC_MODIFIERS =
  'The|My|Our|A|In|At|To|For|Pray|Please|Sunday|Bible|High|Middle|Primary|Secondary|Medical|Law|Nursing|Grad|Catholic|Roman|Orthodox|Anglican|Baptist|Methodist|Mormon|Lutheran|Pentecostal|Christian|Holy|Early|Persecuted|Global|Your|His';
const INSTITUTION_TYPES =
  'Hospital|Hospice|Infirmary|Clinic|Medical Cent(?:er|re)|(?:Care|Nursing) Home|School|Elementary|Primary|Academy|High|College|University|Church|Chapel|Baptist|Parish|Prison|Jail|Ltd|Inc|LLC';
const INSTITUTION_PATTERN = new RegExp(
  String.raw`(?<=\b[a-z\d]+,? )(?:St\.? )?(?!(?:${GENERIC_MODIFIERS}|Most|God|Lord) )(?:[A-Z][a-z']{1,20} ){1,4}(?:${INSTITUTION_TYPES})\b`,
  'g'
);

/** Returns everything in `text` that could identify a person, in order and without overlaps. */
export async function findIdentifiers(text: string): Promise<Identifier[]> {
  const [tokenize, biblicalModel] = await Promise.all([loadTokenizer(), loadBiblicalModel()]);
  const identifiers = findInFoldedText<Identifier>(text, (foldedText) => [
    ...labelSpans('code', findMatches(foldedText, CODE_PATTERNS)),
    ...labelSpans('institution', findMatches(foldedText, [INSTITUTION_PATTERN])),
    ...labelSpans('name', findNames(tokenize(foldedText), biblicalModel)),
  ]);
  return mergeSpans([...findContactDetails(text), ...identifiers]);
}
