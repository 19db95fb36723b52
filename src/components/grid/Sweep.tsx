import { type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { timings } from '@/theme';

import { sweptPath } from './gridShapes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SweepProps {
  numbers: readonly number[];
  color: string;
  pitch: number;
  radius: number;
  /** While false it shows nothing, and winds back for the next numbers. */
  running: boolean;
}

/** Grows each number's circle in counting order, as a single animated path. */
export function Sweep({ numbers, color, pitch, radius, running }: SweepProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!running) return;
    const timing = { duration: timings.sweep, easing: Easing.linear };
    progress.set(numbers.length > 1 ? withTiming(1, timing) : 1);
    return () => progress.set(0);
  }, [running, numbers, progress]);
  const sweep = useAnimatedProps(() => ({ d: sweptPath(numbers, pitch, radius, progress.get()) }));
  return <AnimatedPath testID="grid-fill" animatedProps={sweep} fill={running ? color : 'none'} />;
}
