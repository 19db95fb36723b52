import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type GuidedState, placedPrimes } from '@/services/activities/guided';
import { type Region, REGIONS } from '@/services/numbers/sharedPrimes';
import { palette } from '@/theme';

import { Figure } from '../AppText';
import { Disc, spokenAs } from '../Disc';
import { centeredAt } from '../geometry';
import type { VennLayout } from './vennLayout';

interface VennProps {
  state: GuidedState;
  layout: VennLayout;
  /** Without it, the regions are only a picture. */
  onTapRegion?: (region: Region) => void;
}

export function Venn({ state, layout, onTapRegion }: VennProps): ReactNode {
  const { width, height, regionWidth, outlines, middles } = layout;
  const placed = placedPrimes(state);
  const names = { left: `Only ${state.a}`, shared: 'Shared', right: `Only ${state.b}` };
  const radius = Math.max(13, regionWidth * 0.15);

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        {REGIONS.map((region) => (
          <Path
            key={region}
            d={outlines[region]}
            fill={region === 'shared' ? palette.tint : palette.surface}
            stroke={palette.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {REGIONS.map((region) => {
        const label = `${names[region]}: ${placed[region].join(', ') || 'empty'}`;
        const box = {
          testID: `region-${region}`,
          style: [styles.region, centeredAt(middles[region], regionWidth, regionWidth * 1.2)],
          children: (
            <>
              <Figure style={[styles.name, { fontSize: Math.max(14, radius * 0.95) }]}>
                {names[region]}
              </Figure>
              <View style={[styles.primes, { width: 4 * radius + 3 }]}>
                {placed[region].map((prime, index) => (
                  <Disc key={index} value={prime} radius={radius} look="prime" />
                ))}
              </View>
            </>
          ),
        };
        return onTapRegion ? (
          <Pressable
            key={region}
            role="button"
            aria-label={label}
            onPress={() => onTapRegion(region)}
            {...box}
          />
        ) : (
          <View key={region} {...spokenAs(label)} {...box} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  name: { color: palette.ink },
  primes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
});
