import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { LOAD_FAILED } from '@/services/text/faultText';
import { palette, space } from '@/theme';

export function LoadNotice({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const live = useAnnouncement(LOAD_FAILED);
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
        {LOAD_FAILED}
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
