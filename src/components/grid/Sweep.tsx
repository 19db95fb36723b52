import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useEntrance } from '@/hooks/useEntrance';
import { timings } from '@/theme';

import { sweptPath } from './gridShapes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SweepProps {
  numbers: readonly number[];
  color: string;
  pitch: number;
  radius: number;
}

/** Grows each number's circle in counting order, once, as a single animated path. */
export function Sweep({ numbers, color, pitch, radius }: SweepProps): ReactNode {
  const progress = useEntrance(numbers.length > 1, timings.sweep);
  const sweep = useAnimatedProps(() => ({ d: sweptPath(numbers, pitch, radius, progress.get()) }));
  return <AnimatedPath testID="grid-fill" animatedProps={sweep} fill={color} />;
}
