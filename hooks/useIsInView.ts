import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
