import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Modal, type ModalProps, Pressable, StyleSheet, View } from 'react-native';

import { usePress } from '@/hooks/shared/usePress';
import { useViewport } from '@/hooks/shared/useViewport';
import { noteShift } from '@/services/input/tapGuard';
import { corner, palette, space } from '@/theme';

import { IconButton } from '../controls/Buttons';
import type { Size } from '../shapes/geometry';
import { AppText, type AppTextProps, TITLE_GROWTH } from '../text/AppText';
import { Scroller } from './Scroller';

interface DialogProps extends PropsWithChildren {
  title: string;
  titleProps?: AppTextProps;
  onClose: () => void;
  testID?: string;
  /** For a picture, which needs to be given its room. Without it the dialog fits its content. */
  fill?: Partial<Size>;
}

const SHORT_WINDOW = 540;

/** A Modal allows only portrait by default. An iPhone is still held upright by the app's own list. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** The app's one modal. A tap outside, Escape and Android's back button all close it. */
export function Dialog({
  title,
  titleProps,
  onClose,
  testID,
  fill,
  children,
}: DialogProps): ReactNode {
  const { columnWidth, insets, gap, roomy, height } = useViewport();
  const outside = usePress(onClose);
  // Leaves a strip above and below the card in which a tap closes it.
  const strip = roomy ? space.xxl : height < SHORT_WINDOW ? space.xs : space.md;
  const margins = {
    paddingTop: insets.top + strip,
    paddingBottom: insets.bottom + strip,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useLayoutEffect(() => {
    noteShift('rows');
    return () => noteShift('dialog');
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, margins]}>
        <View
          testID={testID}
          onAccessibilityEscape={onClose}
          style={[styles.card, { width: fill?.width ?? columnWidth, height: fill?.height }]}
        >
          <View style={styles.top}>
            <AppText
              heading={2}
              size="lg"
              mostGrowth={TITLE_GROWTH}
              style={styles.title}
              {...titleProps}
            >
              {title}
            </AppText>
            <IconButton testID="close" aria-label="Close" icon={X} onPress={onClose} />
          </View>
          <View style={[styles.body, { paddingHorizontal: gap, paddingBottom: gap }]}>
            {fill ? children : <Scroller>{children}</Scroller>}
          </View>
        </View>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          {...outside}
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
  body: { flexGrow: 1, flexShrink: 1 },
});
