import type { ReactNode } from 'react';

import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Dialog } from '@/components/shared/layout/Dialog';
import { DefinitionList } from '@/components/shared/text/DefinitionList';
import { PROMISES } from '@/services/text/privacyText';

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
