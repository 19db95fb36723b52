import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useEntrance } from '@/hooks/useEntrance';
import { palette, timings } from '@/theme';

import { ringOf } from '../Disc';
import { circleRadius, circlesPath, COLUMNS, sweptPath } from './gridShapes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export type FillTone = 'prime' | 'composite' | 'accent';

interface GridFillProps {
  numbers: readonly number[];
  tone: FillTone;
  pitch: number;
}

/** Fills circles in counting order. Each set of numbers needs its own `key`, and sweeps once. */
export const GridFill = memo(function GridFill({ numbers, tone, pitch }: GridFillProps) {
  const outer = circleRadius(pitch);
  const ring = ringOf(outer);
  const radius = tone === 'prime' ? ring.coreRadius : outer;
  const progress = useEntrance(numbers.length > 1, timings.sweep);
  const sweep = useAnimatedProps(() => ({ d: sweptPath(numbers, pitch, radius, progress.get()) }));

  return (
    <Svg width={pitch * COLUMNS} height={pitch * COLUMNS} style={StyleSheet.absoluteFill}>
      {tone === 'prime' && (
        <Path
          d={circlesPath(numbers, pitch, outer - ring.width / 2)}
          fill={palette.surface}
          stroke={palette.prime}
          strokeWidth={ring.width}
        />
      )}
      {/* A first wash keeps the white numbers readable until the sweep arrives. */}
      <Path d={circlesPath(numbers, pitch, radius)} fill={palette[tone]} fillOpacity={0.4} />
      <AnimatedPath testID="grid-fill" animatedProps={sweep} fill={palette[tone]} />
    </Svg>
  );
});
