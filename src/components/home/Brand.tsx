import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { circlePath } from '@/components/shared/shapes/geometry';
import { AppText, TITLE_GROWTH } from '@/components/shared/text/AppText';
import { membranePath } from '@/components/shared/tree/divisionShapes';
import { useViewport } from '@/hooks/shared/useViewport';
import { palette, space, TARGET } from '@/theme';

export function Brand(): ReactNode {
  const { zoom, roomy } = useViewport();
  return (
    <View style={[styles.brand, { minHeight: (roomy ? 72 : TARGET) * zoom }]}>
      <Svg
        aria-hidden
        width={Math.ceil(52 * zoom)}
        height={Math.ceil(26 * zoom)}
        viewBox="-26 -13 52 26"
      >
        <Path d={membranePath({ x: 0, y: 0, reach: 12 }, 13)} fill={palette.composite} />
        <Path
          d={circlePath(-13, 0, 6) + circlePath(13, 0, 6)}
          fill={palette.prime}
          stroke={palette.surface}
          strokeWidth={2}
        />
      </Svg>
      <AppText heading={1} mostGrowth={TITLE_GROWTH} size="display" style={styles.name}>
        Prime Cells
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
