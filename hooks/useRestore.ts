import { useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import type { JournalSnapshot } from '@/core/transfer/exportFormat';
import { readSignedInUid } from '@/services/account/readSignedInUid';
import type { ProgressListener } from '@/services/transfer/batches';
import {
  replaceJournal,
  restoreSnapshot,
  type RestoreResult,
} from '@/services/transfer/restoreSnapshot';
import { useAccount } from './useAccount';

export type RestoreFunction = (
  snapshot: JournalSnapshot,
  onProgress: ProgressListener
) => Promise<RestoreResult>;

export function useMergeIntoJournal(): RestoreFunction {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data: account } = useAccount();
  const readUid = useReadUid();

  return async (snapshot, onProgress) => {
    const uid = account?.uid ?? (await readUid());
    const result = await restoreSnapshot(database, snapshot, { uid, onProgress });
    // Not awaited, because some queries wait for the server.
    void queryClient.invalidateQueries();
    return result;
  };
}

export function useReplaceJournal(): RestoreFunction {
  const services = useServices();
  const readUid = useReadUid();
  return async (snapshot, onProgress) =>
    replaceJournal(services, snapshot, { uid: await readUid(), onProgress });
}

/** The sign-in can outlive the journal. If it cannot be read, the writing is still restored. */
function useReadUid(): () => Promise<string | null> {
  const { backend } = useServices();
  return () => readSignedInUid(backend).catch(() => null);
}
