import Redo from 'lucide-react-native/icons/redo';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Appear } from '@/components/shared/shapes/Appear';
import { easeInOut, type Size } from '@/components/shared/shapes/geometry';
import { useEntrance } from '@/hooks/shared/useEntrance';
import { useViewport } from '@/hooks/shared/useViewport';
import type { DotRows } from '@/services/teaching/dots';
import { palette, timings } from '@/theme';

import { StillDots } from './DotPaths';
import { BlockLabel } from './DotsLabels';
import { layOutTurn } from './dotsLayout';
import { RowGuides } from './RowGuides';

interface TurnedDotsProps extends Size {
  /** The block as it lies after the turn. */
  dots: DotRows;
  color: string;
  large: boolean;
}

/** A tall block, and beside it the same block on its side, so that the turn shows without motion. */
export function TurnedDots({ dots, color, large, width, height }: TurnedDotsProps): ReactNode {
  const { zoom } = useViewport();
  const { standing, lying, arrow } = layOutTurn(dots, { width, height }, { large, zoom });
  const before = { layout: standing.layout, room: standing.size, color };
  const after = { layout: lying.layout, room: lying.size, color };
  return (
    <View style={styles.row}>
      <View style={standing.size}>
        <RowGuides {...before} />
        <StillDots {...before} faded />
        <BlockLabel picture={standing} color={color} />
      </View>
      <Redo size={arrow} color={palette.ink} />
      <View style={lying.size}>
        <Turning distance={standing.size.width + arrow}>
          <RowGuides {...after} />
          <StillDots {...after} />
        </Turning>
        <Appear animate drop={0} delay={timings.turn} style={StyleSheet.absoluteFill}>
          <BlockLabel picture={lying} color={color} />
        </Appear>
      </View>
    </View>
  );
}

/** Rolls its children over from where the tall block stands. */
function Turning({ distance, children }: PropsWithChildren<{ distance: number }>): ReactNode {
  const progress = useEntrance(true, timings.turn);
  const turn = useAnimatedStyle(() => {
    const toGo = 1 - easeInOut(progress.get());
    return { transform: [{ translateX: -distance * toGo }, { rotate: `${-90 * toGo}deg` }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, turn]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
