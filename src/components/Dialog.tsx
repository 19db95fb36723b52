import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useViewport, type Viewport } from '@/hooks/useViewport';
import { corner, palette, space, TITLE_BAR_HEIGHT } from '@/theme';

import { AppText, TITLE_GROWTH } from './AppText';
import { IconButton } from './Buttons';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  testID?: string;
}

/** Leaves a strip above and below the card in which a tap closes it. */
const outsideStrip = ({ roomy }: Viewport): number => (roomy ? space.xxl : space.md);

/** The room for a dialog's content, before it has to scroll. */
export function dialogRoom(viewport: Viewport): { width: number; height: number } {
  const { width, height, zoom, gutter, gap, target } = viewport;
  const safeHeight = height + TITLE_BAR_HEIGHT * zoom + gutter;
  return {
    width: width - 2 * gap,
    height: Math.floor(safeHeight - 2 * outsideStrip(viewport) - target - gap),
  };
}

/** The app's one modal. A tap outside, Escape and Android's back button all close it. */
export function Dialog({ title, onClose, testID, children }: DialogProps): ReactNode {
  const viewport = useViewport();
  const { width, insets, gap } = viewport;
  const strip = outsideStrip(viewport);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: insets.top + strip, paddingBottom: insets.bottom + strip },
        ]}
      >
        <View testID={testID} onAccessibilityEscape={onClose} style={[styles.card, { width }]}>
          <View style={styles.top}>
            <AppText heading={2} size="lg" mostGrowth={TITLE_GROWTH} style={styles.title}>
              {title}
            </AppText>
            <IconButton testID="close" aria-label="Close" icon={X} onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ gap, paddingHorizontal: gap, paddingBottom: gap }}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
  card: {
    zIndex: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: corner.xl,
    backgroundColor: palette.background,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  title: { flex: 1 },
});
