import CornerLeftDown from 'lucide-react-native/icons/corner-left-down';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import { palette } from '@/theme';

import { AppText } from '../AppText';
import { COLUMNS } from '../grid/gridShapes';

/** Keeps it on one line, next to the circle that it points at. */
const TAG_GROWTH = 1.25;

/** The word is too long for the circle of 1, so it stands above and points down at it. */
export const NeitherTag = memo(function NeitherTag({ pitch }: { pitch: number }) {
  const arrow = 16 * useViewport().zoom;
  return (
    <View style={[styles.tag, { width: pitch * COLUMNS, paddingLeft: pitch / 2 - arrow * 0.38 }]}>
      <CornerLeftDown size={arrow} color={palette.neither} strokeWidth={2.5} />
      <AppText size="sm" mostGrowth={TAG_GROWTH} color={palette.neither} style={styles.words}>
        <AppText size="sm" mostGrowth={TAG_GROWTH} bold color={palette.neither}>
          neither
        </AppText>{' '}
        prime nor composite
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  words: { flex: 1, paddingBottom: 3 },
});
