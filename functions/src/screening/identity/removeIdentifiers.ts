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
const CONTACT_VERBS =
  'call|ring|text|phone|e-?mail|message|dm|contact|reach|whatsapp|write|follow|add|find|visit|see|read|donate|send|check|go to|look';
const CONTACT_NOUNS =
  'number|phone|mobile|cell|tel|e-?mail|address|post ?code|zip|handle|insta(?:gram)?|snap(?:chat)?|tiktok|twitter|facebook|website|site|blog|page|link|account|card|details|updates|story|more|info';
const LIVING_VERBS = String.raw`(?:(?:is|am|are) )?(?:live[sd]?|living|stays?|staying|located)(?: \w+)?`;

const CONTACT_RULES = [
  createRule(`${CONTACT}(?:(?:,? (?:or|and) |[,/ ]+)${CONTACT})+`, CONTACT),
  createRule(
    String.raw`(?:${CLAUSE_START}|\b(?:and|or|so|please|pls|you can) )(?:(?:please|you can|feel free to|just|if you \w+ \w+) )*(?:${CONTACT_VERBS})\b${CLAUSE_TEXT}{0,30}${CONTACT}(?: (?:if|to|for|and|so|any ?time)\b${CLAUSE_TEXT}*)?`,
    EDIT
  ),
  createRule(
    String.raw`(?:\b(?:and )?${OWNER} (?:\w+ )?)?\b(?:${CONTACT_NOUNS})(?: (?:is|are|at|on|here|number|address)){0,3}:? ?${CONTACT}(?: if\b${CLAUSE_TEXT}*)?`,
    EDIT
  ),
  createRule(
    String.raw`(?:\b(?:(?:i'?m|i am|s?he is|s?he's|it's|it is) )?(?:(?:at|on|to|via|from|is|${OWNER}):? )?)?${CONTACT}`,
    EDIT
  ),
];

const PLACE_RULES: RewriteRule[] = [
  createRule(`${PLACE}(?:(?:,? (?:in|at|on|of) |[, ]+)[${PLACE}${NAME}])+`, PLACE),
  // The town after a street is part of the address.
  [
    new RegExp(
      String.raw`${PLACE}(?:(?:,| in)? [A-Z][a-z]+){1,3}(?:,? ${PLACE}|,? \d{4,6}|(?=[,.]|$))`,
      'g'
    ),
    PLACE,
  ],
  createRule(
    String.raw`\b(?:(?:and )?(?:who|i|we|he|she|they) ${LIVING_VERBS} (?:at|on|in|near)|${OWNER} (?:\w+ )?(?:address|post ?code)(?: is|:)) ${PLACE}(?: and(?= (?:i|we|he|she|they)\b)|(?! and))`,
    EDIT
  ),
  createRule(
    String.raw`\b(is|am|are|was|were|lives?|works?|goes|go|went|moved|come|admitted) (?:at|on|in|to) ${PLACE}`,
    '$1 somewhere'
  ),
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
