import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMoves } from '@/hooks/useMoves';
import { useViewport } from '@/hooks/useViewport';
import { palette, TITLE_BAR_HEIGHT } from '@/theme';

import { AppText, TITLE_GROWTH } from './AppText';
import { IconButton } from './Buttons';

interface PageProps extends PropsWithChildren {
  top?: ReactNode;
  /** Stays in view under content that scrolls. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** For a page that has no control of its own, so that a keyboard can still scroll it. */
  readOnly?: boolean;
}

/** A centred column inside the safe area. It scrolls only when its content does not fit. */
export function Page({ top, footer, scrollRef, readOnly, children }: PageProps): ReactNode {
  const { width, insets, gutter, gap } = useViewport();
  const column = [styles.column, { width }];
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      {top && <View style={column}>{top}</View>}
      <ScrollView
        ref={scrollRef}
        tabIndex={readOnly ? 0 : undefined}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={[column, styles.grow, { gap, paddingBottom: footer ? 0 : gutter }]}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={[column, { paddingTop: gap, paddingBottom: gutter }]}>{footer}</View>}
    </View>
  );
}

export const TitleBar = memo(function TitleBar({ title }: { title: string }) {
  const { zoom } = useViewport();
  const { back } = useMoves();
  return (
    <View style={[styles.titleBar, { minHeight: TITLE_BAR_HEIGHT * zoom }]}>
      <IconButton
        testID="back"
        aria-label="Back"
        icon={ChevronLeft}
        color={palette.ink}
        onPress={back}
      />
      <AppText heading={1} size="xl" mostGrowth={TITLE_GROWTH} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
});

export function ScreenFrame({ title, ...rest }: PageProps & { title: string }): ReactNode {
  return <Page top={<TitleBar title={title} />} {...rest} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.background },
  column: { alignSelf: 'center' },
  grow: { flexGrow: 1 },
  titleBar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 0 },
});
