import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measureViewport, ViewportContext } from '@/hooks/useViewport';

export function ViewportProvider({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewport = useMemo(() => measureViewport(width, height, insets), [width, height, insets]);
  return <ViewportContext value={viewport}>{children}</ViewportContext>;
}
