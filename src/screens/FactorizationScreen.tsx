import type { ReactNode } from 'react';

import { Watching } from '@/components/factorization/Watching';
import { Card } from '@/components/shared/layout/Card';
import { Screen } from '@/components/shared/layout/Screen';
import { Message } from '@/components/shared/text/Message';
import { useStepMs } from '@/hooks/usePacing';
import type { ScreenProps } from '@/navigation/routes';
import { FACTORABLE_RULE, readFactorable } from '@/services/numbers/parse';

export function FactorizationScreen({ route }: ScreenProps<'Factorization'>): ReactNode {
  const stepMs = useStepMs();
  const n = readFactorable(route.params?.n ?? '');

  if (n === null) {
    return (
      <Screen title="Prime factors">
        <Card>
          <Message text={`Only ${FACTORABLE_RULE} can be split here. Go back and pick one.`} />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen spread title={`Prime factors of ${n}`}>
      <Watching key={n} n={n} stepMs={stepMs} />
    </Screen>
  );
}
