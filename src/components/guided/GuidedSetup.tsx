import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIRST_PAIR, type NumberPair } from '@/services/activities/suggestPair';
import { COMPOSITES, isComposite } from '@/services/numbers/primes';
import type { SavedPair } from '@/services/records/pairs';
import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Card } from '../Card';
import { type Fact, Facts } from '../Facts';
import { PairChooser } from '../pickers/PairChooser';

interface GuidedSetupProps {
  saved: SavedPair[];
  onStart: (pair: NumberPair) => void;
}

export function GuidedSetup({ saved, onStart }: GuidedSetupProps): ReactNode {
  const [pair, setPair] = useState(FIRST_PAIR);
  const usable = useMemo(
    () => saved.filter(({ a, b }) => isComposite(a) && isComposite(b)),
    [saved]
  );
  const plan: Fact[] = [
    ['Steps 1 and 2', `Split ${pair[0]} and ${pair[1]} into primes.`],
    ['Step 3', 'Sort the primes into two circles.'],
    ['Step 4', 'Multiply to find the GCF and the LCM.'],
  ];
  return (
    <View style={styles.setup}>
      <AppText centered>Pick two composite numbers.</AppText>
      <PairChooser pair={pair} allowed={COMPOSITES} saved={usable} onChange={setPair} />
      {usable.length < saved.length && (
        <AppText testID="hidden-pairs" size="sm" centered color={palette.muted}>
          Saved pairs that hold a prime are hidden here, because a prime cannot split.
        </AppText>
      )}
      <Card>
        <Facts facts={plan} />
      </Card>
      <Button testID="start" label="Start" onPress={() => onStart(pair)} />
    </View>
  );
}

const styles = StyleSheet.create({ setup: { gap: space.md } });
