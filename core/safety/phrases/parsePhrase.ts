/**
 * The syntax of a phrase. It describes words of one sentence, as `normalizeText` writes them.
 *
 *   word      a whole word               (a|b c)   alternatives
 *   word*     a word with this prefix    x?        an optional word, group or term
 *   <name>    a named term               ~3        up to 3 words
 *   !(a|b)    not followed by            -(a|b)    not preceded by
 *   ^         the start of a clause      $         the end of a clause
 *
 * An exclusion does not apply directly after a comma.
 */

/** Term name to the phrase that it stands for. A term can refer to other terms. */
export type PhraseTerms = Readonly<Record<string, string>>;

/** Matches one word that is in `words` or starts with one of `prefixes`. */
export type WordNode = { type: 'word'; words: Set<string>; prefixes: string[] };

export type PhraseNode =
  | WordNode
  | { type: 'sequence' | 'choice'; children: PhraseNode[] }
  | { type: 'notFollowedBy' | 'notPrecededBy'; child: PhraseNode }
  | { type: 'gap'; maxWordCount: number }
  | { type: 'clauseStart' | 'clauseEnd' };

const PHRASE_TOKEN = /<\w+>|~\d+|[!-]\(|[a-z0-9\u00DF-\u04FF]+\*?|\S/g;
const WORD_TOKEN = /^[a-z0-9\u00DF-\u04FF]/;
const SEQUENCE_TERMINATORS = [undefined, '|', ')'];
const EMPTY_SEQUENCE: PhraseNode = { type: 'sequence', children: [] };

const termNodesByTable = new WeakMap<PhraseTerms, Map<string, PhraseNode>>();

/** Throws if `phrase` has an unknown token or term, or unbalanced parentheses. */
export function parsePhrase(phrase: string, terms: PhraseTerms): PhraseNode {
  const tokens = [...(phrase.match(PHRASE_TOKEN) ?? [])];
  const node = parseChoice(tokens, terms);
  if (tokens.length > 0) throw new Error(`Unmatched ")" in the phrase "${phrase}"`);
  return node;
}

// Each of these functions removes what it has parsed from the front of `tokens`.

function parseChoice(tokens: string[], terms: PhraseTerms): PhraseNode {
  const alternatives = [parseSequence(tokens, terms)];
  while (consumeToken(tokens, '|')) alternatives.push(parseSequence(tokens, terms));
  return createParent('choice', mergeWordNodes(alternatives));
}

function parseSequence(tokens: string[], terms: PhraseTerms): PhraseNode {
  const children: PhraseNode[] = [];
  while (!SEQUENCE_TERMINATORS.includes(tokens[0])) {
    const node = parseElement(tokens, terms);
    const isOptional = consumeToken(tokens, '?');
    children.push(isOptional ? { type: 'choice', children: [node, EMPTY_SEQUENCE] } : node);
  }
  return createParent('sequence', children);
}

function parseElement(tokens: string[], terms: PhraseTerms): PhraseNode {
  const token = tokens.shift() ?? '';
  if (token === '(') return parseGroup(tokens, terms);
  if (token === '!(') return { type: 'notFollowedBy', child: parseGroup(tokens, terms) };
  if (token === '-(') return { type: 'notPrecededBy', child: parseGroup(tokens, terms) };
  if (token === '^') return { type: 'clauseStart' };
  if (token === '$') return { type: 'clauseEnd' };
  if (token.startsWith('~')) return { type: 'gap', maxWordCount: Number(token.slice(1)) };
  if (token.startsWith('<')) return parseTerm(token.slice(1, -1), terms);
  if (!WORD_TOKEN.test(token)) throw new Error(`Unknown token "${token}" in a phrase`);
  return token.endsWith('*')
    ? { type: 'word', words: new Set(), prefixes: [token.slice(0, -1)] }
    : { type: 'word', words: new Set([token]), prefixes: [] };
}

function parseGroup(tokens: string[], terms: PhraseTerms): PhraseNode {
  const node = parseChoice(tokens, terms);
  if (!consumeToken(tokens, ')')) throw new Error('Unmatched "(" in a phrase');
  return node;
}

function consumeToken(tokens: string[], expectedToken: string): boolean {
  if (tokens[0] !== expectedToken) return false;
  tokens.shift();
  return true;
}

/** Phrases share a term's node, so its words are looked up only once in each text. */
function parseTerm(name: string, terms: PhraseTerms): PhraseNode {
  const phrase = terms[name];
  if (!phrase) throw new Error(`Unknown term "${name}" in a phrase`);
  const termNodes = termNodesByTable.get(terms) ?? new Map<string, PhraseNode>();
  termNodesByTable.set(terms, termNodes);
  const node = termNodes.get(name) ?? parsePhrase(phrase, terms);
  termNodes.set(name, node);
  return node;
}

function createParent(type: 'sequence' | 'choice', children: PhraseNode[]): PhraseNode {
  const [firstChild] = children;
  return firstChild && children.length === 1 ? firstChild : { type, children };
}

/** Replaces the one-word alternatives with a single node. */
function mergeWordNodes(alternatives: PhraseNode[]): PhraseNode[] {
  const wordNodes = alternatives.filter((node) => node.type === 'word');
  if (wordNodes.length < 2) return alternatives;
  const mergedNode: WordNode = {
    type: 'word',
    words: new Set(wordNodes.flatMap(({ words }) => [...words])),
    prefixes: wordNodes.flatMap(({ prefixes }) => prefixes),
  };
  return [mergedNode, ...alternatives.filter((node) => node.type !== 'word')];
}
