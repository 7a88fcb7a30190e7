import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { queryKeys } from './queryKeys';

/** Reads a system setting, and again on each return to the app, as it may have changed meanwhile. */
export function useDeviceQuery<Value>(name: string, readValue: () => Promise<Value>) {
  const { data, refetch } = useQuery({
    queryKey: [...queryKeys.device, name],
    queryFn: () => readValue(),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return data;
}
