import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/services/numbers/range';
import { corner, palette, space } from '@/theme';

import { Disc } from '../shapes/Disc';
import { centeredAt } from '../shapes/geometry';
import { PictureText } from '../text/AppText';
import { cellCenter, COLUMNS, type FillTone } from './gridShapes';

/** Wider than a fingertip, so that the pressed circle shows round it. */
const LEAST_RADIUS = 36;

interface SwollenCircleProps {
  n: number;
  pitch: number;
  /** Null for a circle that is not filled. */
  tone: FillTone | null;
}

export function SwollenCircle({ n, pitch, tone }: SwollenCircleProps): ReactNode {
  const radius = Math.max(LEAST_RADIUS, pitch * 0.8);
  const center = cellCenter(n, pitch);
  // It rises a little, so that its number clears the finger, and stays on its card at the edges.
  const edge = radius - space.xs;
  const place = centeredAt(
    {
      x: clamp(center.x, edge, pitch * COLUMNS - edge),
      y: Math.max(edge, center.y - radius * 0.6),
    },
    2 * radius
  );
  const fill = tone ? palette[tone] : n === 1 ? palette.neitherTint : palette.tint;
  return (
    <View aria-hidden testID="swollen" style={[styles.swollen, place]}>
      {tone === 'prime' ? (
        <Disc value={n} radius={radius} look="prime" />
      ) : (
        <View style={[styles.bubble, { backgroundColor: fill }]}>
          <PictureText
            style={{ fontSize: radius * 0.85, color: tone ? palette.onFill : palette.ink }}
          >
            {n}
          </PictureText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swollen: { pointerEvents: 'none' },
  bubble: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: corner.round,
    borderColor: palette.surface,
  },
});
