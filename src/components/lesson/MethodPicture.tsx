import { type ReactNode, useMemo } from 'react';

import type { NumberPair } from '@/services/activities/suggestPair';
import { ladderOf } from '@/services/numbers/ladder';
import type { Method } from '@/services/teaching/lessonSteps';

import type { Room } from '../geometry';
import { DivisionLadder } from '../ladder/DivisionLadder';
import { FactorLists, MultipleRows } from './NumberLists';
import { PairedTrees } from './PairedTrees';

interface MethodPictureProps extends Room {
  method: Method;
  pair: NumberPair;
  step: number;
  stepMs: number;
}

const LEAST_ROW_HEIGHT = 32;

export function MethodPicture({ method, ...props }: MethodPictureProps): ReactNode {
  switch (method) {
    case 'multiples':
      return <MultipleRows {...props} />;
    case 'factors':
      return <FactorLists {...props} />;
    case 'primes':
      return <PairedTrees {...props} />;
    case 'ladder':
      return <PairLadder {...props} />;
  }
}

function PairLadder({ pair, step, width, height }: Omit<MethodPictureProps, 'method'>): ReactNode {
  const ladder = useMemo(() => ladderOf(pair), [pair]);
  const rungs = ladder.rungs.length;
  return (
    <DivisionLadder
      ladder={ladder}
      rungsShown={Math.min(step, rungs)}
      width={width}
      height={Math.max(height, (rungs + 1) * LEAST_ROW_HEIGHT)}
    />
  );
}
