import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { Appear } from '@/components/shared/shapes/Appear';
import type { Size } from '@/components/shared/shapes/geometry';
import { useViewport } from '@/hooks/useViewport';
import { clamp } from '@/services/numbers/range';
import { type DotRows, writeRows } from '@/services/teaching/dots';
import { space, timings } from '@/theme';

import { MovingDots, StillDots } from './DotPaths';
import { layOutDots } from './dotsLayout';
import { RowGuides } from './RowGuides';

interface DotsProps extends Size {
  dots: DotRows;
  color: string;
  /** An example stands still, because the chart above it is what moves then. */
  still: boolean;
}

const LARGEST_PITCH = 40;

/** A number as dots. They fall from a heap into their rows, and move again when the rows change. */
export function Dots({ dots, color, still, width, height }: DotsProps): ReactNode {
  const { zoom } = useViewport();
  const { count, perRow, rectangle } = dots;
  // A rectangle's sides are numbered, where that leaves enough room for the dots.
  const fontSize =
    rectangle && height >= 80 * zoom ? Math.round(clamp(height * 0.11, 14, 24 * zoom)) : 0;
  const room = { width: width - 3.2 * fontSize, height: height - 1.3 * fontSize - space.xs };
  const layout = layOutDots({ count, perRow, rectangle }, room, LARGEST_PITCH * zoom);
  const guides = <RowGuides layout={layout} room={room} color={color} fontSize={fontSize} />;
  const Paths = still ? StillDots : MovingDots;
  return (
    <View
      testID="dots"
      {...imageProps(writeRows(dots))}
      style={{ ...room, marginTop: 1.3 * fontSize }}
    >
      {still ? (
        guides
      ) : (
        <Appear
          key={`${count} ${perRow}`}
          animate
          drop={0}
          delay={timings.dots - timings.appear}
          style={StyleSheet.absoluteFill}
        >
          {guides}
        </Appear>
      )}
      <Paths layout={layout} room={room} color={color} />
    </View>
  );
}
