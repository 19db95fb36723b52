import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Factorization } from '@/components/factorization/Factorization';
import { Message } from '@/components/Message';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useStepMs } from '@/hooks/usePacing';
import { useViewport } from '@/hooks/useViewport';
import type { ScreenProps } from '@/navigation/routes';
import { FACTORABLE_RULE, readFactorable } from '@/services/numbers/range';

export function FactorizationScreen({ route }: ScreenProps<'Factorization'>): ReactNode {
  const { width, height } = useViewport();
  const stepMs = useStepMs();
  const n = readFactorable(route.params?.n ?? '');

  if (n === null) {
    return (
      <ScreenFrame title="Prime factors">
        <Card>
          <Message text={`Only ${FACTORABLE_RULE} can be split here. Go back and pick one.`} />
        </Card>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title={`Prime factors of ${n}`}>
      <Factorization key={n} n={n} stepMs={stepMs} width={width} height={height} />
    </ScreenFrame>
  );
}
