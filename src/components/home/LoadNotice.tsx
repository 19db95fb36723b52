import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { palette, space } from '@/theme';

const WORDS = "Progress couldn't be loaded";

export function LoadNotice({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const live = useAnnouncement(WORDS);
  return (
    <Card style={styles.notice}>
      <AppText
        testID="notice"
        role="alert"
        {...live}
        bold
        color={palette.caution}
        style={styles.words}
      >
        {WORDS}
      </AppText>
      <Button
        testID="notice-dismiss"
        label="OK"
        look="quiet"
        pressRule="shifts"
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
});
