import { useEffect } from 'react';
import { useDatabase } from '@/context/database';
import { compactJournal, compactWhenIdle } from '@/services/database/compactJournal';
import { useIsInForeground } from './useIsInView';

/** Completes deletions while the user is not waiting: in the background, or when idle. */
export function useJournalCompaction(): void {
  const database = useDatabase();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isInForeground) return compactWhenIdle(database);
    // A failed compaction stays pending, and is attempted again at the next app state change.
    compactJournal(database).catch(() => undefined);
  }, [database, isInForeground]);
}
