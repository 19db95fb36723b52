import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

import { usePrevious } from '@/hooks/usePrevious';
import { cellsOf, type FactorNode, parentsOf, splitsOf } from '@/services/numbers/factorTree';
import { isPrime } from '@/services/numbers/primes';
import { noteOn } from '@/services/teaching/factorText';
import { DIVISION_SHARE, palette } from '@/theme';

import { AnimatedPath } from '../shapes/AnimatedPath';
import { type DiscLook, DiscNumber } from '../shapes/Disc';
import { Drawing } from '../shapes/Drawing';
import { centeredAt, type Size } from '../shapes/geometry';
import { StepNotes } from '../text/StepNotes';
import { waistPath } from './divisionShapes';
import { type CellControl, TreeCell } from './TreeCell';
import type { TreeLayout } from './treeLayout';
import { birthOf, branchesPath, dividingAt } from './treeMotion';
import { type TreeClock, useTreeClock } from './useTreeClock';

export const LARGEST_RADIUS = 34;

export function lookByKind({ value, expanded }: FactorNode): DiscLook {
  return expanded ? 'spent' : isPrime(value) ? 'prime' : 'composite';
}

interface FactorTreeProps extends Size {
  tree: FactorNode;
  layout: TreeLayout;
  stepMs: number;
  lookOf?: (cell: FactorNode) => DiscLook;
  control?: CellControl;
}

/** Draws a tree's expanded splits. When it gains one, that cell divides. */
export function FactorTree(props: FactorTreeProps): ReactNode {
  const { tree, layout, width, height, stepMs, lookOf, control } = props;
  const { radius, keyframes, notes } = layout;
  const parents = parentsOf(tree);
  const { motion, clock } = useTreeClock(
    { radius, keyframes, parents: parents.map(({ id }) => id) },
    stepMs * DIVISION_SHARE
  );
  const grewByOne = usePrevious(parents.length) === parents.length - 1;
  const branches = useAnimatedProps(() => ({ d: branchesPath(motion.get(), clock.get()) }));
  const waist = useAnimatedProps(() => {
    const pose = dividingAt(motion.get(), clock.get());
    return { d: pose ? waistPath(pose, motion.get().radius) : 'M0 0' };
  });

  return (
    <View style={{ width, height }}>
      <Drawing width={width} height={height}>
        <AnimatedPath
          animatedProps={branches}
          stroke={palette.faint}
          strokeWidth={Math.max(2, radius * 0.12)}
        />
        <AnimatedPath testID="waist" animatedProps={waist} fill={palette.composite} />
      </Drawing>
      {cellsOf(tree).map((cell) => (
        <TreeCell
          key={`${cell.id}:${cell.value}`}
          cell={cell}
          look={(lookOf ?? lookByKind)(cell)}
          radius={radius}
          newborn={grewByOne && cell.id > 0 && birthOf(cell.id) >= parents.length - 2}
          control={control}
          motion={motion}
          clock={clock}
        />
      ))}
      <CarriedNumber value={parents.at(-1)?.value} radius={radius} motion={motion} clock={clock} />
      {notes && <StepNotes notes={splitsOf(tree).map((split) => noteOn(split))} {...notes} />}
    </View>
  );
}

/** The parent's number rides on the newest split until the halves are far enough apart for theirs. */
function CarriedNumber({
  value,
  radius,
  motion,
  clock,
}: TreeClock & { value?: number; radius: number }): ReactNode {
  const ride = useAnimatedStyle(() => {
    const progress = clock.get() - (motion.get().parents.length - 1);
    const pose = progress > 0 && progress < 0.34 ? dividingAt(motion.get(), clock.get()) : null;
    // Reanimated skips a style that has not changed, but takes each transform for a new one.
    if (!pose) return { opacity: 0 };
    const opacity = interpolate(progress, [0.25, 0.34], [1, 0], 'clamp');
    return { opacity, transform: [{ translateX: pose.x }, { translateY: pose.y }] };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.carried, centeredAt({ x: 0, y: 0 }, 2 * radius), ride]}
    >
      {value && <DiscNumber value={value} radius={radius} look="composite" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  carried: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
