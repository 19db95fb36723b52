import CornerLeftDown from 'lucide-react-native/icons/corner-left-down';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLUMNS, type FillTone } from '@/components/shared/grid/gridShapes';
import { PictureText } from '@/components/shared/text/AppText';
import { palette, textSize, typeface } from '@/theme';

/** In cells. */
export const LEGEND_HEIGHT = 0.65;

/** A grid with smaller cells has no room for the whole phrase beside its count. */
const WHOLE_PHRASE_FROM = 31;

interface GridLegendProps {
  pitch: number;
  /** Such as "25 primes". */
  count: string;
  tone: FillTone;
}

/** The line above the grid: the label of 1, which is too long for its circle, and the view's count. */
export function GridLegend({ pitch, count, tone }: GridLegendProps): ReactNode {
  const arrow = Math.ceil(pitch * 0.45);
  const fontSize = Math.max(textSize.xs, Math.round(pitch * 0.37));
  return (
    <View
      style={[
        styles.line,
        {
          width: pitch * COLUMNS,
          height: pitch * LEGEND_HEIGHT,
          paddingHorizontal: pitch / 2 - arrow * 0.38,
        },
      ]}
    >
      <CornerLeftDown size={arrow} color={palette.neither} strokeWidth={2.5} />
      <PictureText style={[styles.words, styles.neither, { fontSize }]}>
        <Text style={styles.stressed}>neither</Text>
        {pitch >= WHOLE_PHRASE_FROM && ' prime nor composite'}
      </PictureText>
      <PictureText testID="grid-count" style={[styles.words, { fontSize, color: palette[tone] }]}>
        {count}
      </PictureText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  // Clear of the frame round a number in the first row.
  words: { alignSelf: 'flex-start' },
  neither: { flexGrow: 1, color: palette.neither, fontFamily: typeface.regular },
  stressed: { fontFamily: typeface.bold },
});
