import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LARGEST } from '@/services/numbers/range';
import { corner, palette, textSize } from '@/theme';

import { PictureText } from '../text/AppText';

/** `spent` is a composite that has split; `open` is a number that the child has yet to judge. */
export type DiscLook = 'prime' | 'composite' | 'spent' | 'open';

const LOOKS = {
  prime: { fill: palette.surface, edge: palette.prime, ink: palette.onFill },
  composite: { fill: palette.composite, edge: palette.composite, ink: palette.onFill },
  spent: { fill: palette.compositeTint, edge: palette.composite, ink: palette.composite },
  open: { fill: palette.surface, edge: palette.muted, ink: palette.ink },
};

interface DiscProps {
  value: number | '?';
  radius: number;
  look: DiscLook;
}

export function DiscNumber({ value, radius, look }: DiscProps): ReactNode {
  const fontSize = Math.max(textSize.sm, Math.round(radius * (value === LARGEST ? 0.8 : 0.92)));
  return <PictureText style={{ fontSize, color: LOOKS[look].ink }}>{value}</PictureText>;
}

/** A number in its circle, as it looks on every screen. A prime's ring tells it without colour. */
export function Disc({ value, radius, look, style, ...rest }: DiscProps & ViewProps): ReactNode {
  const ring = radius < 20 ? 1 : 2;
  const { fill, edge } = LOOKS[look];
  const side = 2 * radius;
  return (
    <View
      style={[
        styles.disc,
        { width: side, height: side, borderWidth: ring, borderColor: edge, backgroundColor: fill },
        style,
      ]}
      {...rest}
    >
      {look === 'prime' && <View style={[styles.core, { margin: ring }]} />}
      <DiscNumber value={value} radius={radius} look={look} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  core: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: corner.round,
    backgroundColor: palette.prime,
  },
});
