/** Splits a comma-separated lexicon entry into its terms. */
export function parseTerms(terms: string | undefined): string[] {
  return terms === undefined ? [] : terms.split(',').map((term) => term.trim());
}
