import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useViewport } from '@/hooks/useViewport';
import { palette, space, TITLE_BAR_HEIGHT } from '@/theme';

import { AppText, TITLE_GROWTH } from '../AppText';
import { circlePath } from '../geometry';
import { waistPath } from '../tree/divisionShapes';

export function Brand(): ReactNode {
  const { zoom, roomy } = useViewport();
  return (
    <View style={[styles.brand, { minHeight: (roomy ? 72 : TITLE_BAR_HEIGHT) * zoom }]}>
      <Svg width={52 * zoom} height={26 * zoom} viewBox="-26 -13 52 26">
        <Path d={waistPath({ x: 0, y: 0, reach: 12 }, 13)} fill={palette.composite} />
        <Path d={circlePath(-12, 0, 13) + circlePath(12, 0, 13)} fill={palette.composite} />
        <Path
          d={circlePath(-13, 0, 6) + circlePath(13, 0, 6)}
          fill={palette.prime}
          stroke={palette.surface}
          strokeWidth={2}
        />
      </Svg>
      <AppText
        heading={1}
        mostGrowth={TITLE_GROWTH}
        size={roomy ? 'xxl' : 'xl'}
        style={styles.name}
      >
        Prime Cells
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
