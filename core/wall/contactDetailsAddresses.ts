import { QUANTITY_UNITS } from './contactDetailsPhones';

const STREET_TYPES =
  'street|st|str|road|rd|avenue|ave|lane|ln|boulevard|blvd|crescent|terrace|parkway|pkwy|highway|hwy|mews';
/** Street types that are also everyday words: "a 5 hour drive". */
const AMBIGUOUS_STREET_TYPES =
  'Drive|Dr|Way|Court|Ct|Close|Place|Pl|Square|Circle|Gardens|Grove|Hill|Park|Row|Walk|Trail|View|Green|Rise|Heights|Parade|Loop|Plaza|Estate';
const FUNCTION_WORDS =
  'a|an|the|this|that|my|our|his|her|their|your|of|in|on|at|to|for|from|with|by|and|or|but|so|is|are|was|i|we|he|she|they|down|up|off|across|along|over|every|same|other|one|busy|long|hard|dark|wrong|right|memory';
const STREET_WORD = String.raw`(?!(?:${FUNCTION_WORDS}|${QUANTITY_UNITS})\b)(?:[a-z][a-z'-]{0,24}|\d{1,3}(?:st|nd|rd|th)|(?:[nsew]|st)\.) {1,2}`;
const NUMBER_WORD =
  '(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]{3,5}teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:[ -]one)?|(?:one )?hundred)';
const HOUSE_NUMBER = String.raw`(?<![:$£€])\b\d{1,6}[a-zA-Z]?(?:[/-]\d{1,4})?,? {1,2}`;
const PROPER_WORD = "[A-Z][A-Za-z'-]{1,24}";
const NOT_A_QUANTITY = String.raw`\b(?! ?(?:${QUANTITY_UNITS})\b|[:/%]|[.,]\d)`;
const FIGURATIVE_STREETS =
  'The|This|My|A|Wall|Sesame|Damascus|Emmaus|Jericho|Romans|Calvary|Memory|Narrow|Long|Hard';
const US_STATES =
  'A[AEKLPRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

const STREET_PATTERNS = [
  new RegExp(
    String.raw`(?:${HOUSE_NUMBER}|\b(?:${NUMBER_WORD}[ -]){1,3})(?:${STREET_WORD}){1,3}(?:${STREET_TYPES})\b(?! (?:trip|accident|test|rage|kid|light)s?\b)`,
    'gi'
  ),
  new RegExp(
    String.raw`${HOUSE_NUMBER}(?:${PROPER_WORD} ){1,3}(?:${AMBIGUOUS_STREET_TYPES})\b`,
    'g'
  ),
  new RegExp(
    String.raw`(?<=\b(?:at|to|is|on|from|number) )(?:${HOUSE_NUMBER}|(?:${NUMBER_WORD}[ -]){1,3})(?:${STREET_WORD}){1,2}(?:${AMBIGUOUS_STREET_TYPES})\b`,
    'gi'
  ),
  new RegExp(
    String.raw`(?<=[a-z,] )(?:(?!(?:${FIGURATIVE_STREETS}) )(?:${PROPER_WORD}|\d{1,3}(?:st|nd|rd|th)) ){1,2}(?:Street|Road|Rd|Avenue|Ave|Lane|Boulevard|Blvd|Crescent|Terrace|Drive|Close|Grove|Gardens)\b`,
    'g'
  ),
  new RegExp(
    String.raw`(?<=\b(?:on|off|corner of) )(?!(?:${FIGURATIVE_STREETS}|easy) )(?:${STREET_WORD}){1,2}(?:street|road|avenue|lane|boulevard|crescent|terrace)\b`,
    'gi'
  ),
  new RegExp(
    String.raw`(?<=\b(?:[Ll]ives? at|living at|located at|[Aa]ddress(?: is|:)) )(?:\d{1,6} ){1,2}${PROPER_WORD}(?: ${PROPER_WORD}){0,3}(?: \d{1,5}\b)?`,
    'g'
  ),
  // Languages that put the street type first, or the house number last
  /\b(?:\d{1,5},? )?(?:rue|calle|avenida|avda\.|av\.|rua|ul\.|ulica|piazza|viale|jalan)(?: [a-z'-]{1,24}){1,5},? \d{1,5}\b/gi,
  /\b\d{1,5},? (?:rue|calle|avenida|rua|chemin)(?: (?:de|du|des|la|le|del)\b){0,2} [a-z'-]{2,24}/gi,
  new RegExp(String.raw`\bVia(?: [a-z]{2,5})?(?: ${PROPER_WORD}){1,3},? \d{1,5}\b`, 'g'),
  /\b[a-zßøæð-]{2,30}(?: ?stra(?:ss|ß)e| ?str\.|gasse|platz|weg|allee|straat|laan|gatan|vagen|veien|vegen|vej|katu|ntie| utca| u\.) \d{1,5}\b/gi,
  new RegExp(
    String.raw`\b(?!(?:19|20)\d\d )\d{3,5} (?!Psalm)(?:${PROPER_WORD} ){1,3}\d{1,4}${NOT_A_QUANTITY}`,
    'g'
  ),
];

const UNIT_PATTERNS = [
  /\b(?:p\.? ?o\.? ?box|post ?box|post office box|(?:psc|unit) \d{1,5},? box) #?\d{1,6}\b/gi,
  new RegExp(
    String.raw`(?<!\b(?:my|our|the|a|his|her|their|new|care|psych|emergency) )\b(?:apt\.?|apartment|flat|suite|unit|room|ward|plot|house number) (?:no\.? |number |#)?[a-z]?\d{1,4}[a-z]?${NOT_A_QUANTITY}(?:,? bed \d{1,3}\b)?`,
    'gi'
  ),
];

const POSTCODE_PATTERNS = [
  // United Kingdom, Canada, United States, Australia, Ireland
  /\b[a-z]{1,2}\d[a-z\d]? ?\d(?!am|pm|st|nd|rd|th|hr|yr)[abd-hjlnp-uw-z]{2}\b/gi,
  /\b[A-Z]{1,2}\d[A-Z\d]? \d(?:ST|ND|RD|TH|HR|YR)\b/g,
  /\b[a-z]\d[a-z] ?\d[a-z]\d\b/gi,
  new RegExp(String.raw`\b(?:${US_STATES}),? \d{5}(?:-\d{4})?\b`, 'g'),
  /\b[adf]po a[aep] \d{5}\b/gi,
  /\b(?:NSW|VIC|QLD|TAS|ACT|WA|SA|NT) \d{4}\b/g,
  /\b[A-Z]\d\d [A-Z](?=[A-Z]{0,2}\d)[A-Z\d]{3}\b/g,
  /\b(?:zip(?: ?code)?|post(?:al)? ?code)(?: is|:)? \d{4,6}\b/gi,
];

const COORDINATES = /-?\b\d{1,2}\.\d{3,10}, ?-?\d{1,3}\.\d{3,10}\b/g;

export const ADDRESS_PATTERNS = [
  ...STREET_PATTERNS,
  ...UNIT_PATTERNS,
  ...POSTCODE_PATTERNS,
  COORDINATES,
];
