import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { Drawing } from '@/components/shared/shapes/Drawing';
import { centeredAt, type Point, type Size } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { countFrom } from '@/services/numbers/range';
import { fullRows } from '@/services/teaching/dots';
import { LINE_HEIGHT, palette, tintOpacity } from '@/theme';

import { dotCenter, type DotsLayout } from './dotsLayout';

interface RowGuidesProps {
  layout: DotsLayout;
  room: Size;
  color: string;
  /** Of the numbers on a rectangle's sides; 0 leaves them out. */
  fontSize: number;
}

/** A band behind each full row, and a dashed one round the row that could not be filled. */
export function RowGuides({ layout, room, color, fontSize }: RowGuidesProps): ReactNode {
  const { count, perRow, pitch } = layout;
  const rowStarts = countFrom(0, Math.ceil(count / perRow) - 1).map((row) =>
    dotCenter(layout, row * perRow)
  );
  const radius = pitch * 0.48;
  const length = (perRow - 1) * pitch;
  const end = `a${radius} ${radius} 0 0 1 0`;
  const bands = (starts: Point[]): string =>
    starts.reduce(
      (path, { x, y }) =>
        `${path}M${x} ${y - radius}h${length}${end} ${2 * radius}h${-length}${end} ${-2 * radius}z`,
      'M0 0'
    );
  const rows = fullRows(layout);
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
    <>
      <Drawing {...room}>
        <Path d={bands(rowStarts.slice(0, rows))} fill={color} fillOpacity={tintOpacity.medium} />
        <Path
          d={bands(rowStarts.slice(rows))}
          fill="none"
          stroke={palette.caution}
          strokeWidth={1}
          strokeDasharray={[3, 3]}
        />
      </Drawing>
      {fontSize > 0 && side({ x: first.x - radius - 0.9 * fontSize, y: room.height / 2 }, rows)}
      {fontSize > 0 && side({ x: room.width / 2, y: first.y - radius - 0.7 * fontSize }, perRow)}
    </>
  );
}

const styles = StyleSheet.create({ side: { textAlign: 'center' } });
