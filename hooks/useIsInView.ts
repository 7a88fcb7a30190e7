import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '@/redux/hooks';
import { useAccount } from './useAccount';

/** Whether the calling screen is focused, with the app unlocked and in the foreground. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isLockEnabled = useAccount().data?.lockEnabled ?? false;
  const isLocked = useAppSelector((state) => isLockEnabled && state.lock.isLocked);
  return isFocused && isInForeground && !isLocked;
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
