import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { imageProps } from '@/components/shared/accessibility';
import { Appear } from '@/components/shared/shapes/Appear';
import { easeInOut, type Size } from '@/components/shared/shapes/geometry';
import { AppText, FIXED_SIZE, PictureText } from '@/components/shared/text/AppText';
import { useEntrance } from '@/hooks/shared/useEntrance';
import { useViewport } from '@/hooks/shared/useViewport';
import { leftOver, rowLength } from '@/services/teaching/dots';
import { type Caption, SLIDE_HINT, writeRows } from '@/services/text/dotsText';
import { palette, textSize, timings } from '@/theme';

import { MovingDots, StillDots } from './DotPaths';
import { ColumnCounts, DotsLabels } from './DotsLabels';
import { layOutDots } from './dotsLayout';
import { RowGuides } from './RowGuides';

interface DotsProps extends Size, Pick<Caption, 'dots' | 'showing'> {
  color: string;
  /** An example stands still, because the chart above it is what moves then. */
  still: boolean;
  /** Keeps the dots large enough to count, and scrolls if they do not fit. */
  large?: boolean;
}

/** A number as dots. They fall from a heap into their rows, and move again when the rows change. */
export function Dots({
  dots,
  showing,
  color,
  still,
  large = false,
  width,
  height,
}: DotsProps): ReactNode {
  const { zoom } = useViewport();
  const { count, rows } = dots;
  const picture = layOutDots(
    { count, rows },
    { width, height },
    { large, counted: showing === 'counted', zoom }
  );
  const { layout, size } = picture;
  const drawing = { layout, room: size, color };
  const turned = showing === 'turned';
  const falling = !still && !turned;
  const Paths = falling ? MovingDots : StillDots;
  const guides = (
    <>
      <RowGuides {...drawing} />
      {picture.counted && <ColumnCounts picture={picture} color={color} />}
    </>
  );
  const block = (
    <View style={size}>
      {falling ? (
        <Appear
          key={`${count} ${rows}`}
          animate
          drop={0}
          delay={timings.dots - timings.appear}
          style={StyleSheet.absoluteFill}
        >
          {guides}
        </Appear>
      ) : (
        guides
      )}
      <Paths {...drawing} />
    </View>
  );
  const labels = <DotsLabels picture={picture} color={color} />;
  return (
    <View
      testID="dots"
      {...imageProps(writeRows(dots))}
      style={[styles.clipped, { width, height }]}
    >
      {large && size.width > width ? (
        <Sliding key={rows} fromEnd={leftOver(dots) > 0}>
          {block}
        </Sliding>
      ) : turned ? (
        <Turning uprightScale={Math.min(1, height / (rowLength(dots) + 1) / layout.pitch)}>
          {block}
        </Turning>
      ) : (
        block
      )}
      {!large && size.width > width && (
        <PictureText style={[styles.goesOn, { top: layout.y - textSize.lg, color }]}>…</PictureText>
      )}
      {turned ? (
        <Appear animate drop={0} delay={timings.turn} style={styles.over}>
          {labels}
        </Appear>
      ) : (
        labels
      )}
    </View>
  );
}

/** Swings the block onto its side at a size that fits upright, and then lets it grow. */
function Turning({
  uprightScale,
  children,
}: PropsWithChildren<{ uprightScale: number }>): ReactNode {
  const progress = useEntrance(true, timings.turn);
  const turn = useAnimatedStyle(() => {
    const share = easeInOut(progress.get());
    const degrees = interpolate(share, [0, 0.7], [-90, 0], 'clamp');
    const scale = interpolate(share, [0.7, 1], [uprightScale, 1], 'clamp');
    return { transform: [{ rotate: `${degrees}deg` }, { scale }] };
  });
  return <Animated.View style={turn}>{children}</Animated.View>;
}

/** Rows too long for their room. Where some dots are left over, it opens on them. */
function Sliding({ fromEnd, children }: PropsWithChildren<{ fromEnd: boolean }>): ReactNode {
  const rows = useRef<ScrollView>(null);
  return (
    <>
      <ScrollView
        ref={rows}
        horizontal
        persistentScrollbar
        tabIndex={0}
        onContentSizeChange={() => fromEnd && rows.current?.scrollToEnd({ animated: false })}
      >
        {children}
      </ScrollView>
      <AppText centered size="sm" color={palette.muted} style={styles.hint} {...FIXED_SIZE}>
        {SLIDE_HINT}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  over: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  goesOn: {
    position: 'absolute',
    right: 0,
    paddingLeft: 2,
    fontSize: textSize.xl,
    backgroundColor: palette.surface,
  },
  hint: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
