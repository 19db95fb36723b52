import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Dialog } from '@/components/shared/layout/Dialog';
import { AppText } from '@/components/shared/text/AppText';
import { PROGRESS_TEXT } from '@/services/text/grownUpsText';
import { palette, space } from '@/theme';

import { Section } from './Section';

interface ClearSectionProps {
  hasProgress: boolean;
  onClear: () => void;
}

export function ClearSection({ hasProgress, onClear }: ClearSectionProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const status = hasProgress ? PROGRESS_TEXT.saved : PROGRESS_TEXT.noneSaved;
  const live = useAnnouncement(hasProgress ? undefined : status);
  return (
    <Section icon={ChartColumn} title="Progress">
      <AppText {...live} color={palette.muted}>
        {status}
      </AppText>
      <Button
        testID="clear-progress"
        label="Clear all progress"
        look="quiet"
        compact
        onPress={() => setAsking(true)}
        style={styles.ask}
      />
      {asking && (
        <Dialog title="Clear all progress?" onClose={close}>
          <Card>
            <AppText>{PROGRESS_TEXT.warning}</AppText>
          </Card>
          <View style={styles.answers}>
            <Button
              testID="cancel"
              label="Cancel"
              look="quiet"
              compact
              onPress={close}
              style={styles.cancel}
            />
            <Button
              testID="confirm"
              label="Clear"
              look="caution"
              compact
              onPress={() => {
                onClear();
                close();
              }}
              style={styles.confirm}
            />
          </View>
        </Dialog>
      )}
    </Section>
  );
}

// The two buttons never share a column, so no taps on one spot can both ask and confirm.
const styles = StyleSheet.create({
  ask: { alignSelf: 'flex-start', maxWidth: '55%' },
  confirm: { width: '30%' },
  answers: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  cancel: { flex: 1 },
});
