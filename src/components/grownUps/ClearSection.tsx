import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Dialog } from '@/components/shared/layout/Dialog';
import { AppText } from '@/components/shared/text/AppText';
import { palette } from '@/theme';

import { Section } from './Section';

interface ClearSectionProps {
  hasProgress: boolean;
  onClear: () => void;
}

export function ClearSection({ hasProgress, onClear }: ClearSectionProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const status = hasProgress
    ? 'Attempts and stars are saved on this device.'
    : 'No progress is saved.';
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
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog title="Clear all progress?" onClose={close}>
          <Card>
            <AppText>
              Every attempt and star will be deleted for good. Saved pairs and settings stay.
            </AppText>
          </Card>
          <Button
            testID="confirm"
            label="Clear progress"
            look="caution"
            onPress={() => {
              onClear();
              close();
            }}
          />
          <Button testID="cancel" label="Cancel" look="quiet" onPress={close} />
        </Dialog>
      )}
    </Section>
  );
}
