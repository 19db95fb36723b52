import { type ReactNode, useState } from 'react';

import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Scroller } from '@/components/shared/layout/Scroller';
import { PairChooser } from '@/components/shared/pickers/PairChooser';
import { AppText } from '@/components/shared/text/AppText';
import { DefinitionList } from '@/components/shared/text/DefinitionList';
import { FIRST_PAIR } from '@/services/activities/suggestPair';
import type { NumberPair } from '@/services/numbers/numberPair';
import { allComposite, COMPOSITES } from '@/services/numbers/primes';
import type { SavedPair } from '@/services/records/pairs';
import { guidedPlan, SETUP_TEXT } from '@/services/text/guidedText';
import { palette } from '@/theme';

interface GuidedSetupProps {
  saved: SavedPair[];
  onStart: (pair: NumberPair) => void;
}

export function GuidedSetup({ saved, onStart }: GuidedSetupProps): ReactNode {
  const [pair, setPair] = useState(FIRST_PAIR);
  const usable = saved.filter(({ a, b }) => allComposite([a, b]));
  return (
    <>
      <Scroller>
        <AppText centered>{SETUP_TEXT.prompt}</AppText>
        <PairChooser pair={pair} allowed={COMPOSITES} saved={usable} onChange={setPair} />
        {usable.length < saved.length && (
          <AppText testID="hidden-pairs" size="sm" centered color={palette.muted}>
            {SETUP_TEXT.hiddenPairs}
          </AppText>
        )}
        <Card>
          <DefinitionList items={guidedPlan(pair)} />
        </Card>
      </Scroller>
      <Button testID="start" label="Start" onPress={() => onStart(pair)} />
    </>
  );
}
