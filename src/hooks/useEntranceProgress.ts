import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 200;

/** Rises from 0 to 1 after the first render, and at once under the reduced-motion setting. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    async function startAnimation(): Promise<void> {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
    void startAnimation();
  }, [progress]);
  return progress;
}
