import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { Drawing } from '@/components/shared/shapes/Drawing';
import type { Size } from '@/components/shared/shapes/geometry';
import { countFrom } from '@/services/numbers/range';
import { leftOver, rowLength } from '@/services/teaching/dots';
import { palette, tintOpacity } from '@/theme';

import type { DotsLayout } from './dotsLayout';

interface RowGuidesProps {
  layout: DotsLayout;
  room: Size;
  color: string;
  /** Outlines each full column, for counting in columns. */
  counted?: boolean;
}

/** A band behind each row, and a dashed outline round the column that could not be filled. */
export function RowGuides({ layout, room, color, counted }: RowGuidesProps): ReactNode {
  const { rows, pitch, x, y } = layout;
  const length = rowLength(layout);
  // A line needs some length for its round caps to be drawn.
  const bands = countFrom(0, rows - 1).map(
    (row) => `M${x} ${y + row * pitch}h${(length - 1) * pitch + 0.01}`
  );
  const radius = pitch * 0.47;
  const [end, drop] = [`a${radius} ${radius} 0 0 1`, (rows - 1) * pitch];
  const outline = (column: number): string =>
    `M${x + column * pitch - radius} ${y}${end} ${2 * radius} 0v${drop}${end} ${-2 * radius} 0z`;
  return (
    <Drawing {...room}>
      {length > 0 && (
        <Path
          d={bands.join('')}
          stroke={color}
          strokeOpacity={tintOpacity.medium}
          strokeWidth={0.88 * pitch}
          strokeLinecap="round"
        />
      )}
      {counted && length > 0 && (
        <Path
          d={countFrom(0, length - 1)
            .map(outline)
            .join('')}
          fill="none"
          stroke={color}
          strokeOpacity={0.6}
          strokeWidth={1}
        />
      )}
      {leftOver(layout) > 0 && (
        <Path
          d={outline(length)}
          fill="none"
          stroke={palette.caution}
          strokeWidth={1}
          strokeDasharray={[3, 3]}
        />
      )}
    </Drawing>
  );
}
