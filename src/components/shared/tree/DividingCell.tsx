import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { Split } from '@/services/numbers/factorTree';
import { palette } from '@/theme';

import { AnimatedPath } from '../shapes/AnimatedPath';
import { DiscNumber } from '../shapes/Disc';
import { Drawing } from '../shapes/Drawing';
import { centeredAt, type Size } from '../shapes/geometry';
import { GREEN, membranePath, SNAP } from './divisionShapes';
import type { TreeFrame } from './treeMotion';

interface DividingCellProps extends Size {
  frame: DerivedValue<TreeFrame>;
  radius: number;
  splits: Split[];
}

/**
 * The violet cell that stretches and pinches in two. One serves every split of its tree: it lies
 * over the two halves, and fades to show their own colours once they have parted.
 */
export function DividingCell({
  frame,
  radius,
  splits,
  width,
  height,
}: DividingCellProps): ReactNode {
  const membrane = useAnimatedProps(() => {
    const { division } = frame.get();
    if (!division) return { d: 'M0 0', fillOpacity: 0 };
    return {
      d: membranePath(division, radius),
      fillOpacity: interpolate(division.progress, [SNAP, GREEN], [1, 0], 'clamp'),
    };
  });
  const newest = splits.at(-1);
  const rider = { frame, radius, split: splits.length - 1 };
  return (
    <>
      <Drawing width={width} height={height}>
        <AnimatedPath testID="waist" animatedProps={membrane} fill={palette.composite} />
      </Drawing>
      {newest &&
        [newest.factor, newest.value, newest.rest].map((value, place) => (
          <Rider key={place} value={value} side={place - 1} {...rider} />
        ))}
    </>
  );
}

interface RiderProps extends Pick<DividingCellProps, 'frame' | 'radius'> {
  value: number;
  /** −1 and 1 are the halves, and 0 is the parent. */
  side: number;
  split: number;
}

/** The parent's number rides on the cell until the halves are far enough apart to show theirs. */
function Rider({ value, side, split, frame, radius }: RiderProps): ReactNode {
  const ride = useAnimatedStyle(() => {
    const { division } = frame.get();
    if (division?.split !== split) return { opacity: 0 };
    const { x, y, reach, progress } = division;
    const opacity =
      side === 0
        ? interpolate(progress, [0.25, 0.34], [1, 0], 'clamp')
        : interpolate(progress, [0.34, 0.44, SNAP, GREEN], [0, 1, 1, 0], 'clamp');
    // Reanimated skips a style that has not changed, but takes each transform for a new one.
    if (opacity === 0) return { opacity };
    return {
      opacity,
      transform: [{ translateX: x + side * reach - radius }, { translateY: y - radius }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.rider, centeredAt({ x: radius, y: radius }, 2 * radius), ride]}
    >
      <DiscNumber value={value} radius={radius} look="composite" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rider: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
