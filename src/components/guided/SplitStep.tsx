import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Holdable } from '@/components/shared/hold/Holdable';
import { PictureCard } from '@/components/shared/layout/Card';
import { Slot } from '@/components/shared/layout/Slot';
import { FactorTree, LARGEST_RADIUS } from '@/components/shared/tree/FactorTree';
import type { CellControl } from '@/components/shared/tree/TreeCell';
import { fromCenter, layOutNotedTree, leastTreeHeight } from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/shared/useViewport';
import type { FactorNode } from '@/services/numbers/factorTree';
import { isPrime } from '@/services/numbers/primes';

interface SplitStepProps {
  tree: FactorNode;
  holdMs: number;
  onHold: (id: number) => void;
}

export function SplitStep({ tree, holdMs, onHold }: SplitStepProps): ReactNode {
  const { zoom } = useViewport();
  const holdable: CellControl = ({ id, value, radius, box, testID, label, children }) => (
    <Holdable
      testID={testID}
      label={label}
      center={{ x: box / 2, y: box / 2 }}
      size={2 * radius}
      holdMs={holdMs}
      refuses={isPrime(value)}
      onHold={() => onHold(id)}
    >
      {children}
    </Holdable>
  );
  return (
    <PictureCard style={styles.unclipped}>
      <Slot minHeight={leastTreeHeight(6)}>
        {(size) => (
          <FactorTree
            tree={tree}
            layout={fromCenter(layOutNotedTree(tree.value, size, LARGEST_RADIUS * zoom), size)}
            control={holdable}
            {...size}
          />
        )}
      </Slot>
    </PictureCard>
  );
}

// The ring of a hold reaches past the card's edge.
const styles = StyleSheet.create({ unclipped: { overflow: 'visible' } });
