import { useLayoutEffect, useRef } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '@/theme';

import type { TreeMotion } from './treeMotion';

export interface TreeClock {
  motion: SharedValue<TreeMotion>;
  clock: SharedValue<number>;
}

/**
 * Runs the clock up to the tree's number of splits. One more split divides, one fewer merges back,
 * and any other change shows at once. A split that comes early hurries the one before it.
 */
export function useTreeClock(latest: TreeMotion, divisionMs: number): TreeClock {
  const splits = latest.parents.length;
  const motion = useSharedValue(latest);
  const clock = useSharedValue(splits);
  const shown = useRef(splits);

  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = splits;
    // A split that is taken back needs its old keyframe to merge from.
    if (splits !== before - 1) motion.set(latest);
    if (splits === before + 1) {
      if (clock.get() > before) clock.set(before);
      clock.set(withTiming(splits, { duration: divisionMs, easing: Easing.linear }));
    } else if (splits === before - 1) {
      clock.set(withTiming(splits, { duration: timings.appear, easing: Easing.linear }));
    } else if (splits !== before) {
      clock.set(splits);
    }
  }, [latest, splits, divisionMs, motion, clock]);

  return { motion, clock };
}
