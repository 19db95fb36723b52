import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { splitThatMade } from '@/services/numbers/factorTree';
import { corner, palette, TARGET } from '@/theme';

import { imageProps } from '../accessibility';
import { Disc, type DiscLook } from '../shapes/Disc';
import { centeredAt, type Point } from '../shapes/geometry';
import { SNAP } from './divisionShapes';
import { GLOW_RADIUS } from './treeLayout';
import type { TreeFrame } from './treeMotion';

export interface CellControlProps extends PropsWithChildren {
  id: number;
  value: number;
  look: DiscLook;
  radius: number;
  /** The side of the box that the cell is centred in. */
  box: number;
  testID: string;
  label: string;
}

/** Puts a control on a cell's face, or gives null to leave the cell a picture. */
export type CellControl = (props: CellControlProps) => ReactNode;

interface TreeCellProps extends Pick<CellControlProps, 'id' | 'value' | 'look' | 'radius'> {
  frame: DerivedValue<TreeFrame>;
  control?: CellControl;
}

const SPOKEN: Record<DiscLook, string> = {
  prime: 'prime',
  composite: 'composite',
  spent: 'composite, split',
  open: 'not checked yet',
};

export function TreeCell({ id, value, look, radius, frame, control }: TreeCellProps): ReactNode {
  // Wide enough for any control on the cell: Android drops touches outside a parent's box.
  const box = Math.max(TARGET, 2 * radius);
  const testID = `node-${look === 'spent' ? 'composite' : look}`;
  const label = `${value}, ${SPOKEN[look]}`;
  const face = (
    <View style={styles.passive}>
      {look === 'prime' && <View style={[styles.glow, haloOf({ x: radius, y: radius }, radius)]} />}
      <Disc value={value} radius={radius} look={look} />
    </View>
  );
  // Made apart from the control, so that a cell without one is not drawn again at each key.
  const picture = (
    <View testID={testID} {...imageProps(label)}>
      {face}
    </View>
  );
  return (
    <Travel id={id} box={box} frame={frame}>
      {control?.({ id, value, look, radius, box, testID, label, children: face }) ?? picture}
    </Travel>
  );
}

export const haloOf = (center: Point, radius: number): ViewStyle => ({
  ...centeredAt(center, 2 * GLOW_RADIUS * radius),
  borderRadius: corner.round,
});

type TravelProps = PropsWithChildren<Pick<TreeCellProps, 'id' | 'frame'> & { box: number }>;

/** A newborn cell shows once the waist has snapped, and swells a little as it comes free. */
function Travel({ id, box, frame, children }: TravelProps): ReactNode {
  const travel = useAnimatedStyle(() => {
    const { cells, division } = frame.get();
    const age = division?.split === splitThatMade(id) ? division.progress : 1;
    const { x, y } = cells[id] ?? cells[0];
    return {
      opacity: id < cells.length && age >= SNAP ? 1 : 0,
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: interpolate(age, [SNAP, 0.88, 1], [0.78, 1.1, 1], 'clamp') },
      ],
    };
  });
  return (
    <Animated.View style={[styles.cell, centeredAt({ x: 0, y: 0 }, box), travel]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  glow: { backgroundColor: palette.primeGlow },
});
