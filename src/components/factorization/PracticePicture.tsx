import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/shared/controls/Buttons';
import { DivisionLadder, leastLadderHeight } from '@/components/shared/ladder/DivisionLadder';
import type { DiscLook } from '@/components/shared/shapes/Disc';
import type { Size } from '@/components/shared/shapes/geometry';
import { FactorTree, LARGEST_RADIUS, lookByKind } from '@/components/shared/tree/FactorTree';
import { type CellControl, type CellControlProps, haloOf } from '@/components/shared/tree/TreeCell';
import { layOutGrowingTree, leastTreeHeight } from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/shared/useViewport';
import { currentCell, ladderSoFar, openCells, type Practice } from '@/services/activities/practice';
import { type FactorNode, splitCount } from '@/services/numbers/factorTree';
import { divisionsOf } from '@/services/numbers/ladder';
import type { FactorMethod } from '@/services/teaching/factorStory';
import { writeDivision } from '@/services/text/factorText';
import { palette } from '@/theme';

interface PracticePictureProps extends Size {
  practice: Practice;
  onChoose: (id: number) => void;
  /** Told, after each change, how far down the picture the number in hand stands. */
  onHeightInHand: (y: number) => void;
}

export const leastWorkingHeight = (n: number, method: FactorMethod): number =>
  method === 'tree' ? leastTreeHeight(splitCount(n)) : leastLadderHeight(splitCount(n) + 1);

/** An open cell is neutral, so that its colour gives nothing away. */
export function looksInPractice(practice: Practice): (cell: FactorNode) => DiscLook {
  const open = openCells(practice);
  return (cell) => (open.includes(cell) ? 'open' : lookByKind(cell));
}

export function PracticeTree(props: PracticePictureProps): ReactNode {
  const { practice, onChoose, onHeightInHand, width, height } = props;
  const { zoom } = useViewport();
  const { tree } = practice;
  const currentId = currentCell(practice)?.id;
  const layout = layOutGrowingTree(tree, { width, height }, LARGEST_RADIUS * zoom);
  const { y } = layout.keyframes[layout.keyframes.length - 1][currentId ?? tree.id];
  useEffect(() => onHeightInHand(y), [y, practice, onHeightInHand]);
  const control: CellControl = (cell) =>
    cell.look === 'open' ? (
      <OpenCell {...cell} current={cell.id === currentId} onChoose={onChoose} />
    ) : null;
  return (
    <FactorTree
      tree={tree}
      layout={layout}
      lookOf={looksInPractice(practice)}
      control={control}
      width={width}
      height={height}
    />
  );
}

type OpenCellProps = CellControlProps & { current: boolean; onChoose: (id: number) => void };

function OpenCell({
  id,
  radius,
  box,
  testID,
  label,
  current,
  onChoose,
  children,
}: OpenCellProps): ReactNode {
  return (
    <Tappable
      testID={testID}
      aria-label={current ? `${label}, chosen` : label}
      onPress={() => onChoose(id)}
      style={{ minWidth: box, minHeight: box }}
    >
      {current && <View style={[styles.ring, haloOf({ x: box / 2, y: box / 2 }, radius)]} />}
      {children}
    </Tappable>
  );
}

export function PracticeLadder(props: PracticePictureProps): ReactNode {
  const { practice, onHeightInHand, width, height } = props;
  const ladder = ladderSoFar(practice);
  const allRungs = splitCount(practice.tree.value) + 1;
  const y = (height * (ladder.rungs.length + 0.5)) / (allRungs + 1);
  useEffect(() => onHeightInHand(y), [y, practice, onHeightInHand]);
  return (
    <DivisionLadder
      ladder={ladder}
      rungsShown={ladder.rungs.length}
      notes={divisionsOf(ladder).map((split) => ({ sum: writeDivision(split) }))}
      sizedFor={allRungs}
      openBottom={currentCell(practice) !== undefined}
      width={width}
      height={height}
    />
  );
}

const styles = StyleSheet.create({
  ring: { backgroundColor: palette.accent, pointerEvents: 'none' },
});
