import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

type ProgressOptions = { durationMs: number; isLooping?: boolean };

/** Runs a value from 0 to 1 on mount. With reduced motion it jumps to 1. */
export function useAnimatedProgress({ durationMs, isLooping = false }: ProgressOptions) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: isLooping ? Easing.linear : Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    const animation = isLooping ? Animated.loop(timing) : timing;
    animation.start();
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isReduced) return;
      animation.stop();
      progress.setValue(1);
    });
    return () => animation.stop();
  }, [durationMs, isLooping, progress]);

  return progress;
}
