import { useQuery } from '@tanstack/react-query';
import type { ThemeId } from '@/core/guidance/themes';
import { loadSummarySuggestions } from '@/services/wall/summarySuggestions';
import { queryKeys } from './queryKeys';

export function useSummarySuggestions(theme: ThemeId | null) {
  return useQuery({
    queryKey: [...queryKeys.themeContent, 'summarySuggestions', theme],
    queryFn: () => (theme ? loadSummarySuggestions(theme) : null),
    gcTime: 0,
  });
}
