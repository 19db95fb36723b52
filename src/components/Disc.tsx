import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { palette, textSize } from '@/theme';

import { Figure } from './AppText';

/** `spent` is a composite that has split; `awaited` is a prime that is still to be found. */
export type DiscLook = 'prime' | 'composite' | 'spent' | 'awaited';

const LOOKS = {
  prime: { fill: palette.surface, edge: palette.prime, ink: palette.onFill },
  composite: { fill: palette.composite, edge: palette.composite, ink: palette.onFill },
  spent: { fill: palette.compositeTint, edge: palette.composite, ink: palette.composite },
  awaited: { fill: palette.surface, edge: palette.faint, ink: palette.muted },
};

/** A prime's ring stands clear of its core, so that it can be told without colour. */
export function ringOf(radius: number): { width: number; coreRadius: number } {
  const width = Math.max(1.25, radius * 0.075);
  return { width, coreRadius: radius - 2 * width };
}

/** A browser clips each drawing unless told not to, and pays for it in every frame of a split. */
export const UNCLIPPED = { overflow: 'visible' } as const;

interface ShapeProps {
  radius: number;
  look: DiscLook;
}

export function DiscShape({ radius, look }: ShapeProps): ReactNode {
  const ring = ringOf(radius);
  return (
    <Svg width={2 * radius} height={2 * radius} style={styles.shape}>
      <Circle
        cx={radius}
        cy={radius}
        r={radius - ring.width / 2}
        fill={LOOKS[look].fill}
        stroke={LOOKS[look].edge}
        strokeWidth={ring.width}
        strokeDasharray={look === 'awaited' ? [3, 3] : undefined}
      />
      {look === 'prime' && (
        <Circle cx={radius} cy={radius} r={ring.coreRadius} fill={palette.prime} />
      )}
    </Svg>
  );
}

interface DiscProps extends ShapeProps {
  value: number;
}

export function DiscNumber({ value, radius, look }: DiscProps): ReactNode {
  const fontSize = Math.max(textSize.sm, Math.round(radius * (value > 99 ? 0.8 : 0.92)));
  return <Figure style={{ fontSize, color: LOOKS[look].ink }}>{value}</Figure>;
}

export function DiscBox({ radius, style, ...rest }: ViewProps & { radius: number }): ReactNode {
  return <View style={[styles.box, { width: 2 * radius, height: 2 * radius }, style]} {...rest} />;
}

/** A number in its circle, as it looks on every screen. */
export const Disc = memo(function Disc({ value, radius, look, ...rest }: DiscProps & ViewProps) {
  return (
    <DiscBox radius={radius} {...rest}>
      <DiscShape radius={radius} look={look} />
      <DiscNumber value={value} radius={radius} look={look} />
    </DiscBox>
  );
});

/** Makes a drawing one stop for a screen reader. */
export const spokenAs = (label: string): ViewProps => ({
  accessible: true,
  role: 'img',
  'aria-label': label,
});

const styles = StyleSheet.create({
  shape: { ...StyleSheet.absoluteFillObject, ...UNCLIPPED },
  box: { alignItems: 'center', justifyContent: 'center' },
});
