import { useMutation, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { formatDate } from '@/core/time/dates';
import {
  dismissBackupOffer,
  readBackupStatus,
  recordBackup,
} from '@/services/transfer/backupStatus';
import {
  createBackupFile,
  createExportFile,
  type JournalFile,
} from '@/services/transfer/createJournalFile';
import { refreshPostsForExport } from '@/services/transfer/refreshPostsForExport';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useWithoutLocking } from './useWithoutLocking';
import { useProgress } from './useProgress';

export type FileRequest = { kind: 'export' } | { kind: 'backup'; passphrase: string };

export type SharedFile = JournalFile & { arePostsCurrent: boolean };

// Under `journal`, because the offer depends on the number of entries.
const BACKUP_STATUS_QUERY_KEY = [...queryKeys.journal, 'backupStatus'];

function useBackupStatus() {
  const database = useDatabase();
  return useQuery({ queryKey: BACKUP_STATUS_QUERY_KEY, queryFn: () => readBackupStatus(database) });
}

/** Returns null until the status has been read. */
export function useLastBackup(): { hasBackup: boolean; label: string } | null {
  const { data: status } = useBackupStatus();
  if (!status) return null;
  return status.lastBackupAt === null
    ? { hasBackup: false, label: 'No backup made on this phone' }
    : { hasBackup: true, label: `Last backup made on ${formatDate(status.lastBackupAt)}` };
}

export function useBackupOffer() {
  const { data: status } = useBackupStatus();
  const dismissal = useDatabaseMutation(dismissBackupOffer, [BACKUP_STATUS_QUERY_KEY]);
  return { isOffered: status?.isOffered ?? false, dismissOffer: () => dismissal.mutateAsync() };
}

/** Writes an export or a backup and opens the share sheet. */
export function useShareJournalFile() {
  const services = useServices();
  const database = useDatabase();
  const withoutLocking = useWithoutLocking();
  const backupRecord = useDatabaseMutation(recordBackup, [BACKUP_STATUS_QUERY_KEY]);
  const [progress, setProgress] = useProgress();

  async function shareJournalFile(request: FileRequest): Promise<SharedFile> {
    const arePostsCurrent = await refreshPostsForExport(database, services.backend);
    const options = { arePostsCurrent, onProgress: setProgress };
    const file = await (request.kind === 'backup'
      ? createBackupFile(services, database, { ...options, passphrase: request.passphrase })
      : createExportFile(services, database, options));
    await withoutLocking(() => services.fileExchange.shareFile(file, file.mimeType));
    if (request.kind === 'backup') backupRecord.mutate();
    return { ...file, arePostsCurrent };
  }

  const sharing = useMutation({ mutationFn: shareJournalFile, onMutate: () => setProgress(0) });
  return { sharing, progress };
}
