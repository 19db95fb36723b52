import { useLayoutEffect, useRef } from 'react';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { timings } from '@/theme';

import { treeAt, type TreeFrame, type TreeMotion } from './treeMotion';

/**
 * The tree as it stands in each frame. One more split divides, one fewer merges back,
 * and any other change shows at once. A split that comes early hurries the one before it.
 */
export function useTreeFrame(latest: TreeMotion, divisionMs: number): DerivedValue<TreeFrame> {
  const splits = latest.parents.length;
  const motion = useSharedValue(latest);
  const clock = useSharedValue(splits);
  const shown = useRef(splits);

  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = splits;
    scheduleOnUI(() => {
      'worklet';
      // A split that is taken back needs its old keyframe to merge from.
      if (splits !== before - 1) motion.set(latest);
      if (splits === before + 1) {
        clock.set(Math.min(clock.get(), before));
        clock.set(withTiming(splits, { duration: divisionMs, easing: Easing.linear }));
      } else if (splits === before - 1) {
        clock.set(withTiming(splits, { duration: timings.appear, easing: Easing.linear }));
      } else if (splits !== before) {
        clock.set(splits);
      }
    });
  }, [latest, splits, divisionMs, motion, clock]);

  return useDerivedValue(() => treeAt(motion.get(), clock.get()));
}
