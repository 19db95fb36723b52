import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useEntrance } from '@/hooks/useEntrance';
import { splitOf } from '@/services/numbers/factorTree';
import { palette } from '@/theme';

import { DiscNumber, UNCLIPPED } from '../Disc';
import { centeredAt, type Point } from '../geometry';
import { branchesPath, poseAt, waistPath } from './divisionShapes';
import { TreeCell, type WrapCell } from './TreeCell';
import type { SplitPlaces } from './treeLayout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Wide enough for any control round a cell: Android drops touches outside a parent's box. */
export const cellSlot = (center: Point, radius: number): object => [
  styles.slot,
  centeredAt(center, Math.max(48, 2 * radius)),
];

interface CellDivisionProps {
  value: number;
  places: SplitPlaces;
  radius: number;
  /** False for a division that is already over. */
  live: boolean;
  duration: number;
  restHasSplit: boolean;
  wrapCell?: WrapCell;
}

/** One split of the tree: its two cells, the waist between them and their branches. */
export const CellDivision = memo(function CellDivision(props: CellDivisionProps) {
  const { value, places, radius, live, duration, restHasSplit, wrapCell } = props;
  const { prime, rest } = splitOf(value);
  const progress = useEntrance(live, duration);
  const motion = { places, radius, progress };
  const cell = { radius, wrapCell, birth: progress };

  return (
    <>
      <Membrane {...motion} />
      <Half side={-1} {...motion}>
        <TreeCell value={prime} hasSplit={false} {...cell} />
      </Half>
      <Half side={1} {...motion}>
        <TreeCell value={rest} hasSplit={restHasSplit} {...cell} />
      </Half>
      {live && <CarriedNumber value={value} {...motion} />}
    </>
  );
});

interface Motion {
  places: SplitPlaces;
  radius: number;
  progress: SharedValue<number>;
}

const Membrane = memo(function Membrane({ places, radius, progress }: Motion) {
  const branches = useAnimatedProps(() => ({
    d: branchesPath(places.parent, poseAt(places, radius, progress.get()), radius),
  }));
  const waist = useAnimatedProps(() => ({
    d: waistPath(poseAt(places, radius, progress.get()), radius),
  }));
  const left = places.prime.x;
  const top = places.parent.y - radius;
  const width = places.rest.x - left;
  const height = places.rest.y + radius - top;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.passive, UNCLIPPED, { left, top }]}
    >
      <AnimatedPath
        animatedProps={branches}
        stroke={palette.faint}
        strokeWidth={Math.max(2, radius * 0.12)}
      />
      <AnimatedPath testID="waist" animatedProps={waist} fill={palette.composite} />
    </Svg>
  );
});

type HalfProps = PropsWithChildren<Motion & { side: -1 | 1 }>;

function Half({ side, places, radius, progress, children }: HalfProps): ReactNode {
  const home = side < 0 ? places.prime : places.rest;
  const travel = useAnimatedStyle(() => {
    const { x, y, reach } = poseAt(places, radius, progress.get());
    return { transform: [{ translateX: x + side * reach - home.x }, { translateY: y - home.y }] };
  });
  return <Animated.View style={[cellSlot(home, radius), travel]}>{children}</Animated.View>;
}

/** The parent's number rides on the cell until the halves are far enough apart to show theirs. */
function CarriedNumber({ value, places, radius, progress }: Motion & { value: number }): ReactNode {
  const { parent } = places;
  const ride = useAnimatedStyle(() => {
    const opacity = interpolate(progress.get(), [0.25, 0.34], [1, 0], 'clamp');
    // Reanimated skips a style that has not changed, but takes each transform for a new one.
    if (opacity === 0) return { opacity };
    const { x, y } = poseAt(places, radius, progress.get());
    return { opacity, transform: [{ translateX: x - parent.x }, { translateY: y - parent.y }] };
  });
  return (
    <Animated.View aria-hidden style={[cellSlot(parent, radius), styles.passive, ride]}>
      <DiscNumber value={value} radius={radius} look="composite" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'center' },
  passive: { position: 'absolute', pointerEvents: 'none' },
});
