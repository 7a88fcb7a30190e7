import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's Back calls it instead of navigating. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  // The latest subscriber wins, so subscribing on each render could take Back from the lock screen.
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
