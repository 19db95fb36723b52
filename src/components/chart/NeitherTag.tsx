import CornerLeftDown from 'lucide-react-native/icons/corner-left-down';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLUMNS } from '@/components/shared/grid/gridShapes';
import { PictureText } from '@/components/shared/text/AppText';
import { palette, textSize, typeface } from '@/theme';

/** In cells. */
export const TAG_HEIGHT = 0.6;

/** The word is too long for the circle of 1, so it stands above and points down at it. */
export function NeitherTag({ pitch }: { pitch: number }): ReactNode {
  const arrow = Math.ceil(pitch * 0.45);
  const fontSize = Math.max(textSize.xs, Math.round(pitch * 0.38));
  return (
    <View
      style={[
        styles.tag,
        {
          width: pitch * COLUMNS,
          height: pitch * TAG_HEIGHT,
          paddingLeft: pitch / 2 - arrow * 0.38,
        },
      ]}
    >
      <CornerLeftDown size={arrow} color={palette.neither} strokeWidth={2.5} />
      <PictureText style={[styles.words, { fontSize }]}>
        <Text style={styles.stressed}>neither</Text> prime nor composite
      </PictureText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  words: { alignSelf: 'center', color: palette.neither, fontFamily: typeface.regular },
  stressed: { fontFamily: typeface.bold },
});
