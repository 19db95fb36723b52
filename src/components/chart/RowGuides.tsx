import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Drawing } from '@/components/shared/shapes/Drawing';
import { centeredAt, type Point, type Size } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { useEntrance } from '@/hooks/useEntrance';
import { type DotRows, fullRows } from '@/services/teaching/dots';
import { LINE_HEIGHT, palette, timings } from '@/theme';

import type { DotsLayout } from './dotsLayout';

interface RowGuidesProps {
  dots: DotRows;
  layout: DotsLayout;
  room: Size;
  color: string;
  /** Of the numbers on a rectangle's sides; 0 leaves them out. */
  fontSize: number;
}

/** A band behind each full row, and a dashed one round the row that could not be filled. */
export function RowGuides({ dots, layout, room, color, fontSize }: RowGuidesProps): ReactNode {
  const progress = useEntrance(true, timings.dots);
  const arrival = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.5, 1], [0, 1], 'clamp'),
  }));
  const { pitch, rowStarts } = layout;
  const radius = pitch * 0.48;
  const length = (dots.perRow - 1) * pitch;
  const end = `a${radius} ${radius} 0 0 1 0`;
  const bands = (starts: Point[]): string =>
    starts.reduce(
      (path, { x, y }) =>
        `${path}M${x} ${y - radius}h${length}${end} ${2 * radius}h${-length}${end} ${-2 * radius}z`,
      'M0 0'
    );
  const rows = fullRows(dots);
  const [first] = rowStarts;
  const side = (center: Point, value: number): ReactNode => (
    <PictureText
      style={[
        centeredAt(center, 2.4 * fontSize, LINE_HEIGHT * fontSize),
        styles.side,
        { fontSize, color },
      ]}
    >
      {value}
    </PictureText>
  );

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, arrival]}>
      <Drawing {...room}>
        <Path d={bands(rowStarts.slice(0, rows))} fill={color} fillOpacity={0.18} />
        <Path
          d={bands(rowStarts.slice(rows))}
          fill="none"
          stroke={palette.caution}
          strokeWidth={1}
          strokeDasharray={[3, 3]}
        />
      </Drawing>
      {fontSize > 0 && side({ x: first.x - radius - 0.9 * fontSize, y: room.height / 2 }, rows)}
      {fontSize > 0 &&
        side({ x: room.width / 2, y: first.y - radius - 0.7 * fontSize }, dots.perRow)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ side: { textAlign: 'center' } });
