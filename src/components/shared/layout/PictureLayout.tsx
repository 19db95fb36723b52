import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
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

/**
 * A picture with its panel: under it, or beside it in a wide window. `children` are the panel's
 * words and main action, which stay in view. When room is short, the rest scrolls.
 */
export function PictureLayout({
  tabs,
  choices,
  picture,
  scrollRef,
  children,
}: PictureLayoutProps): ReactNode {
  const { wide, gap, gutter, panelWidth } = useViewport();
  return (
    <View style={[styles.fill, wide && styles.row, { gap: wide ? gutter : gap }]}>
      <Scroller ref={scrollRef} style={styles.picture}>
        {tabs}
        {!wide && choices}
        {picture}
      </Scroller>
      <View style={[styles.panel, { gap }, wide && { width: panelWidth }]}>
        {wide && choices && <Scroller style={styles.choices}>{choices}</Scroller>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  picture: { flex: 1, minHeight: 2 * TARGET },
  panel: { flexShrink: 1, justifyContent: 'space-between' },
  choices: { flexGrow: 0, flexShrink: 1000, minHeight: TARGET },
});
