import { useContext, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { ReducedMotionContext } from '@/context/ReducedMotionContext';
import { TRANSITION_DURATION_MS } from '@/theme/tokens';

/**
 * Drives the entry and exit of an overlay. `progress` runs from 0 to 1 while `value` is set, and
 * `shownValue` keeps the last value until the exit has finished.
 */
export function usePresence<Value>(value: Value | null): {
  shownValue: Value | null;
  progress: Animated.Value;
} {
  const isMotionReduced = useContext(ReducedMotionContext);
  const [progress] = useState(() => new Animated.Value(0));
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue && (value !== null || isMotionReduced)) setLastValue(value);

  const isPresent = value !== null;
  useEffect(() => {
    const toValue = isPresent ? 1 : 0;
    if (isMotionReduced) return progress.setValue(toValue);
    const animation = Animated.timing(progress, {
      toValue,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && !isPresent && setLastValue(null));
    return () => animation.stop();
  }, [isPresent, isMotionReduced, progress]);

  return { shownValue: value ?? lastValue, progress };
}
