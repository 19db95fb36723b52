import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { SNAP } from '@/components/shared/tree/divisionShapes';
import { lookByKind } from '@/components/shared/tree/FactorTree';
import { useDivisionMs } from '@/hooks/shared/usePacing';
import { useTrailingStep } from '@/hooks/shared/useTrailingStep';
import { useViewport } from '@/hooks/shared/useViewport';
import { factorTree, leavesOf } from '@/services/numbers/factorTree';
import { isPrime } from '@/services/numbers/primes';
import { type FactorMethod, primesFound, storyLength } from '@/services/teaching/factorStory';
import { space } from '@/theme';

import { ExponentLine } from './ExponentLine';
import { PowerBraces } from './PowerBraces';
import { ProductRow } from './ProductRow';

interface FactorResultProps {
  n: number;
  method: FactorMethod;
  step: number;
}

/** The product as it stands at this step, and under it the exponent form. */
export function FactorResult({ n, method, step }: FactorResultProps): ReactNode {
  const { wide, roomy } = useViewport();
  const divisionMs = useDivisionMs();
  const ended = step === storyLength(n, method);
  // A tree shows a split's numbers only once its cells have parted.
  const shownStep = useTrailingStep(step, method === 'tree' ? divisionMs * SNAP : 0);
  const terms = leavesOf(factorTree(n, shownStep)).map((cell) => ({
    value: cell.value,
    look: lookByKind(cell),
  }));
  return (
    <Card style={[styles.card, wide && styles.grow]}>
      {!isPrime(n) && (
        <View style={styles.product}>
          <ProductRow testID="product" n={n} terms={terms} />
          <PowerBraces n={n} afterLead shown={ended} />
        </View>
      )}
      <ExponentLine
        n={n}
        found={primesFound(n, shownStep)}
        named={roomy && !isPrime(n)}
        explained={ended}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', padding: space.xs },
  grow: { flexGrow: 1, padding: 0 },
  product: { alignItems: 'center' },
});
