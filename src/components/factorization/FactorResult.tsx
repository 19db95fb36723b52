import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { SNAP } from '@/components/shared/tree/divisionShapes';
import { lookByKind } from '@/components/shared/tree/FactorTree';
import { useTrailingStep } from '@/hooks/useTrailingStep';
import { useViewport } from '@/hooks/useViewport';
import { factorTree, leavesOf } from '@/services/numbers/factorTree';
import { isPrime } from '@/services/numbers/primes';
import { type FactorMethod, primesFound, storyLength } from '@/services/teaching/factorStory';
import { DIVISION_SHARE, space } from '@/theme';

import { ExponentLine } from './ExponentLine';
import { PowerBraces } from './PowerBraces';
import { ProductRow } from './ProductRow';

interface FactorResultProps {
  n: number;
  method: FactorMethod;
  step: number;
  stepMs: number;
}

/** The product as it stands at this step, and under it the exponent form. */
export function FactorResult({ n, method, step, stepMs }: FactorResultProps): ReactNode {
  const { wide } = useViewport();
  // A tree shows a split's numbers only once its cells have parted.
  const shownStep = useTrailingStep(step, method === 'tree' ? stepMs * DIVISION_SHARE * SNAP : 0);
  const terms = leavesOf(factorTree(n, shownStep)).map((cell) => ({
    value: cell.value,
    look: lookByKind(cell),
  }));
  return (
    <Card style={[styles.card, wide && styles.grow]}>
      {!isPrime(n) && (
        <View style={styles.product}>
          <ProductRow testID="product" n={n} terms={terms} />
          <PowerBraces n={n} shown={step === storyLength(n, method)} />
        </View>
      )}
      <ExponentLine n={n} found={primesFound(n, method, shownStep)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', padding: space.xs },
  grow: { flexGrow: 1 },
  product: { alignItems: 'flex-end' },
});
