import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The SDK's React Native build exports this function, but its published types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export async function loadAuthPersistence(): Promise<Persistence> {
  const { getReactNativePersistence } = await import('firebase/auth');
  return getReactNativePersistence(AsyncStorage);
}
