import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '@/redux/hooks';
import { lockActions } from '@/redux/lockSlice';
import { readClock } from '@/services/lock/readClock';

export function useLockTriggers(lockDelaySec: number): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const clock = readClock();
      if (appState === 'active')
        dispatch(lockActions.becomeActive({ clock, delayMs: lockDelaySec * 1000 }));
      else if (appState === 'background') dispatch(lockActions.enterBackground(clock));
      // Face ID and Control Centre make the app inactive, which covers it but must not lock it.
      else dispatch(lockActions.becomeInactive());
    });
    return () => subscription.remove();
  }, [dispatch, lockDelaySec]);
}
