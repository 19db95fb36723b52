import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';

import { useEntrance } from '@/hooks/shared/useEntrance';
import { palette, timings } from '@/theme';

import { AnimatedPath } from '../shapes/AnimatedPath';
import { Drawing } from '../shapes/Drawing';
import { circleRadius, COLUMNS, type FillTone, wavePath } from './gridShapes';

interface SweepProps {
  numbers: readonly number[];
  tone: FillTone;
  pitch: number;
}

/**
 * A wave that runs once through the filled circles, in counting order. It is a drawing of its own,
 * because Android redraws the whole of an SVG whenever any part of it changes.
 */
export function Sweep({ numbers, tone, pitch }: SweepProps): ReactNode {
  const progress = useEntrance(true, timings.sweep);
  const radius = circleRadius(pitch);
  const wave = useAnimatedProps(() => ({ d: wavePath(numbers, pitch, radius, progress.get()) }));
  return (
    <Drawing width={pitch * COLUMNS} height={pitch * COLUMNS}>
      <AnimatedPath testID="grid-sweep" animatedProps={wave} fill={palette[tone]} />
    </Drawing>
  );
}
