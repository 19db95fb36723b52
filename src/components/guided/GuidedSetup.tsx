import { type ReactNode, useState } from 'react';

import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Scroller } from '@/components/shared/layout/Scroller';
import { PairChooser } from '@/components/shared/pickers/PairChooser';
import { AppText } from '@/components/shared/text/AppText';
import { type Definition, DefinitionList } from '@/components/shared/text/DefinitionList';
import { FIRST_PAIR } from '@/services/activities/suggestPair';
import type { NumberPair } from '@/services/numbers/numberPair';
import { allComposite, COMPOSITES } from '@/services/numbers/primes';
import type { SavedPair } from '@/services/records/pairs';
import { palette } from '@/theme';

interface GuidedSetupProps {
  saved: SavedPair[];
  onStart: (pair: NumberPair) => void;
}

export function GuidedSetup({ saved, onStart }: GuidedSetupProps): ReactNode {
  const [pair, setPair] = useState(FIRST_PAIR);
  const usable = saved.filter(({ a, b }) => allComposite([a, b]));
  const plan: Definition[] = [
    ['Steps 1 and 2', `Split ${pair[0]} and ${pair[1]} into primes.`],
    ['Step 3', 'Sort the primes into two circles.'],
    [
      'Step 4',
      'Multiply to find the greatest common factor (GCF) and the least common multiple (LCM).',
    ],
  ];
  return (
    <>
      <Scroller>
        <AppText centered>Pick two composite numbers.</AppText>
        <PairChooser pair={pair} allowed={COMPOSITES} saved={usable} onChange={setPair} />
        {usable.length < saved.length && (
          <AppText testID="hidden-pairs" size="sm" centered color={palette.muted}>
            Saved pairs with a prime are hidden here, because a prime cannot split.
          </AppText>
        )}
        <Card>
          <DefinitionList items={plan} />
        </Card>
      </Scroller>
      <Button testID="start" label="Start" onPress={() => onStart(pair)} />
    </>
  );
}
