import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/shared/useViewport';
import { TARGET } from '@/theme';

import { Scroller } from './Scroller';

interface PictureLayoutProps extends PropsWithChildren {
  /** Always just above the picture. */
  tabs?: ReactNode;
  /** What the picture is of. Above it, or in a wide window at the top of the panel. */
  choices?: ReactNode;
  picture: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Holds the tallest panel, and in an upright window a strip of its picture. */
const LEAST_HEIGHT = { upright: 420, wide: 260 };

/**
 * A picture with its panel: under it, or beside it in a wide window. `children` are the panel's
 * words and main action, which stay in view. When room is short the picture scrolls, and when even
 * the panel cannot fit, the page does. Only styles differ between windows, so turning loses no state.
 */
export function PictureLayout({
  tabs,
  choices,
  picture,
  scrollRef,
  children,
}: PictureLayoutProps): ReactNode {
  const { wide, gap, gutter, panelWidth } = useViewport();
  const inPanel = wide && [styles.right, { width: panelWidth }];
  return (
    <Scroller>
      <View style={[styles.grow, { gap, height: LEAST_HEIGHT[wide ? 'wide' : 'upright'] }]}>
        {choices && (
          <Scroller style={[styles.choices, wide && styles.yielding, inPanel]}>{choices}</Scroller>
        )}
        <View style={[{ gap }, wide ? [styles.left, { right: panelWidth + gutter }] : styles.grow]}>
          {tabs}
          <Scroller ref={scrollRef} style={styles.picture}>
            {picture}
          </Scroller>
        </View>
        <View style={[styles.panel, { gap }, wide && styles.grow, inPanel]}>{children}</View>
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  left: { position: 'absolute', left: 0, top: 0, bottom: 0 },
  right: { alignSelf: 'flex-end' },
  picture: { height: 2 * TARGET },
  panel: { flexShrink: 1, justifyContent: 'center' },
  choices: { flexGrow: 0, flexShrink: 0 },
  yielding: { flexShrink: 1000, minHeight: TARGET },
});
