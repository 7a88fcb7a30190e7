import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/hooks/queryKeys';

// Dynamic imports keep both libraries out of the launch path. They load through a query rather
// than React.lazy, because React keeps a Suspense fallback on screen for at least 300 ms.
const LIBRARY_QUERY_OPTIONS = { staleTime: 'static', gcTime: Infinity } as const;

export function useChartLibrary() {
  return useQuery({
    ...LIBRARY_QUERY_OPTIONS,
    queryKey: [...queryKeys.checkIns, 'chartLibrary'],
    queryFn: async () => {
      const { LineChart } = await import('react-native-gifted-charts');
      return { LineChart };
    },
  });
}

export function useCalendarLibrary() {
  return useQuery({
    ...LIBRARY_QUERY_OPTIONS,
    queryKey: [...queryKeys.checkIns, 'calendarLibrary'],
    queryFn: async () => {
      const { Calendar } = await import('react-native-calendars');
      return { Calendar };
    },
  });
}
