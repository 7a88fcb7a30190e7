import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { queryKeys } from '@/hooks/queryKeys';
import { DELETION_STAGE_QUERY_KEY } from '@/hooks/useAccountDeletion';
import { getHasEntriesOptions } from '@/hooks/useArchiveSearch';
import { getEntitlementOptions } from '@/hooks/useEntitlement';
import { getEntryListOptions } from '@/hooks/useEntries';
import { readDeletionStage } from '@/services/account/accountDeletion';
import { getAccount } from '@/services/account/accountStore';
import { getDatabaseErrorCode, type DatabaseErrorCode } from '@/services/database/DatabaseError';
import type { JournalDatabase } from '@/services/database/journalDatabase';
import { deleteJournal, openJournal, type JournalStorage } from '@/services/database/openJournal';

type JournalConnection = { database: JournalDatabase } | { errorCode: DatabaseErrorCode };

export function useJournalConnection() {
  const services = useServices();
  const queryClient = useQueryClient();
  const [connection, setConnection] = useState<JournalConnection | null>(null);

  useEffect(() => {
    void connectToJournal(services, queryClient).then(setConnection);
  }, [queryClient, services]);

  useEffect(() => {
    if (connection && 'database' in connection) return () => void connection.database.close();
  }, [connection]);

  async function retry() {
    // The cache can hold rows of a journal that has since been repaired or replaced.
    queryClient.removeQueries();
    setConnection(await connectToJournal(services, queryClient));
  }

  async function startFresh() {
    await deleteJournal(services);
    await retry();
  }

  function startRepair() {
    setConnection({ errorCode: 'corrupt' });
  }

  return { connection, retry, startFresh, startRepair };
}

async function connectToJournal(
  storage: JournalStorage,
  queryClient: QueryClient
): Promise<JournalConnection> {
  let database: JournalDatabase | undefined;
  try {
    database = await openJournal(storage);
    const account = await getAccount(database);
    // These decide which screen comes first, so the first frame needs them.
    queryClient.setQueryData(queryKeys.account, account);
    queryClient.setQueryData(DELETION_STAGE_QUERY_KEY, await readDeletionStage(database));
    if (account) await prefetchConfessTab(database, queryClient);
    return { database };
  } catch (error) {
    await database?.close();
    return { errorCode: getDatabaseErrorCode(error) };
  }
}

/** Lets the first frame show entries instead of a skeleton. The tab retries a failed query. */
async function prefetchConfessTab(database: JournalDatabase, queryClient: QueryClient) {
  await Promise.all([
    queryClient.prefetchInfiniteQuery(getEntryListOptions(database, 'open')),
    queryClient.prefetchQuery(getHasEntriesOptions(database)),
    queryClient.prefetchQuery(getEntitlementOptions(database)),
  ]);
}
