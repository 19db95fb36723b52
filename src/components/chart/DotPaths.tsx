import { type ReactNode, useLayoutEffect } from 'react';
import {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';

import { AnimatedPath } from '@/components/shared/shapes/AnimatedPath';
import { Drawing } from '@/components/shared/shapes/Drawing';
import type { Size } from '@/components/shared/shapes/geometry';
import { palette, timings } from '@/theme';

import type { DotsLayout } from './dotsLayout';
import { type DotsMove, drawDots, frameAt, frameAtRest, heapOf } from './dotsMotion';

interface DotPathsProps {
  layout: DotsLayout;
  room: Size;
  color: string;
}

const IN_ROWS = { testID: 'dots-in-rows', fill: 'none', strokeLinecap: 'round' } as const;
const LEFT_OVER = { testID: 'dots-left-over', fill: 'none', stroke: palette.caution };
const NOTHING = { d: 'M0 0', strokeWidth: 1 };
const FADED = { testID: 'faded-dots', strokeOpacity: 0.55 };

export function StillDots({
  layout,
  room,
  color,
  faded,
}: DotPathsProps & { faded?: boolean }): ReactNode {
  const { inRows, leftOver } = drawDots(frameAtRest(layout), layout.rows);
  return (
    <Drawing {...room}>
      <Path {...IN_ROWS} {...inRows} {...(faded && FADED)} stroke={color} />
      <Path {...LEFT_OVER} {...leftOver} {...(faded && FADED)} />
    </Drawing>
  );
}

/** All the dots are one drawing, moved on the UI thread. */
export function MovingDots({ layout, room, color }: DotPathsProps): ReactNode {
  const move = useSharedValue<DotsMove | null>(null);
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      // The same dots go on from wherever they are, so that a quick second press makes no jump.
      const last = move.get();
      const same = last !== null && last.to.count === layout.count;
      move.set({ from: same ? frameAt(last, progress.get()) : heapOf(layout, room), to: layout });
      progress.set(0);
      progress.set(withTiming(1, { duration: timings.dots, easing: Easing.linear }));
    });
  }, [layout, room, move, progress]);

  const drawn = useDerivedValue(() => {
    const now = move.get();
    return now && drawDots(frameAt(now, progress.get()), now.to.rows);
  });
  const inRows = useAnimatedProps(() => drawn.get()?.inRows ?? NOTHING);
  const leftOver = useAnimatedProps(() => drawn.get()?.leftOver ?? NOTHING);

  return (
    <Drawing {...room}>
      <AnimatedPath {...IN_ROWS} animatedProps={inRows} stroke={color} />
      <AnimatedPath {...LEFT_OVER} animatedProps={leftOver} />
    </Drawing>
  );
}
