import type { ReactNode } from 'react';

import { Button } from '../Buttons';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { type Fact, Facts } from '../Facts';

const PROMISES: Fact[] = [
  ['Just maths', 'No ads, no purchases, no accounts, no internet and no links.'],
  ['What is saved', 'Your stars, times and mistakes, the numbers you used, and the settings.'],
  ['Where it stays', 'It stays on this device. We never see it, and never ask your name.'],
  ['Who can clear it', 'A grown-up can clear your progress in Grown-ups.'],
];

export function PrivacyNotice({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog testID="privacy-notice" title="Your privacy" onClose={onClose}>
      <Card>
        <Facts facts={PROMISES} />
      </Card>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
}
