import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Practicing } from '@/components/factorization/Practicing';
import { Watching } from '@/components/factorization/Watching';
import { IconButton } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Screen } from '@/components/shared/layout/Screen';
import { Message } from '@/components/shared/text/Message';
import { usePractice } from '@/hooks/screens/usePractice';
import type { ScreenProps } from '@/navigation/routes';
import { readFactorable } from '@/services/numbers/parse';
import { isComposite } from '@/services/numbers/primes';
import { NOT_SPLITTABLE } from '@/services/text/storyText';
import { useStore } from '@/store';

export function FactorizationScreen({
  route,
  navigation,
}: ScreenProps<'Factorization'>): ReactNode {
  const n = readFactorable(route.params?.n ?? '');
  if (n === null) {
    return (
      <Screen title="Prime factors">
        <Card>
          <Message text={NOT_SPLITTABLE} />
        </Card>
      </Screen>
    );
  }
  return <Factorization n={n} onChange={(next) => navigation.setParams({ n: `${next}` })} />;
}

function Factorization({ n, onChange }: { n: number; onChange: (n: number) => void }): ReactNode {
  const showOnChart = useStore((state) => state.showOnChart);
  const { active, practice, done, actions, start, stop } = usePractice(n, onChange);

  // The chart's card is about the last number here. It is told on leaving, so it draws nothing unseen.
  const leave = useLatestCallback(() => showOnChart(n));
  useLayoutEffect(() => leave, [leave]);

  return (
    <Screen
      spread
      title={`Prime factors of ${n}`}
      action={active && <IconButton testID="watch" icon={Eye} label="Watch" onPress={stop} />}
    >
      {active ? (
        <Practicing practice={practice} done={done} actions={actions} />
      ) : (
        <Watching
          key={n}
          n={n}
          firstMethod={practice.method}
          onPractice={isComposite(n) ? start : undefined}
        />
      )}
    </Screen>
  );
}
