import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useViewport } from '@/hooks/shared/useViewport';

import { Screen, type ScreenFrameProps } from './Screen';
import { Scroller } from './Scroller';

/** A screen with gestures. Their root is here, not round the app, to keep it out of launch. */
export function BoardScreen(props: ScreenFrameProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <Screen {...props} />
    </GestureHandlerRootView>
  );
}

interface BoardLayoutProps extends PropsWithChildren {
  words: ReactNode;
  action?: ReactNode;
  /** Puts the words beside the board, and not above it. */
  beside?: boolean;
}

/** The board is never in a scroll view, which could steal a hold or a drag. Large words scroll. */
export function BoardLayout({ words, action, beside, children }: BoardLayoutProps): ReactNode {
  const { gap } = useViewport();
  return (
    <View style={[styles.fill, beside && styles.row, { gap }]}>
      <View style={[styles.words, beside && styles.beside, { gap }]}>
        <Scroller>{words}</Scroller>
        {beside && action}
      </View>
      <View style={styles.board}>{children}</View>
      {!beside && action}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row-reverse' },
  words: { flexShrink: 1 },
  beside: { width: '36%' },
  board: { flexGrow: 1, zIndex: 1, userSelect: 'none' },
});
