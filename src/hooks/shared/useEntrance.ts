import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/**
 * Runs evenly from 0 to 1 on the UI thread when a component first appears. It is 1 at once if
 * `animate` is or becomes false, or with reduced motion.
 */
export function useEntrance(animate: boolean, duration: number, delay = 0): SharedValue<number> {
  const moving = !useReducedMotion() && animate;
  const progress = useSharedValue(moving ? 0 : 1);

  useEffect(() => {
    if (!moving) return;
    progress.set(withDelay(delay, withTiming(1, { duration, easing: Easing.linear })));
    return () => {
      cancelAnimation(progress);
      progress.set(1);
    };
  }, [moving, duration, delay, progress]);

  return progress;
}
