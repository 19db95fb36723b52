import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useViewport } from '@/hooks/shared/useViewport';

/** A column that fills its room, and scrolls only when its content does not fit. */
export function Scroller({
  children,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { gap } = useViewport();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap }}
      {...rest}
    >
      {children}
    </ScrollView>
  );
}
