import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Slot } from '@/components/shared/layout/Slot';
import { AppText, TITLE_GROWTH } from '@/components/shared/text/AppText';
import { Message } from '@/components/shared/text/Message';
import { useViewport } from '@/hooks/useViewport';
import type { Caption, Subject } from '@/services/teaching/dots';
import { palette, space } from '@/theme';

import { Dots } from './Dots';

interface ChartCaptionProps {
  caption: Caption;
  still: boolean;
  nextID: string;
  onNext: () => void;
}

const COLORS: Record<Subject, string> = {
  prime: palette.prime,
  composite: palette.composite,
  neither: palette.neither,
  multiple: palette.accent,
  other: palette.ink,
};

/** From this window height, the card takes a share of it for the dots. Below it, words come first. */
const DOTS_FROM = 645;
const CARD_SHARE = 0.3;

/** In less than this, the dots would be specks. */
const SHORTEST_DOTS = 40;

export function ChartCaption({ caption, still, nextID, onNext }: ChartCaptionProps): ReactNode {
  const { headline, subject, text, dots, next } = caption;
  const { height, wide, roomy, gap, target } = useViewport();
  const color = COLORS[subject];
  const live = useAnnouncement(headline);
  const room = wide ? styles.grow : height >= DOTS_FROM && { minHeight: CARD_SHARE * height };
  return (
    <Card style={[styles.card, room, { paddingVertical: gap, paddingHorizontal: 2 * gap }]}>
      <AppText
        testID="headline"
        bold
        centered
        size={roomy ? 'xl' : height >= DOTS_FROM ? 'lg' : 'md'}
        mostGrowth={TITLE_GROWTH}
        color={color}
        {...live}
      >
        {headline}
      </AppText>
      <Slot>
        {(size) =>
          size.height >= SHORTEST_DOTS && (
            <Dots
              dots={dots}
              color={COLORS[caption.dotsSubject ?? subject]}
              still={still}
              {...size}
            />
          )
        }
      </Slot>
      <View style={[styles.bottom, { gap: 2 * gap }]}>
        <Message text={text} lines={4} centered={!next} style={styles.words} />
        {next && (
          <Button
            key={nextID}
            testID={nextID}
            nextToDo
            label={next}
            compact
            onPress={onNext}
            style={[styles.next, { width: target * (roomy ? 1.7 : 1.5) }]}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  bottom: { flexShrink: 1, flexDirection: 'row' },
  words: { flex: 1, flexGrow: 1 },
  next: { alignSelf: 'flex-end', marginBottom: space.xs, paddingHorizontal: 0 },
});
