import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import type { InsightsPeriod } from '@/core/peace/insights';
import { rankTagSuggestions } from '@/core/peace/tags';
import {
  addCheckInForToday,
  deleteCheckIn,
  getCheckIn,
  listCheckInsOnDate,
  listTagSuggestions,
  saveCheckIn,
} from '@/services/peace/checkInStore';
import { getRecentMoods, listCheckInMonths, listMonthMoods } from '@/services/peace/dailyMoods';
import { loadInsights } from '@/services/peace/loadInsights';
import { CHECK_IN_DRAFT } from '@/services/peace/storedValues';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useRecentMoods(today: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.checkIns, 'recent', today],
    queryFn: () => getRecentMoods(database, today),
  });
}

export function useMonthMoods(month: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.checkIns, 'month', month],
    queryFn: () => listMonthMoods(database, month),
  });
}

export function useCheckInMonths() {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.checkIns, 'months'],
    queryFn: () => listCheckInMonths(database),
  });
}

export function useCheckInsOnDate(localDate: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.checkIns, 'date', localDate],
    queryFn: () => listCheckInsOnDate(database, localDate),
  });
}

export function useCheckIn(checkInId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.checkIns, 'checkIn', checkInId],
    queryFn: () => getCheckIn(database, checkInId),
    // The editor reads its initial values once, so it must not get a stale cached copy.
    gcTime: 0,
  });
}

export function useTagSuggestions(): string[] {
  const database = useDatabase();
  const { data: suggestions } = useQuery({
    queryKey: [...queryKeys.checkIns, 'tagSuggestions'],
    queryFn: () => listTagSuggestions(database),
  });
  return suggestions ?? rankTagSuggestions([]);
}

export function useInsights(period: InsightsPeriod, today: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.checkIns, 'insights', period, today],
    queryFn: () => loadInsights(database, period, today),
    placeholderData: keepPreviousData,
    // Writes to entries and plan progress do not invalidate this key, so nothing is cached.
    staleTime: 0,
    gcTime: 0,
  });
}

export function useAddCheckInForToday() {
  return useDatabaseMutation(addCheckInForToday, [
    queryKeys.checkIns,
    [...queryKeys.storedValues, CHECK_IN_DRAFT.key],
  ]);
}

export function useSaveCheckIn() {
  return useDatabaseMutation(saveCheckIn, [queryKeys.checkIns]);
}

export function useDeleteCheckIn() {
  return useDatabaseMutation(deleteCheckIn, [queryKeys.checkIns]);
}
