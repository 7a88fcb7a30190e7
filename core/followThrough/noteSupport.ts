import type { SupportKind } from '../guidance/contract';
import { hasAbusePhrase } from '../safety/abusePhrases';
import { hasCrisisPhrase } from '../safety/crisisPhrases';
import { isNotBlank } from '../text/textSchema';

/** The kind of help to offer for a note typed in an examination or on laying an entry down. */
export function getNoteSupport(note: string): SupportKind | null {
  // The matchers compile on their first call, which an empty field should not trigger.
  if (!isNotBlank(note)) return null;
  if (hasCrisisPhrase(note)) return 'crisis';
  return hasAbusePhrase(note) ? 'abuse' : null;
}
