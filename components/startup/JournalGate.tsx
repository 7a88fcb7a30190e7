import { useEffect, type PropsWithChildren } from 'react';
import { DatabaseContext } from '@/context/database';
import { StartRepairContext } from '@/context/journalRepair';
import { useServices } from '@/context/services';
import { useAppFonts } from '@/context/theme/useAppFonts';
import { useJournalConnection } from './_hooks/useJournalConnection';
import { JournalUnavailable } from './JournalUnavailable';

/** Renders its children once the journal is open. The splash screen shows until then. */
export function JournalGate({ children }: PropsWithChildren) {
  const { system } = useServices();
  const { connection, retry, startFresh, startRepair } = useJournalConnection();
  const isReady = useAppFonts() && connection !== null;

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
