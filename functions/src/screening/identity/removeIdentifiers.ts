import type { Identifier } from './findIdentifiers';
import { ANY_RELATION } from './nameContext';
import { TITLE_REPLACEMENTS } from './wordLists';

// Each identifier first becomes a private-use character, so that a rule can match it in context.
const NAME = '\uE000';
const CONTACT = '\uE001';
const PLACE = '\uE002';
/** Marks where text was rewritten, for the punctuation and capital letter to be repaired. */
const EDIT = '\uE003';
const PLACEHOLDERS = /[\uE000-\uE003]/g;

const PLACEHOLDER_BY_KIND: Record<Identifier['kind'], string> = {
  name: NAME,
  address: PLACE,
  institution: PLACE,
  phone: CONTACT,
  email: CONTACT,
  link: CONTACT,
  handle: CONTACT,
  code: CONTACT,
};

type RewriteRule = [pattern: RegExp, replacement: string];

function createRule(source: string, replacement: string): RewriteRule {
  return [new RegExp(source.replaceAll("'", "['’]"), 'gi'), replacement];
}

const CLAUSE_START = String.raw`(?<=^|[.!?,;:\n${EDIT}] ?|[-–—] )`;
const CLAUSE_TEXT = String.raw`[^.!?,;\n]`;
const OWNER = '(?:my|our|his|her|their|the)';
const OWNED_RELATION = String.raw`\b(?:${OWNER}|an?) (?:[\w’]+(?:'s)?[ -]){0,3}${ANY_RELATION}`;
const NAME_LIST = `${NAME}(?:(?:, | and | & |, and )${NAME})*`;
const CONTACT_VERBS = 'call|ring|text|phone|e-?mail|message|dm|contact|whatsapp|donate';
/** These invite contact only at the start of a clause, or before "me". */
const GENERAL_VERBS =
  "reach|write|follow|add|find|visit|see|read|send|check|go to|look|it'?s|it is";
const CONTACT_NOUNS =
  'number|mobile|cell|tel|address|handle|insta(?:gram)?|snap(?:chat)?|tiktok|twitter|facebook|telegram|discord|website|site|blog|page|link|card|case|details|updates|story|testimony|obituary|fundraiser|info';
const POLITE_WORDS = String.raw`(?:\b(?:and|or|so|then|please|pls|just|you can|feel free to|can someone) )*`;
const INVITATION = String.raw`${POLITE_WORDS}(?:\b(?:${OWNER} (?:\w+ )?)?(?:${CONTACT_VERBS}|${CONTACT_NOUNS})|\b(?:${GENERAL_VERBS}) (?:to )?(?:me|us))|${CLAUSE_START}${POLITE_WORDS}(?:${GENERAL_VERBS})`;
/** One character of a clause, up to the point where the request itself resumes. */
const INVITATION_TEXT = String.raw`(?:(?! (?:(?:please|pls) pray|pray (?:for|that)|i|we)\b)${CLAUSE_TEXT})`;
const LIVING_VERBS = String.raw`(?:(?:is|am|are) )?(?:live[sd]?|living|stays?|staying|located)`;

const CONTACT_RULES = [
  createRule(`${CONTACT}(?:(?:,? (?:or|and) |[,/ ]+)${CONTACT})+`, CONTACT),
  createRule(String.raw`\b(pray(?:ers?)? for) ${CONTACT}`, `$1 ${NAME}`),
  createRule(
    String.raw`(?:${INVITATION})\b${INVITATION_TEXT}{0,40}(?:, )?${CONTACT}${INVITATION_TEXT}*`,
    EDIT
  ),
  createRule(
    String.raw`${CONTACT},? ${POLITE_WORDS}(?:${CONTACT_VERBS}|write)\b${INVITATION_TEXT}*`,
    EDIT
  ),
  createRule(
    String.raw`(?:\b(?:(?:i'?m|i am|s?he is|s?he's) )?(?:(?:at|on|to|via|from|is|${OWNER}):? )?)?${CONTACT}`,
    EDIT
  ),
];

const PLACE_RULES: RewriteRule[] = [
  createRule(`${PLACE}(?:(?:,? (?:in|at|on|of) |[, ]+)[${PLACE}${NAME}])+`, PLACE),
  // The flat number and the town after a street are part of the address.
  [
    new RegExp(
      String.raw`${PLACE}(?:(?:,| in)? (?:\p{Lu}\p{L}+|\d{1,3}[A-Z]?)){1,4}(?:,? ${PLACE}|,? \d{4,6}|(?=[,.]|$))`,
      'gu'
    ),
    PLACE,
  ],
  createRule(String.raw`,? who ${LIVING_VERBS} (?:at|on|in|near) ${PLACE}(?! and)`, EDIT),
  createRule(
    String.raw`\b(?:and )?(?:(?:i|we|he|she|they) ${LIVING_VERBS} (?:at|on|in|near)|${OWNER} (?:\w+ )?(?:address|post ?code)(?: is|:)) ${PLACE}(?: and(?= (?:i|we|he|she|they)\b)|(?! and))`,
    EDIT
  ),
  createRule(
    String.raw`\b(is|am|are|was|were|lives?|works?|goes|go|went|moved|come|admitted) (?:(?:at|on|in|to) )?(?:number )?${PLACE}`,
    '$1 somewhere'
  ),
  createRule(String.raw`\b(for|attends?|left|bless) ${PLACE}`, '$1 a place I know'),
  createRule(
    String.raw`(?:\b(?:at|on|in|to|from|of|near|outside) (?:the |number )?)?${PLACE}`,
    EDIT
  ),
];

const NAME_RULES = [
  ...[...TITLE_REPLACEMENTS].map(([title, replacement]): RewriteRule => {
    // As verbs, these are followed by a name too: "I miss Ana".
    if (title === 'miss') return [new RegExp(`(?<=[a-z] )Miss ${NAME}`, 'g'), NAME];
    return createRule(
      String.raw`(?<!\b(?:${OWNER}|an?|i) (?:(?!${ANY_RELATION})[\w']+ )?)\b${title}${title.length <= 4 ? '\\.?' : ''} ${NAME}`.replace(
        "[\\w']",
        '\\S'
      ),
      replacement === 'someone' ? NAME : EDIT + replacement
    );
  }),
  createRule(
    String.raw`\b(?:and )?${OWNER} (?:\w+ )?(?:sur)?names?(?: is| was| are|'s) ${NAME_LIST}(?: and\b)?`,
    EDIT
  ),
  createRule(
    String.raw`${CLAUSE_START}(?:(?:i am|i'?m|this is|it's) ${NAME}(?!')(?: from \w+)?|${NAME} here)(?: and\b)?`,
    EDIT
  ),
  createRule(
    String.raw`(?:(?<=[.!?\n]) ?(?:(?:from|love|signed|thanks),? )?| ?[-–—~] ?)${NAME}\.?$`,
    EDIT
  ),
  createRule(String.raw`\b(${ANY_RELATION}|someone|man|woman|guy|lady) named ${NAME}`, '$1'),
  createRule(String.raw`\b(an? (?:\w+ )?\w+|someone) called ${NAME}`, '$1'),
  createRule(
    String.raw`(${OWNED_RELATION})(?:, ${NAME_LIST}(?:,(?! who)|(?=[,.!?]|$))| - ${NAME_LIST} -|:? ["“]?${NAME}["”]?(?:(?<=s ${NAME}|children ${NAME})(?:(?:, | and | & )${NAME})+)?)`,
    '$1'
  ),
  createRule(String.raw` ?\(${NAME_LIST}\)`, ''),
  createRule(
    String.raw`${NAME}(?:, | \()(${OWNED_RELATION})(?:\)|,(?! who)|(?=[,.!?]|$| who))`,
    `${EDIT}$1`
  ),
  createRule(String.raw`\b(?:(?:my|our) )?(?:little|baby) ${NAME}`, `${EDIT}a little one`),
  createRule(String.raw`\b(my|our) (?:(?:dear|sweet|beloved|darling) )?${NAME}`, '$1 loved one'),
  createRule(String.raw`\bthe ${NAME} family`, `${EDIT}a family`),
  createRule(`${NAME}(?:, ${NAME})*,? (?:and|&) ${NAME}`, `${EDIT}some people`),
  createRule(NAME, `${EDIT}someone`),
];

const PUNCTUATION_RULES = [
  createRule(String.raw`\( ?${EDIT} ?\)`, EDIT),
  createRule(`${EDIT}(?:[ ,]*${EDIT})+`, EDIT),
  createRule(String.raw`(^|[.!?\n] ?)${EDIT}[ ,;:.!?]+`, `$1${EDIT}`),
  createRule(String.raw`[ ,;:–—-]*${EDIT} *(?=[,;.!?]|$)`, ''),
];

function insertPlaceholders(text: string, identifiers: Identifier[]): string {
  return identifiers.reduceRight(
    (result, { kind, start, end }) =>
      result.slice(0, start) + PLACEHOLDER_BY_KIND[kind] + result.slice(end),
    text.replace(PLACEHOLDERS, ' ')
  );
}

/** Rewrites `text` without `identifiers`, and without the words that only introduced them. */
export function removeIdentifiers(text: string, identifiers: Identifier[]): string {
  return [...CONTACT_RULES, ...PLACE_RULES, ...NAME_RULES, ...PUNCTUATION_RULES]
    .reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      insertPlaceholders(text, identifiers)
    )
    .replace(new RegExp(String.raw`(?<=^|[.!?]\s+|\n)${EDIT}+[a-z]`, 'g'), (start) =>
      start.toUpperCase()
    )
    .replace(PLACEHOLDERS, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}
