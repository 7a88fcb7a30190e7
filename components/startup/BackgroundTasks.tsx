import { useAccountSync } from '@/hooks/useAccountSync';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useJournalCompaction } from '@/hooks/useJournalCompaction';
import { useOwnPostSync } from '@/hooks/useOwnPostSync';
import { useReminderSync } from '@/hooks/useReminderSync';

/** Signing in evaluates the Firebase SDK, which would delay the first screen. */
const START_DELAY_MS = 500;

/** Mounted once the disclaimers are accepted. Nothing contacts the server before that. */
export function BackgroundTasks() {
  return useHasElapsed(START_DELAY_MS) && <RunningTasks />;
}

function RunningTasks() {
  useAccountSync();
  useEntitlementSync();
  useJournalCompaction();
  useOwnPostSync();
  useReminderSync();
  return null;
}
