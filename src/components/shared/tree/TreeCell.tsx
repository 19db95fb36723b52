import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { FactorNode } from '@/services/numbers/factorTree';
import { corner, palette, TARGET } from '@/theme';

import { imageProps } from '../accessibility';
import { Disc, type DiscLook, DiscNumber } from '../shapes/Disc';
import { centeredAt } from '../shapes/geometry';
import { GREEN, SNAP } from './divisionShapes';
import { GLOW_RADIUS } from './treeLayout';
import { birthOf, cellAt } from './treeMotion';
import type { TreeClock } from './useTreeClock';

export interface CellControlProps extends PropsWithChildren {
  cell: FactorNode;
  radius: number;
  /** The side of the box that the cell is centred in. */
  box: number;
  testID: string;
  label: string;
}

/** Puts a control on a cell's face, or gives null to leave the cell a picture. */
export type CellControl = (props: CellControlProps) => ReactNode;

interface TreeCellProps extends TreeClock {
  cell: FactorNode;
  look: DiscLook;
  radius: number;
  /** Whether its split may still be under way. */
  newborn: boolean;
  control?: CellControl;
}

export function TreeCell({
  cell,
  look,
  radius,
  newborn,
  control,
  motion,
  clock,
}: TreeCellProps): ReactNode {
  const { id, value } = cell;
  // Wide enough for any control on the cell: Android drops touches outside a parent's box.
  const box = Math.max(TARGET, 2 * radius);
  const travel = useAnimatedStyle(() => {
    const at = cellAt(motion.get(), clock.get(), id);
    return {
      opacity: at ? 1 : 0,
      transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }],
    };
  });

  const kind = look === 'spent' ? 'composite' : look;
  const testID = `node-${kind}`;
  const label = `${value}, ${{ prime: 'prime', composite: 'composite', spent: 'composite, split', open: 'not checked yet' }[look]}`;
  const face = (
    <View style={styles.passive}>
      {look === 'prime' && <Glow id={id} radius={radius} clock={clock} />}
      <Disc value={value} radius={radius} look={look} />
      {newborn && <Membrane id={id} value={value} radius={radius} clock={clock} />}
    </View>
  );
  return (
    <Animated.View style={[styles.cell, centeredAt({ x: 0, y: 0 }, box), travel]}>
      {control?.({ cell, radius, box, testID, label, children: face }) ?? (
        <View testID={testID} {...imageProps(label)}>
          {face}
        </View>
      )}
    </Animated.View>
  );
}

interface BirthProps extends Pick<TreeClock, 'clock'> {
  id: number;
  radius: number;
}

function Glow({ id, radius, clock }: BirthProps): ReactNode {
  const glow = useAnimatedStyle(() => {
    const age = clock.get() - birthOf(id);
    return { transform: [{ scale: interpolate(age, [SNAP, 0.86, 1], [0.7, 1.2, 1], 'clamp') }] };
  });
  return (
    <Animated.View
      style={[styles.glow, centeredAt({ x: radius, y: radius }, 2 * GLOW_RADIUS * radius), glow]}
    />
  );
}

/** A half is violet while it is part of its parent. It shows its number, and then its own colour. */
function Membrane({ id, value, radius, clock }: BirthProps & { value: number }): ReactNode {
  const violet = useAnimatedStyle(() => ({
    opacity: interpolate(clock.get() - birthOf(id), [SNAP, GREEN], [1, 0], 'clamp'),
  }));
  const numberIn = useAnimatedStyle(() => ({
    opacity: interpolate(clock.get() - birthOf(id), [0.34, 0.44], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.membrane, violet]}>
      <Animated.View style={numberIn}>
        <DiscNumber value={value} radius={radius} look="composite" />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  glow: { borderRadius: corner.round, backgroundColor: palette.primeGlow },
  membrane: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.composite,
  },
});
