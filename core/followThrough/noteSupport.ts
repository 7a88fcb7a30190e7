import type { SupportKind } from '../guidance/contract';
import { hasAbusePhrase } from '../safety/abusePhrases';
import { hasCrisisPhrase } from '../safety/crisisPhrases';

/** The kind of help to offer for a note typed in an examination or on laying an entry down. */
export function getNoteSupport(note: string): SupportKind | null {
  if (hasCrisisPhrase(note)) return 'crisis';
  return hasAbusePhrase(note) ? 'abuse' : null;
}
