import { useEffect, type PropsWithChildren } from 'react';
import { DatabaseContext } from '@/context/database';
import { StartRepairContext } from '@/context/journalRepair';
import { useServices } from '@/context/services';
import { useAppFonts } from '@/context/theme/useAppFonts';
import { useJournalConnection } from './_hooks/useJournalConnection';
import { useStoredPreferences } from './_hooks/useStoredPreferences';
import { JournalUnavailable } from './JournalUnavailable';

/** Loads the journal, the preferences and the fonts concurrently, behind the splash screen. */
export function JournalGate({ children }: PropsWithChildren) {
  const { system } = useServices();
  const { connection, retry, startFresh, startRepair } = useJournalConnection();
  const hasPreferences = useStoredPreferences();
  const hasFonts = useAppFonts();
  const isReady = hasPreferences && hasFonts && connection !== null;

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;
  if ('errorCode' in connection) {
    return (
      <JournalUnavailable
        errorCode={connection.errorCode}
        onRetry={retry}
        onStartFresh={startFresh}
      />
    );
  }
  return (
    <DatabaseContext value={connection.database}>
      <StartRepairContext value={startRepair}>{children}</StartRepairContext>
    </DatabaseContext>
  );
}
