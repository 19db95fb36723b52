import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/shared/controls/Buttons';
import { DivisionLadder } from '@/components/shared/ladder/DivisionLadder';
import { Appear } from '@/components/shared/shapes/Appear';
import type { DiscLook } from '@/components/shared/shapes/Disc';
import { centeredAt, type Size } from '@/components/shared/shapes/geometry';
import { FactorTree, LARGEST_RADIUS, lookByKind } from '@/components/shared/tree/FactorTree';
import type { CellControl, CellControlProps } from '@/components/shared/tree/TreeCell';
import { GLOW_RADIUS, layOutGrowingTree } from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/useViewport';
import { currentCell, ladderSoFar, openCells, type Practice } from '@/services/activities/practice';
import { type FactorNode, splitCount } from '@/services/numbers/factorTree';
import { divisionsOf } from '@/services/numbers/ladder';
import { writeDivision } from '@/services/teaching/factorText';
import { corner, palette, timings } from '@/theme';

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
  const current = currentCell(practice);
  const control: CellControl = (props) =>
    lookInPractice(practice, props.cell) === 'open' ? (
      <OpenCell {...props} current={props.cell.id === current?.id} onChoose={onChoose} />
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
  cell,
  radius,
  box,
  testID,
  label,
  current,
  onChoose,
  children,
}: OpenCellProps): ReactNode {
  const ring = centeredAt({ x: box / 2, y: box / 2 }, 2 * GLOW_RADIUS * radius);
  return (
    <Tappable
      testID={testID}
      aria-label={current ? `${label}, chosen` : label}
      onPress={() => onChoose(cell.id)}
      style={{ minWidth: box, minHeight: box }}
    >
      {current && <Appear animate drop={0} delay={timings.appear} style={[ring, styles.ring]} />}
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
  ring: { borderRadius: corner.round, backgroundColor: palette.accent, pointerEvents: 'none' },
});
