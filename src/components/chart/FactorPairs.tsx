import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureText } from '@/components/shared/text/AppText';
import type { DotRows } from '@/services/teaching/dots';
import { writeTimesFact } from '@/services/text/dotsText';
import { corner, palette } from '@/theme';

import type { DotsPicture } from './dotsLayout';

interface FactorPairsProps {
  pairs: DotRows[];
  picture: DotsPicture;
  /** The room's, which a long row of dots may overrun. */
  width: number;
  color: string;
}

/** The most that a pair and its gap take, in font sizes. */
const PAIR_WIDTH = 4.4;

/** Under the dots, the times fact of each full block found so far. The one drawn stands out. */
export function FactorPairs({ pairs, picture, width, color }: FactorPairsProps): ReactNode {
  const { rows, pitch, y } = picture.layout;
  const fontSize = Math.min(picture.fontSize, Math.floor(width / pairs.length / PAIR_WIDTH));
  const top = y + (rows - 0.5) * pitch + 0.15 * picture.fontSize;
  return (
    <View style={[styles.row, { top, gap: 0.6 * fontSize }]}>
      {pairs.map((block) => (
        <View
          key={block.rows}
          style={[
            styles.pair,
            {
              borderColor: block.rows === rows ? color : palette.line,
              paddingHorizontal: 0.3 * fontSize,
            },
          ]}
        >
          <PictureText testID="factor-pair" style={{ fontSize, color }}>
            {writeTimesFact(block)}
          </PictureText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pair: { borderWidth: 1, borderRadius: corner.sm },
});
