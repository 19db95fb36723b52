import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { isPrime, kindOf } from '@/services/numbers/primes';
import { palette } from '@/theme';

import { DiscBox, DiscNumber, DiscShape, spokenAs } from '../Disc';
import { centeredAt } from '../geometry';
import { GREEN, SNAP } from './divisionShapes';
import { GLOW_RADIUS } from './treeLayout';

export interface CellIdentity {
  value: number;
  testID: string;
  label: string;
  radius: number;
}

/** Puts a control round a cell's face. Without one, a cell is only a picture. */
export type WrapCell = (cell: CellIdentity, face: ReactNode) => ReactNode;

interface TreeCellProps {
  value: number;
  radius: number;
  hasSplit: boolean;
  /** The progress of the division that makes this cell. */
  birth: SharedValue<number>;
  wrapCell?: WrapCell;
}

export const TreeCell = memo(function TreeCell(props: TreeCellProps) {
  const { value, radius, hasSplit, birth, wrapCell } = props;
  const look = isPrime(value) ? 'prime' : hasSplit ? 'spent' : 'composite';
  const testID = `node-${kindOf(value)}`;
  const label = `${value}, ${kindOf(value)}${hasSplit ? ', split' : ''}`;
  const numberIn = useAnimatedStyle(() => ({
    opacity: interpolate(birth.get(), [0.34, 0.44], [0, 1], 'clamp'),
  }));

  const shape = <DiscShape radius={radius} look={look} />;
  const face = (
    <DiscBox radius={radius} {...(!wrapCell && { testID, ...spokenAs(label) })}>
      {look === 'prime' ? (
        <TurningPrime radius={radius} birth={birth}>
          {shape}
        </TurningPrime>
      ) : (
        shape
      )}
      <Animated.View style={numberIn}>
        <DiscNumber value={value} radius={radius} look={look} />
      </Animated.View>
    </DiscBox>
  );
  return wrapCell ? wrapCell({ value, testID, label, radius }, face) : face;
});

type TurningPrimeProps = PropsWithChildren<Pick<TreeCellProps, 'radius' | 'birth'>>;

/** A prime is violet while it is part of its parent, and glows green once it is free. */
function TurningPrime({ radius, birth, children }: TurningPrimeProps): ReactNode {
  const glow = useAnimatedStyle(() => {
    if (birth.get() < SNAP) return { opacity: 0 };
    const scale = interpolate(birth.get(), [SNAP, 0.86, 1], [0.7, 1.22, 1]);
    return { opacity: 0.55, transform: [{ scale }] };
  });
  const violet = useAnimatedStyle(() => ({
    opacity: interpolate(birth.get(), [SNAP, GREEN], [1, 0], 'clamp'),
  }));
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[styles.glow, centeredAt({ x: radius, y: radius }, 2 * GLOW_RADIUS * radius), glow]}
      />
      {children}
      <Animated.View style={[styles.violet, violet]} />
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: 999, backgroundColor: palette.primeGlow },
  violet: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: 999,
    backgroundColor: palette.composite,
  },
});
