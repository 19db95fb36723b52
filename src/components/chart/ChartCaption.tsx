import Maximize from 'lucide-react-native/icons/maximize-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button, Tappable } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Slot } from '@/components/shared/layout/Slot';
import { AppText, TITLE_GROWTH } from '@/components/shared/text/AppText';
import { Message } from '@/components/shared/text/Message';
import { useViewport, type Viewport } from '@/hooks/shared/useViewport';
import { writeRows } from '@/services/text/dotsText';
import { keepEndingsWhole, sentencePerLine } from '@/services/text/phrases';
import { palette, space } from '@/theme';

import { Dots } from './Dots';
import { NextPageButton, type PageProps, SplitButton } from './PageButtons';
import { SUBJECT_COLORS } from './subjectColors';

/** In a shorter window, even a smaller grid leaves no room for dots. */
const DOTS_FROM = { upright: 600, wide: 360 };
const SHORTEST_DOTS = 64;

/** Of an upright window's height. It is more than any page needs, so the grid never moves. */
const CARD_SHARE = 0.315;

const hasRoomForDots = ({ height, wide }: Viewport): boolean =>
  height >= DOTS_FROM[wide ? 'wide' : 'upright'];

/** The card under the chart. It keeps its size while its page is in the dialog. */
export function CaptionCard({ children }: PropsWithChildren): ReactNode {
  const viewport = useViewport();
  const { height, wide, gap, target } = viewport;
  const minHeight = !wide && hasRoomForDots(viewport) ? CARD_SHARE * height : 2 * target + 3 * gap;
  return (
    <Card
      style={[
        styles.card,
        wide && styles.grow,
        { minHeight, gap, paddingVertical: gap, paddingHorizontal: 2 * gap },
      ]}
    >
      {children}
    </Card>
  );
}

interface ChartCaptionProps extends PageProps {
  still: boolean;
  onEnlarge: () => void;
}

export function ChartCaption({ still, onEnlarge, ...page }: ChartCaptionProps): ReactNode {
  const { headline, subject, text, dots, showing, pairs } = page.caption;
  const viewport = useViewport();
  const { roomy, gap, target, zoom } = viewport;
  const dotted = hasRoomForDots(viewport);
  const color = SUBJECT_COLORS[subject];
  const live = useAnnouncement(headline);
  const title = (
    <AppText
      testID="headline"
      bold
      centered={roomy}
      size="lead"
      mostGrowth={TITLE_GROWTH}
      color={color}
      {...live}
    >
      {headline}
    </AppText>
  );
  const button = [styles.button, { width: target * (roomy ? 1.75 : 1.6) }];
  const icon = Math.ceil(16 * zoom);

  return (
    <>
      {roomy && title}
      {dotted && (
        <Tappable
          testID="big-dots"
          aria-label={`${writeRows(dots)}. Make it bigger`}
          onPress={onEnlarge}
          style={[styles.grow, { paddingRight: icon }]}
        >
          <Slot minHeight={SHORTEST_DOTS * zoom}>
            {(size) => <Dots {...{ dots, showing, pairs, color, still }} large={false} {...size} />}
          </Slot>
          <View style={styles.corner}>
            <Maximize size={icon} color={palette.accent} />
          </View>
        </Tappable>
      )}
      <View style={[styles.bottom, { gap }]}>
        <View style={styles.words}>
          {!roomy && title}
          <Message text={roomy ? sentencePerLine(text) : keepEndingsWhole(text)} centered={false} />
        </View>
        {!dotted && page.sieving && (
          <SplitButton {...page} style={[styles.button, styles.third, { width: target }]} />
        )}
        <View style={[styles.buttons, { gap, minHeight: 2 * target + gap }]}>
          {(dotted || !page.sieving) && <SplitButton {...page} style={button} />}
          {!dotted && (
            <Button
              testID="big-dots"
              nextToDo={!page.sieving}
              label="See the dots"
              look={page.sieving ? 'quiet' : 'main'}
              compact
              onPress={onEnlarge}
              style={button}
            />
          )}
          {(dotted || page.sieving) && <NextPageButton {...page} style={button} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, justifyContent: 'center' },
  grow: { flexGrow: 1 },
  corner: { position: 'absolute', top: 2, right: -2 },
  bottom: { flexShrink: 1, flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center' },
  buttons: { justifyContent: 'flex-end' },
  button: { paddingHorizontal: space.xs, paddingVertical: 0 },
  third: { alignSelf: 'flex-start' },
});
