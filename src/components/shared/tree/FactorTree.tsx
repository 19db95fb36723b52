import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';

import { useDivisionMs } from '@/hooks/shared/usePacing';
import { cellsOf, type FactorNode, parentsOf, splitsOf } from '@/services/numbers/factorTree';
import { isPrime } from '@/services/numbers/primes';
import { noteOn } from '@/services/text/factorText';
import { palette } from '@/theme';

import { AnimatedPath } from '../shapes/AnimatedPath';
import type { DiscLook } from '../shapes/Disc';
import { Drawing } from '../shapes/Drawing';
import type { Size } from '../shapes/geometry';
import { StepNotes } from '../text/StepNotes';
import { DividingCell } from './DividingCell';
import { type CellControl, TreeCell } from './TreeCell';
import type { TreeLayout } from './treeLayout';
import { useTreeFrame } from './useTreeFrame';

export const LARGEST_RADIUS = 34;

export function lookByKind({ value, expanded }: FactorNode): DiscLook {
  return expanded ? 'spent' : isPrime(value) ? 'prime' : 'composite';
}

interface FactorTreeProps extends Size {
  tree: FactorNode;
  layout: TreeLayout;
  lookOf?: (cell: FactorNode) => DiscLook;
  control?: CellControl;
}

/** Draws a tree's expanded splits. When it gains one, that cell divides. */
export function FactorTree(props: FactorTreeProps): ReactNode {
  const { tree, layout, width, height, lookOf, control } = props;
  const { radius, keyframes, notes } = layout;
  const splits = splitsOf(tree);
  const parents = parentsOf(tree).map(({ id }) => id);
  const frame = useTreeFrame({ radius, keyframes, parents }, useDivisionMs());
  const branches = useAnimatedProps(() => ({ d: frame.get().branches }));

  return (
    <View style={{ width, height }}>
      <Drawing width={width} height={height}>
        <AnimatedPath
          animatedProps={branches}
          stroke={palette.faint}
          strokeWidth={Math.max(2, radius * 0.12)}
        />
      </Drawing>
      {cellsOf(tree).map((cell) => (
        <TreeCell
          key={cell.id}
          id={cell.id}
          value={cell.value}
          look={(lookOf ?? lookByKind)(cell)}
          radius={radius}
          frame={frame}
          control={control}
        />
      ))}
      <DividingCell frame={frame} radius={radius} splits={splits} width={width} height={height} />
      {notes && <StepNotes notes={splits.map((split) => noteOn(split))} {...notes} />}
    </View>
  );
}
