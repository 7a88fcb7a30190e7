import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `stop`, which must be stable, on leaving the screen or the foreground. The app locks only
 * after leaving the foreground, so this covers the lock too.
 */
export function useStopWhenHidden(stop: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') stop();
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [stop])
  );
}
