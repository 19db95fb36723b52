import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/hooks/shared/useAppNavigation';
import { useViewport } from '@/hooks/shared/useViewport';
import { palette, space } from '@/theme';

import { IconButton } from '../controls/Buttons';
import { AppText, TITLE_GROWTH } from '../text/AppText';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Without one there is no title bar. */
  title?: string;
  /** A button at the right of the title bar. */
  action?: ReactNode;
  /** Uses all of a wide window, and not one centred column. */
  spread?: boolean;
}

/** The safe area and the title bar. It does not scroll; what is in it may. */
export function Screen({ title, action, spread, children }: ScreenFrameProps): ReactNode {
  const { width, columnWidth, wide, insets, gutter, gap } = useViewport();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom + gutter,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.screen, safeArea]}>
      <View style={[styles.fill, { width: spread && wide ? width : columnWidth }]}>
        {title && <TitleBar title={title} action={action} />}
        <View style={[styles.fill, { gap }]}>{children}</View>
      </View>
    </View>
  );
}

function TitleBar({ title, action }: ScreenFrameProps): ReactNode {
  const { roomy } = useViewport();
  const { back } = useAppNavigation();
  return (
    <View style={[styles.titleBar, roomy && styles.roomy]}>
      <IconButton
        testID="back"
        aria-label="Back"
        icon={ChevronLeft}
        color={palette.ink}
        pressRule="back"
        onPress={back}
      />
      <AppText heading={1} size="title" mostGrowth={TITLE_GROWTH} style={styles.fill}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  fill: { flex: 1 },
  titleBar: { flexDirection: 'row', alignItems: 'center' },
  roomy: { paddingVertical: space.xs },
});
