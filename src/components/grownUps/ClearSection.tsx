import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';

import { palette } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Section } from './Section';

interface ClearSectionProps {
  hasProgress: boolean;
  onClear: () => void;
}

export function ClearSection({ hasProgress, onClear }: ClearSectionProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <Section icon={ChartColumn} title="Progress">
      <AppText aria-live="polite" color={palette.muted}>
        {hasProgress ? 'Attempts and stars are saved on this device.' : 'No progress is saved.'}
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
