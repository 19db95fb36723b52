import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/shared/controls/Buttons';
import { DivisionLadder } from '@/components/shared/ladder/DivisionLadder';
import type { DiscLook } from '@/components/shared/shapes/Disc';
import type { Size } from '@/components/shared/shapes/geometry';
import { FactorTree, LARGEST_RADIUS, lookByKind } from '@/components/shared/tree/FactorTree';
import { type CellControl, type CellControlProps, haloOf } from '@/components/shared/tree/TreeCell';
import { layOutGrowingTree } from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/useViewport';
import { currentCell, ladderSoFar, openCells, type Practice } from '@/services/activities/practice';
import { type FactorNode, splitCount } from '@/services/numbers/factorTree';
import { divisionsOf } from '@/services/numbers/ladder';
import { writeDivision } from '@/services/text/factorText';
import { palette } from '@/theme';

interface PracticePictureProps extends Size {
  practice: Practice;
  stepMs: number;
  onChoose: (id: number) => void;
}

/** An open cell is neutral, so that its colour gives nothing away. */
export function lookInPractice(practice: Practice, cell: FactorNode): DiscLook {
  return openCells(practice).some(({ id }) => id === cell.id) ? 'open' : lookByKind(cell);
}

export function PracticeTree({
  practice,
  stepMs,
  onChoose,
  width,
  height,
}: PracticePictureProps): ReactNode {
  const { zoom } = useViewport();
  const { tree } = practice;
  const currentId = currentCell(practice)?.id;
  const control: CellControl = (cell) =>
    cell.look === 'open' ? (
      <OpenCell {...cell} current={cell.id === currentId} onChoose={onChoose} />
    ) : null;
  return (
    <FactorTree
      tree={tree}
      layout={layOutGrowingTree(tree, { width, height }, LARGEST_RADIUS * zoom)}
      stepMs={stepMs}
      lookOf={(cell) => lookInPractice(practice, cell)}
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

export function PracticeLadder({
  practice,
  width,
  height,
}: Size & { practice: Practice }): ReactNode {
  const ladder = ladderSoFar(practice);
  return (
    <DivisionLadder
      ladder={ladder}
      rungsShown={ladder.rungs.length}
      notes={divisionsOf(ladder).map((split) => ({ sum: writeDivision(split) }))}
      sizedFor={splitCount(practice.tree.value) + 1}
      openBottom={currentCell(practice) !== undefined}
      width={width}
      height={height}
    />
  );
}

const styles = StyleSheet.create({
  ring: { backgroundColor: palette.accent, pointerEvents: 'none' },
});
