import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Appear } from '@/components/shared/shapes/Appear';
import type { Size } from '@/components/shared/shapes/geometry';
import { AppText, FIXED_SIZE, PictureText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import { leftOver } from '@/services/teaching/dots';
import { type Caption, SLIDE_HINT } from '@/services/text/dotsText';
import { palette, textSize, timings } from '@/theme';

import { MovingDots, StillDots } from './DotPaths';
import { ColumnCounts, DotsLabels } from './DotsLabels';
import { footerOf, layOutDots } from './dotsLayout';
import { FactorPairs } from './FactorPairs';
import { RowGuides } from './RowGuides';

export interface DotsProps extends Size, Pick<Caption, 'dots' | 'showing' | 'pairs'> {
  color: string;
  /** An example stands still, because the chart above it is what moves then. */
  still: boolean;
  /** Keeps the dots large enough to count, and scrolls if they do not fit. */
  large: boolean;
}

/** The dots fall from a heap into their rows, and move again when the rows change. */
export function DotsBlock(props: DotsProps): ReactNode {
  const { dots, showing, pairs, color, still, large, width, height } = props;
  const { zoom } = useViewport();
  const { count, rows } = dots;
  const picture = layOutDots(
    { count, rows },
    { width, height },
    { large, footer: footerOf({ showing, pairs }), zoom }
  );
  const { layout, size } = picture;
  const drawing = { layout, room: size, color };
  const Paths = still ? StillDots : MovingDots;
  const counted = picture.footer === 'counts';
  const guides = (
    <>
      <RowGuides {...drawing} counted={counted} />
      {counted && <ColumnCounts picture={picture} color={color} />}
    </>
  );
  const block = (
    <View style={size}>
      {still ? (
        guides
      ) : (
        <Appear
          key={`${count} ${rows}`}
          animate
          drop={0}
          delay={timings.dots - timings.appear}
          style={StyleSheet.absoluteFill}
        >
          {guides}
        </Appear>
      )}
      <Paths {...drawing} />
    </View>
  );
  return (
    <>
      {large && size.width > width ? (
        <Sliding key={rows} fromEnd={leftOver(dots) > 0}>
          {block}
        </Sliding>
      ) : (
        block
      )}
      {!large && size.width > width && (
        <PictureText style={[styles.goesOn, { top: layout.y - textSize.lg, color }]}>…</PictureText>
      )}
      <DotsLabels picture={picture} color={color} />
      {pairs && picture.footer && <FactorPairs {...{ pairs, picture, width, color }} />}
    </>
  );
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
  goesOn: {
    position: 'absolute',
    right: 0,
    paddingLeft: 2,
    fontSize: textSize.xl,
    backgroundColor: palette.surface,
  },
  hint: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
