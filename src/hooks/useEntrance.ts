import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * Runs evenly from 0 to 1 on the UI thread when a component first appears. It is 1 at once if
 * `animate` is or becomes false, or with reduced motion.
 */
export function useEntrance(animate: boolean, duration: number): SharedValue<number> {
  const moving = !useReducedMotion() && animate;
  const progress = useSharedValue(moving ? 0 : 1);

  useEffect(() => {
    if (!moving) return;
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
    return () => {
      cancelAnimation(progress);
      progress.set(1);
    };
  }, [moving, duration, progress]);

  return progress;
}

/** What `count` was before its latest change; at first, the count itself. */
export function usePreviousCount(count: number): number {
  const [seen, setSeen] = useState({ previous: count, count });
  if (seen.count === count) return seen.previous;
  setSeen({ previous: seen.count, count });
  return seen.count;
}
