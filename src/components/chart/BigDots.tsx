import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Card } from '@/components/shared/layout/Card';
import { Dialog } from '@/components/shared/layout/Dialog';
import { Slot } from '@/components/shared/layout/Slot';
import { Message } from '@/components/shared/text/Message';
import { useViewport } from '@/hooks/shared/useViewport';
import { sentencePerLine } from '@/services/text/phrases';
import { space } from '@/theme';

import { Dots } from './Dots';
import { BackToChartButton, NextPageButton, type PageProps, SplitButton } from './PageButtons';
import { SUBJECT_COLORS } from './subjectColors';

/** The card's page in the dialog, with its dots as large as the window allows. */
export function BigDots({ onClose, ...page }: PageProps & { onClose: () => void }): ReactNode {
  const { headline, subject, text, dots, showing, pairs } = page.caption;
  const { width, height, gap, wide, target } = useViewport();
  const color = SUBJECT_COLORS[subject];
  const live = useAnnouncement(headline);
  const button = wide ? { width: 2.5 * target } : styles.fill;
  return (
    <Dialog
      testID="dots-dialog"
      title={headline}
      titleProps={{ testID: 'headline', color, ...live }}
      onClose={onClose}
      fill={{ width, height: Math.min(height, 1.7 * width) }}
    >
      <View style={[styles.fill, { gap }]}>
        <Card style={styles.picture}>
          <Slot minHeight={3 * target}>
            {(size) => <Dots {...{ dots, showing, pairs, color }} still={false} large {...size} />}
          </Slot>
        </Card>
        <View style={[styles.bottom, wide && styles.row, { gap }]}>
          <Message text={sentencePerLine(text)} lines={wide ? 2 : 4} style={wide && styles.fill} />
          <View style={[styles.row, { gap }]}>
            <SplitButton {...page} style={button} />
            <NextPageButton {...page} style={button} />
            <BackToChartButton {...page} onClose={onClose} style={button} />
          </View>
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, flexGrow: 1 },
  picture: { flexGrow: 1, padding: space.xs },
  bottom: { flexShrink: 1, padding: space.xs },
  row: { flexDirection: 'row' },
});
