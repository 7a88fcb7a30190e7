import { parseTerms } from '../lexicons/parseTerms';
import type { ParsedToken } from './parseEntry';
import { CLAUSE_OPENERS, FILLERS, getLemma } from './words';

const GAP = '*';
const MAX_GAP_LENGTH = 3;
const CONTEXT_LENGTH = 2;
const UNSTEMMED_KEY = /^[*@=]/;
// "My boss keeps mocking me" and "my boss always mocks me" both match "@ mock me".
const SKIPPABLE_WORDS = new Set(['keep', 'keeps', 'kept', 'always', 'constantly', 'still']);

type Pattern<Label> = { label: Label; keys: string[]; index: number };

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

export type PatternMatcher<Label> = (tokens: ParsedToken[]) => readonly PatternMatch<Label>[];

/**
 * Compiles comma-separated patterns. A word matches any of its forms, "=died" that form alone,
 * "@" any person but the writer, "@child" a token of that class, and "*" up to three tokens within
 * one clause.
 */
export function createPatternMatcher<Label>(
  entries: (readonly [label: Label, patterns: string])[]
): PatternMatcher<Label> {
  const findCandidates = indexPatterns(
    entries
      .flatMap(([label, patterns]) => parseTerms(patterns).map((source) => ({ label, source })))
      .map(({ label, source }, index) => ({ label, keys: compilePattern(source), index }))
  );

  function findMatches(tokens: ParsedToken[]) {
    const candidates = findCandidates(tokens);
    const matches: PatternMatch<Label>[] = [];
    tokens.forEach((head, startIndex) => {
      for (const firstKey of listKeys(head)) {
        for (const { label, keys } of candidates) {
          if (keys[0] !== firstKey) continue;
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
  }

  // Each stage of reading an entry matches the same sentences.
  const matchesByTokens = new WeakMap<ParsedToken[], PatternMatch<Label>[]>();
  return (tokens) => {
    const matches = matchesByTokens.get(tokens) ?? findMatches(tokens);
    matchesByTokens.set(tokens, matches);
    return matches;
  };
}

/** Returns a function that lists, in their order, the patterns whose keys all occur in `tokens`. */
function indexPatterns<Label>(patterns: Pattern<Label>[]) {
  const keyCounts = new Map<string, number>();
  const getCount = (key: string) => keyCounts.get(key) ?? 0;
  for (const key of patterns.flatMap(({ keys }) => keys)) keyCounts.set(key, getCount(key) + 1);

  const patternsByRarestKey = new Map<string, Pattern<Label>[]>();
  for (const pattern of patterns) {
    const [key = GAP] = pattern.keys.toSorted((left, right) => getCount(left) - getCount(right));
    patternsByRarestKey.set(key, [...(patternsByRarestKey.get(key) ?? []), pattern]);
  }

  return (tokens: ParsedToken[]) => {
    const presentKeys = new Set([GAP, ...tokens.flatMap(listKeys)]);
    return [...presentKeys]
      .flatMap((key) => patternsByRarestKey.get(key) ?? [])
      .filter(({ keys }) => keys.every((key) => presentKeys.has(key)))
      .sort((left, right) => left.index - right.index);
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
