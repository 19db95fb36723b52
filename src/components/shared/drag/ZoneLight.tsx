import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { palette } from '@/theme';

import { Drawing } from '../shapes/Drawing';
import type { Size } from '../shapes/geometry';
import type { Board } from './useDragBoard';
import { type Zone, zoneGlow } from './zones';

interface ZoneLightProps extends Size {
  board: Board;
  zone: Zone;
  /** The zone's outline, as path data. */
  outline: string;
  /** Glows gently while a tapped piece waits for its zone. */
  inviting: boolean;
}

export function ZoneLight(props: ZoneLightProps): ReactNode {
  const { board, zone, outline, inviting, width, height } = props;
  const { aim, circles } = board;
  const glow = useAnimatedStyle(() => {
    const point = aim.get();
    return { opacity: point ? zoneGlow(circles, zone, point) : inviting ? 0.5 : 0 };
  });
  return (
    <Animated.View testID={`zone-light-${zone}`} style={[styles.light, { width, height }, glow]}>
      <Drawing width={width} height={height}>
        <Path
          d={outline}
          fill={palette.accent}
          fillOpacity={0.18}
          stroke={palette.accent}
          strokeWidth={4}
        />
      </Drawing>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ light: { position: 'absolute', pointerEvents: 'none' } });
