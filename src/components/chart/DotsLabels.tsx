import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { centeredAt } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { countFrom } from '@/services/numbers/range';
import { rowLength } from '@/services/teaching/dots';
import { dotsLabels } from '@/services/text/dotsText';
import { LINE_HEIGHT, palette, typeface } from '@/theme';

import { dotCenter, type DotsPicture, LABEL_HEIGHT, SIDE_LABEL_WIDTH } from './dotsLayout';

interface LabelProps {
  picture: DotsPicture;
  color: string;
}

/** "2 rows of 6", above the block. `children` go on from it. */
export function BlockLabel({ picture, color, children }: PropsWithChildren<LabelProps>): ReactNode {
  const { layout, fontSize } = picture;
  const top = layout.y - layout.pitch / 2 - LABEL_HEIGHT * fontSize;
  return (
    <PictureText style={[styles.above, { top, fontSize, color }]}>
      {dotsLabels(layout)[0]}
      {children}
    </PictureText>
  );
}

/** Names the block and what is left over, in the words that the page uses. */
export function DotsLabels({ picture, color }: LabelProps): ReactNode {
  const { layout, size, fontSize, labelsBeside } = picture;
  const { rows, pitch, x, y } = layout;
  const [block, rest] = dotsLabels(layout);
  if (!labelsBeside) {
    return (
      <BlockLabel picture={picture} color={color}>
        {rest && <Text style={styles.rest}>{` ${rest}`}</Text>}
      </BlockLabel>
    );
  }
  const top = y - pitch / 2;
  const side = { top, width: (SIDE_LABEL_WIDTH - 0.4) * fontSize, height: rows * pitch };
  const pastBlock = size.width - x + pitch / 2 + 0.4 * fontSize;
  return (
    <>
      <View style={[styles.side, styles.middle, side, { right: pastBlock }]}>
        <PictureText style={[styles.block, { fontSize, color }]}>
          {block.replace(' of', '\nof')}
        </PictureText>
      </View>
      {rest && (
        <PictureText style={[styles.side, styles.rest, side, { left: pastBlock, fontSize }]}>
          {rest}
        </PictureText>
      )}
    </>
  );
}

/** The running total under each full column: 3, 6, 9, 12. Two weights keep close ones apart. */
export function ColumnCounts({ picture, color }: LabelProps): ReactNode {
  const { layout } = picture;
  const { rows, pitch } = layout;
  const fontSize = Math.min(picture.fontSize, Math.round(0.62 * pitch));
  const crowded = pitch < 2 * fontSize;
  return countFrom(1, rowLength(layout)).map((column) => {
    const { x, y } = dotCenter(layout, column * rows - 1);
    const place = centeredAt(
      { x, y: y + pitch / 2 + 0.8 * fontSize },
      3 * fontSize,
      LINE_HEIGHT * fontSize
    );
    return (
      <PictureText
        key={column}
        testID="column-count"
        style={[
          place,
          styles.count,
          crowded && column % 2 === 0 && styles.light,
          { fontSize, color },
        ]}
      >
        {column * rows}
      </PictureText>
    );
  });
}

const styles = StyleSheet.create({
  above: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
  side: { position: 'absolute' },
  middle: { justifyContent: 'center' },
  block: { textAlign: 'right' },
  rest: { color: palette.caution },
  count: { textAlign: 'center' },
  light: { fontFamily: typeface.regular },
});
