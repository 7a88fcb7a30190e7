import type { SupportKind } from '@/core/guidance/contract';
import { hasAbusePhrase } from '@/core/safety/abusePhrases';
import type { EntryDetail } from '../journal/entryStore';

/** The kind of help that the phone's checks or the server's have found this entry to need. */
export function getEntrySupport(entry: EntryDetail): SupportKind | null {
  if (entry.crisisFlag || entry.reflection?.status === 'crisis_redirect') return 'crisis';
  return entry.reflection?.support ?? (hasAbusePhrase(entry.text) ? 'abuse' : null);
}
