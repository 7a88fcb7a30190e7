import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '@/services/system';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ type }) => {
    // `isConnected` is also false for an unknown transport, where a request is worth attempting.
    isOnline = type !== NetInfoStateType.none;
    listeners.forEach((listener) => listener());
  });
  // iOS delivers no network events to an app in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
