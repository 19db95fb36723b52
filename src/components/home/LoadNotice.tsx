import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Card } from '../Card';
import { useSpokenOnIos } from '../Message';

const WORDS = "Progress couldn't be loaded";

export function LoadNotice({ onDismiss }: { onDismiss: () => void }): ReactNode {
  useSpokenOnIos(WORDS);
  return (
    <Card style={styles.notice}>
      <AppText testID="notice" role="alert" bold color={palette.caution} style={styles.words}>
        {WORDS}
      </AppText>
      <Button testID="notice-dismiss" label="OK" look="quiet" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
});
