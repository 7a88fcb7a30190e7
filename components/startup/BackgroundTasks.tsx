import { useAccountSync } from '@/hooks/useAccountSync';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useJournalCompaction } from '@/hooks/useJournalCompaction';
import { useOwnPostSync } from '@/hooks/useOwnPostSync';
import { useReminderSync } from '@/hooks/useReminderSync';

/** Mounted once the disclaimers are accepted. Nothing contacts the server before that. */
export function BackgroundTasks() {
  useAccountSync();
  useEntitlementSync();
  useJournalCompaction();
  useOwnPostSync();
  useReminderSync();
  return null;
}
