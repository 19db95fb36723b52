import { type ReactNode, useCallback } from 'react';

import type { FactorNode } from '@/services/numbers/factorTree';
import { isPrime } from '@/services/numbers/primes';

import { PICTURE_INSET, PictureCard } from '../Card';
import type { Room } from '../geometry';
import { Holdable } from '../hold/Holdable';
import { FactorTree } from '../tree/FactorTree';
import type { WrapCell } from '../tree/TreeCell';

interface SplitStepProps extends Room {
  tree: FactorNode;
  holdMs: number;
  stepMs: number;
  onHold: (value: number) => void;
}

/** Keeps six levels far enough apart for a finger. */
const LEAST_HEIGHT = 290;

export function SplitStep({
  tree,
  width,
  height,
  holdMs,
  stepMs,
  onHold,
}: SplitStepProps): ReactNode {
  const wrapCell = useCallback<WrapCell>(
    ({ value, radius, ...identity }, face) => (
      <Holdable
        {...identity}
        size={2 * radius}
        holdMs={holdMs}
        refuses={isPrime(value)}
        onHold={() => onHold(value)}
      >
        {face}
      </Holdable>
    ),
    [holdMs, onHold]
  );
  return (
    <PictureCard testID="picture">
      <FactorTree
        tree={tree}
        stepMs={stepMs}
        wrapCell={wrapCell}
        withNotes
        width={width - 2 * PICTURE_INSET}
        height={Math.max(LEAST_HEIGHT, height - 2 * PICTURE_INSET)}
      />
    </PictureCard>
  );
}
