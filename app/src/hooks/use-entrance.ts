import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

let prefersStillness = false;
const notePreference = (isReduced: boolean): void => void (prefersStillness = isReduced);

export function followMotionPreference(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', notePreference);
  return AccessibilityInfo.isReduceMotionEnabled().then(notePreference);
}

/** Springs from 0 to 1 as its component appears. With reduced motion it is 1 from the start. */
export function useEntrance(): Animated.Value {
  const [isStill] = useState(prefersStillness);
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    if (isStill) return;
    const spring = Animated.spring(progress, {
      toValue: 1,
      stiffness: 420,
      damping: 32,
      overshootClamping: true,
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [isStill, progress]);
  return progress;
}
