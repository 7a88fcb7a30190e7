import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { qualifiesForRepeatNotice } from '@/services/followThrough/repeatedEntries';
import { queryKeys } from './queryKeys';

export function useQualifiesForRepeatNotice(entryId: string): boolean {
  const database = useDatabase();
  const { data: qualifies = false } = useQuery({
    queryKey: [...queryKeys.journal, 'repeatNotice', entryId],
    queryFn: () => qualifiesForRepeatNotice(database, entryId),
    // A cached result could predate a crisis or abuse flag.
    gcTime: 0,
  });
  return qualifies;
}
