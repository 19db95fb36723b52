import type { ReactNode } from 'react';

import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Dialog } from '@/components/shared/layout/Dialog';
import { type Definition, DefinitionList } from '@/components/shared/text/DefinitionList';

const PROMISES: Definition[] = [
  ['Just math', 'No ads, no purchases, no accounts, no internet and no links.'],
  ['What is saved', 'Your stars, times and mistakes, the numbers you used, and the settings.'],
  ['Where it stays', 'It stays on this device. We never see it, and never ask your name.'],
  ['Who can clear it', 'A grown-up can clear your progress in Grown-ups.'],
];

export function PrivacyNotice({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog testID="privacy-notice" title="Your privacy" onClose={onClose}>
      <Card>
        <DefinitionList items={PROMISES} />
      </Card>
      <Button testID="privacy-ok" label="OK" onPress={onClose} />
    </Dialog>
  );
}
