import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { usePreviousCount } from '@/hooks/useEntrance';
import { useViewport } from '@/hooks/useViewport';
import { type FactorNode, openSplits, splitCount } from '@/services/numbers/factorTree';
import { DIVISION_SHARE } from '@/theme';

import type { Room } from '../geometry';
import { CellDivision, cellSlot } from './CellDivision';
import { SplitNotes } from './SplitNotes';
import { TreeCell, type WrapCell } from './TreeCell';
import { layOutNotedTree, layOutTree } from './treeLayout';

interface FactorTreeProps extends Room {
  tree: FactorNode;
  stepMs: number;
  /** Writes each split's sum and reason by it. */
  withNotes?: boolean;
  wrapCell?: WrapCell;
  /** Sizes the cells as for a tree of this many splits, so that two trees can match. */
  sizedFor?: number;
}

const LARGEST_RADIUS = 34;

/** Draws a tree's expanded splits. When it gains exactly one, that cell divides. */
export function FactorTree(props: FactorTreeProps): ReactNode {
  const { tree, width, height, stepMs, withNotes, wrapCell, sizedFor = 0 } = props;
  const { zoom } = useViewport();
  const levels = splitCount(tree.value);
  const layout = useMemo(() => {
    const room = { width, height };
    if (withNotes) return layOutNotedTree(levels, room, LARGEST_RADIUS * zoom);
    return layOutTree(levels, room, layOutTree(sizedFor, room, LARGEST_RADIUS * zoom).radius);
  }, [levels, sizedFor, width, height, withNotes, zoom]);
  const splits = openSplits(tree);
  const justDivided = usePreviousCount(splits.length) === splits.length - 1;
  const born = useSharedValue(1);

  return (
    <View style={{ width, height }}>
      <View style={cellSlot(layout.root, layout.radius)}>
        <TreeCell
          value={tree.value}
          radius={layout.radius}
          hasSplit={splits.length > 0}
          birth={born}
          wrapCell={wrapCell}
        />
      </View>
      {splits.map(({ value }, level) => (
        <CellDivision
          key={value}
          value={value}
          places={layout.splits[level]}
          radius={layout.radius}
          live={justDivided && level === splits.length - 1}
          duration={stepMs * DIVISION_SHARE}
          restHasSplit={level < splits.length - 1}
          wrapCell={wrapCell}
        />
      ))}
      {layout.notes && (
        <SplitNotes form="product" values={splits.map(({ value }) => value)} {...layout.notes} />
      )}
    </View>
  );
}
