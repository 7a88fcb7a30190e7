import { MAX_SUMMARY_LENGTH, MIN_SUMMARY_LENGTH } from '@/core/limits';
import { countCharacters } from '@/core/text/count';
import { splitSentences } from '../../language/sentences';
import { findIdentifiers, type Identifier } from './findIdentifiers';
import { removeIdentifiers } from './removeIdentifiers';

/** Offered when a summary consists of little but identifying details. */
export const FALLBACK_SUMMARY = 'Please pray for a need that God knows.';

const MAX_PASS_COUNT = 3;

/** "someone" is longer than a short name, so a cleaned summary can exceed the limit. */
function shortenToLimit(text: string): string {
  const sentences = splitSentences(text);
  const parts = sentences.length > 1 ? sentences : text.split(' ');
  if (countCharacters(text) <= MAX_SUMMARY_LENGTH) return text;
  return shortenToLimit(parts.slice(0, -1).join(' '));
}

/** Returns a summary of valid length in which `findIdentifiers` finds nothing. */
export async function cleanSummary(summary: string, identifiers: Identifier[]): Promise<string> {
  let text = summary;
  let remaining = identifiers;
  // A removal joins its neighbours, which can form a new identifier.
  for (let pass = 0; pass < MAX_PASS_COUNT && remaining.length > 0; pass++) {
    text = shortenToLimit(removeIdentifiers(text, remaining));
    remaining = await findIdentifiers(text);
  }
  const isUsable = remaining.length === 0 && countCharacters(text) >= MIN_SUMMARY_LENGTH;
  return isUsable ? text : FALLBACK_SUMMARY;
}
