/**
 * Compiles phrases to a regular expression over the output of `normalizeText`.
 *
 *   word      a whole word               (a|b c)   alternatives
 *   word*     a word with this prefix    x?        an optional word, group or term
 *   <name>    a named term               ~3        up to 3 words of the same sentence
 *   !(a|b)    not followed by            -(a|b)    not preceded by
 *   ^         the start of a clause      $         the end of a clause
 *
 * An exclusion looks no further than its own clause.
 * The syntax has no unbounded repetition of words, so matching time is linear in the text.
 */

/** Term name to the phrase that it stands for. A term can refer to other terms. */
export type PhraseTerms = Readonly<Record<string, string>>;

const PHRASE_TOKEN = /<\w+>|~\d+|[!-]\(|[a-z0-9\u00DF-\u04FF]+\*?|\S/g;

// Each word consumes its leading space, so between tokens the position is the end of a word.
// Every group opens two levels, which lets an exclusion test for a clause boundary just once.
const OPERATOR_SOURCES: Record<string, string> = {
  '(': '(?:(?:',
  '!(': '(?!(?<!,)(?:',
  '-(': '(?!(?<!,)(?<=',
  ')': '))',
  '|': '|',
  '?': '?',
  '^': '(?<=[,.])',
  $: '(?:(?<=,)|(?= \\.))',
};

function compileToken(token: string, terms: PhraseTerms): string {
  const operatorSource = OPERATOR_SOURCES[token];
  if (operatorSource) return operatorSource;
  if (token.startsWith('~')) return `(?: [^ .]+){0,${token.slice(1)}}?(?= )`;
  const term = token.startsWith('<') ? terms[token.slice(1, -1)] : undefined;
  if (term) return `(?:${compilePhrase(term, terms)})`;
  if (/^[^<*]+\*$/.test(token)) return `(?: ${token.slice(0, -1)}[^ ]*(?= ))`;
  if (/^[a-z0-9\u00DF-\u04FF]+$/.test(token)) return `(?: ${token},?(?= ))`;
  throw new Error(`Unknown token "${token}" in a phrase`);
}

function compilePhrase(phrase: string, terms: PhraseTerms): string {
  return (phrase.match(PHRASE_TOKEN) ?? []).map((token) => compileToken(token, terms)).join('');
}

export type PhraseMatcher = {
  (normalizedText: string): boolean;
  /** Short tasks that each compile one phrase ahead of its first use. */
  warmUpTasks: (() => void)[];
};

// V8 compiles a pattern separately for one-byte and two-byte text, and straight to machine code
// only for a text of 1,000 characters or more.
const WARM_UP_TEXTS = [' a'.repeat(500), ' \u044F'.repeat(500)];

/** Returns a predicate over normalized text. Each phrase is compiled on its first use. */
export function createPhraseMatcher(
  phrases: readonly string[],
  terms: PhraseTerms = {}
): PhraseMatcher {
  const predicates = phrases.map((phrase) => createPhrasePredicate(phrase, terms));
  const matchesAny = (normalizedText: string) =>
    predicates.some((matchesPhrase) => matchesPhrase(normalizedText));
  const warmUpTasks = WARM_UP_TEXTS.flatMap((text) =>
    predicates.map((matchesPhrase) => () => matchesPhrase(text))
  );
  return Object.assign(matchesAny, { warmUpTasks });
}

function createPhrasePredicate(phrase: string, terms: PhraseTerms) {
  let pattern: RegExp | undefined;
  return (normalizedText: string) => {
    // The lookahead rejects every position inside a word in one step.
    pattern ??= new RegExp(`(?= )(?:${compilePhrase(phrase, terms)})`);
    return pattern.test(normalizedText);
  };
}
