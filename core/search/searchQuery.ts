import { removeIgnoredCharacters, splitWords } from './searchWords';
import { listWordForms } from './wordForms';

/** `word` accepts any form of a term. `prefix` also accepts a word that starts with it. */
export type MatchKind = 'word' | 'prefix';

export type SearchTerm = { prefixes: string[]; forms: Set<string> };

/** Returns one term for each distinct word. Punctuation only separates words. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const termsByWord = new Map<string, SearchTerm>();
  for (const { folded, start, end } of splitWords(query)) {
    if (folded === '') continue;
    // In scripts that the index does not fold, such as Hangul, only the typed spelling matches.
    const typed = removeIgnoredCharacters(query.slice(start, end)).normalize('NFC').toLowerCase();
    const prefixes = [...new Set([folded, typed])];
    termsByWord.set(folded, { prefixes, forms: new Set([...prefixes, ...listWordForms(folded)]) });
  }
  return [...termsByWord.values()];
}

export function isTermMatch(term: SearchTerm, matchKind: MatchKind, foldedWord: string): boolean {
  if (term.forms.has(foldedWord)) return true;
  return matchKind === 'prefix' && hasTermPrefix(term, foldedWord);
}

/** Returns an FTS5 query. Words hold no punctuation and are quoted, so none is read as syntax. */
export function buildMatchExpression(term: SearchTerm, matchKind: MatchKind): string {
  const quoteWord = (word: string) => `"${word}"`;
  const forms = [...term.forms];
  if (matchKind === 'word') return forms.map(quoteWord).join(' OR ');
  return [
    ...term.prefixes.map((prefix) => `${quoteWord(prefix)}*`),
    ...forms.filter((form) => !hasTermPrefix(term, form)).map(quoteWord),
  ].join(' OR ');
}

function hasTermPrefix(term: SearchTerm, word: string): boolean {
  return term.prefixes.some((prefix) => word.startsWith(prefix));
}
