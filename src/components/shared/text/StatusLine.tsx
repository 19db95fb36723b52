import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/theme';

import { AppText, TITLE_GROWTH } from './AppText';

/** How far the child has come, and the mistakes so far. */
export function StatusLine({
  progress,
  mistakes,
}: {
  progress: string;
  mistakes: number;
}): ReactNode {
  return (
    <View style={styles.line}>
      <AppText testID="status" bold mostGrowth={TITLE_GROWTH} color={palette.accentDark}>
        {progress}
      </AppText>
      <AppText testID="mistakes" mostGrowth={TITLE_GROWTH} color={palette.muted}>
        Mistakes: {mistakes}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.sm,
  },
});
