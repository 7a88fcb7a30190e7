import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's Back calls it instead of navigating. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
