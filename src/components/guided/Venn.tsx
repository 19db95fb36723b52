import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { imageProps } from '@/components/shared/accessibility';
import type { Zone } from '@/components/shared/drag/zones';
import { ZoneTarget } from '@/components/shared/drag/ZoneTarget';
import { Disc } from '@/components/shared/shapes/Disc';
import { Drawing } from '@/components/shared/shapes/Drawing';
import { centeredAt } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { type GuidedState, placedPrimes } from '@/services/activities/guided';
import { type Region, REGIONS } from '@/services/numbers/sharedPrimes';
import { regionNames } from '@/services/text/guidedText';
import { corner, palette, TARGET, textSize, tintOpacity } from '@/theme';

import type { VennLayout } from './vennLayout';

interface VennProps {
  state: GuidedState;
  layout: VennLayout;
  /** Without it, the regions are only a picture. */
  onTapZone?: (zone: Zone) => void;
}

export function Venn({ state, layout, onTapZone }: VennProps): ReactNode {
  const { width, height, regionWidth, outlines, middles, circles } = layout;
  const placed = placedPrimes(state);
  const names = regionNames(state);
  const radius = Math.max(11, regionWidth * 0.15);
  const labelOf = (region: Region): string =>
    `${names[region]}: ${placed[region].join(', ') || 'empty'}`;

  return (
    <View style={{ width, height }}>
      {circles.map((circle, side) => (
        <View key={side} style={[styles.circle, centeredAt(circle, 2 * circle.radius)]} />
      ))}
      <Drawing width={width} height={height}>
        {REGIONS.map((region) => (
          <Path
            key={region}
            d={outlines[region]}
            fill={region === 'shared' ? palette.accent : 'none'}
            fillOpacity={tintOpacity.medium}
            stroke={palette.accent}
            strokeWidth={2}
          />
        ))}
      </Drawing>
      {REGIONS.map((region) => (
        <View
          key={region}
          {...(onTapZone
            ? { 'aria-hidden': true }
            : { testID: `region-${region}`, ...imageProps(labelOf(region)) })}
          style={[styles.region, centeredAt(middles[region], regionWidth, regionWidth * 1.2)]}
        >
          <PictureText style={{ fontSize: Math.max(textSize.sm, radius * 0.95) }}>
            {names[region]}
          </PictureText>
          <View style={[styles.primes, { width: 4 * radius + 3 }]}>
            {placed[region].map((prime, index) => (
              <Disc key={index} value={prime} radius={radius} look="prime" />
            ))}
          </View>
        </View>
      ))}
      {onTapZone && (
        <ZoneTarget
          circles={circles}
          center={middles.shared}
          size={{ width, height }}
          onTap={onTapZone}
        />
      )}
      {onTapZone &&
        REGIONS.map((region) => (
          <ZoneTarget
            key={region}
            testID={`region-${region}`}
            label={labelOf(region)}
            circles={circles}
            center={middles[region]}
            size={BUTTON}
            onTap={onTapZone}
          />
        ))}
    </View>
  );
}

/** Small enough to lie well inside its region, since a browser nudges a tap towards a button. */
const BUTTON = { width: TARGET, height: TARGET };

const styles = StyleSheet.create({
  circle: { borderRadius: corner.round, backgroundColor: palette.surface },
  region: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  primes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
});
