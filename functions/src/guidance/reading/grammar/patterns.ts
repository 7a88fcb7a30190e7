import { parseTerms } from '../lexicons/parseTerms';
import type { ParsedToken } from './parseEntry';
import { CLAUSE_OPENERS, FILLERS, getLemma } from './words';

const GAP = '*';
const MAX_GAP_LENGTH = 3;

export type PatternMatch<Label> = {
  label: Label;
  /** The token at which the match starts, whose actor and negation stand for the whole match. */
  head: ParsedToken;
  /** The matched tokens, without those skipped by a gap. */
  tokens: ParsedToken[];
};

export type PatternMatcher<Label> = (tokens: ParsedToken[]) => PatternMatch<Label>[];

/**
 * Compiles comma-separated patterns. A word matches any of its forms, "@" any person but the
 * writer, "@child" a token of that class, and "*" up to three tokens within one clause.
 */
export function createPatternMatcher<Label>(
  entries: (readonly [label: Label, patterns: string])[]
): PatternMatcher<Label> {
  const patternsByFirstKey = new Map<string, { label: Label; keys: string[] }[]>();
  for (const [label, patterns] of entries) {
    for (const keys of parseTerms(patterns).map(compilePattern)) {
      const firstKey = keys[0] ?? '';
      const siblings = patternsByFirstKey.get(firstKey) ?? [];
      siblings.push({ label, keys });
      patternsByFirstKey.set(firstKey, siblings);
    }
  }

  return (tokens) =>
    tokens.flatMap((head, startIndex) =>
      [head.lemma, ...head.classes]
        .flatMap((key) => patternsByFirstKey.get(key) ?? [])
        .flatMap(({ label, keys }) => {
          const matchedTokens = matchKeys(keys, tokens, startIndex);
          return matchedTokens ? [{ label, head, tokens: matchedTokens }] : [];
        })
    );
}

function compilePattern(pattern: string): string[] {
  return pattern
    .split(' ')
    .filter((word) => !FILLERS.has(word))
    .map((word) => (word === GAP || word.startsWith('@') ? word : getLemma(word)));
}

function matchKeys(keys: string[], tokens: ParsedToken[], index: number): ParsedToken[] | null {
  const key = keys[0];
  if (key === undefined) return [];
  if (key === GAP) return matchAfterGap(keys.slice(1), tokens, index);

  const token = tokens[index];
  if (!token || (token.lemma !== key && !token.classes.includes(key))) return null;
  const remainingTokens = matchKeys(keys.slice(1), tokens, index + 1);
  return remainingTokens && [token, ...remainingTokens];
}

function matchAfterGap(keys: string[], tokens: ParsedToken[], startIndex: number) {
  for (let index = startIndex; index <= startIndex + MAX_GAP_LENGTH; index++) {
    const matchedTokens = matchKeys(keys, tokens, index);
    if (matchedTokens) return matchedTokens;
    if (CLAUSE_OPENERS.has(tokens[index]?.word ?? '')) break;
  }
  return null;
}
