import { parseTerms } from '../lexicons/parseTerms';
import type { ParsedToken } from './parseEntry';
import { CLAUSE_OPENERS, FILLERS, getLemma } from './words';

const GAP = '*';
const MAX_GAP_LENGTH = 3;
const CONTEXT_LENGTH = 2;
const UNSTEMMED_KEY = /^[*@=]/;
// "My boss keeps mocking me" and "my boss always mocks me" both match "@ mock me".
const SKIPPABLE_WORDS = new Set(['keep', 'keeps', 'kept', 'always', 'constantly', 'still']);

export type PatternMatch<Label> = {
  label: Label;
  /** The token at which the match starts, whose actor and negation stand for the whole match. */
  head: ParsedToken;
  /** The matched tokens, without those skipped by a gap. */
  tokens: ParsedToken[];
  /** Up to two tokens on each side of the match, in reading order. */
  before: ParsedToken[];
  after: ParsedToken[];
};

export type PatternMatcher<Label> = (tokens: ParsedToken[]) => PatternMatch<Label>[];

/**
 * Compiles comma-separated patterns. A word matches any of its forms, "=died" that form alone,
 * "@" any person but the writer, "@child" a token of that class, and "*" up to three tokens within
 * one clause.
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

  return (tokens) => {
    // Most patterns need a word that the sentence lacks, which is cheaper to test than a match.
    const presentKeys = new Set([GAP, ...tokens.flatMap(listKeys)]);
    const matches: PatternMatch<Label>[] = [];
    tokens.forEach((head, startIndex) => {
      for (const firstKey of listKeys(head)) {
        for (const { label, keys } of patternsByFirstKey.get(firstKey) ?? []) {
          if (!keys.every((key) => presentKeys.has(key))) continue;
          const matchedTokens = matchKeys(keys, tokens, startIndex);
          if (!matchedTokens) continue;
          const endIndex = tokens.indexOf(matchedTokens.at(-1) ?? head, startIndex) + 1;
          const before = tokens.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
          const after = tokens.slice(endIndex, endIndex + CONTEXT_LENGTH);
          matches.push({ label, head, tokens: matchedTokens, before, after });
        }
      }
    });
    return matches;
  };
}

function listKeys({ word, lemma, classes }: ParsedToken): string[] {
  return [lemma, `=${word}`, ...classes];
}

function compilePattern(pattern: string): string[] {
  return pattern
    .split(' ')
    .filter((word) => !FILLERS.has(word))
    .map((word) => (UNSTEMMED_KEY.test(word) ? word : getLemma(word)));
}

function matchKeys(keys: string[], tokens: ParsedToken[], index: number): ParsedToken[] | null {
  const key = keys[0];
  if (key === undefined) return [];
  if (key === GAP) return matchAfterGap(keys.slice(1), tokens, index);

  const token = tokens[index];
  if (!token) return null;
  if (!listKeys(token).includes(key)) {
    return SKIPPABLE_WORDS.has(token.word) ? matchKeys(keys, tokens, index + 1) : null;
  }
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
