import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useViewport } from '@/hooks/useViewport';

import { Page, TitleBar } from '../ScreenFrame';

/**
 * The frame of a screen with gestures. Its title bar is inside the scrolling page, where a dragged
 * piece can pass over it. The gesture root is here, not round the app, to keep it out of launch.
 */
export function BoardFrame({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { gap } = useViewport();
  return (
    <GestureHandlerRootView>
      <Page>
        <View style={{ marginBottom: -gap }}>
          <TitleBar title={title} />
        </View>
        {children}
      </Page>
    </GestureHandlerRootView>
  );
}
