import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { measureViewport, ViewportContext } from '@/hooks/shared/useViewport';

export function ViewportProvider({ children }: PropsWithChildren): ReactNode {
  // Android's window size can leave out the system bars, which the insets would then take off
  // twice. The frame does not, but on the web it ignores resizing.
  const window = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const { width, height } = Platform.OS === 'web' ? window : frame;
  const insets = useSafeAreaInsets();
  const viewport = measureViewport(width, height, insets);
  return <ViewportContext value={viewport}>{children}</ViewportContext>;
}
