import type { ComponentType, ReactNode } from 'react';

import { DivisionLadder, leastLadderHeight } from '@/components/shared/ladder/DivisionLadder';
import { Slot } from '@/components/shared/layout/Slot';
import { ladderOf } from '@/services/numbers/ladder';
import type { NumberPair } from '@/services/numbers/numberPair';
import type { Method } from '@/services/teaching/lessons';
import { noteOnRung } from '@/services/text/lessonText';

import { FactorLists, MultipleRows } from './NumberLists';
import { PairedTrees } from './PairedTrees';

interface PictureProps {
  pair: NumberPair;
  step: number;
}

const PICTURES: Record<Method, ComponentType<PictureProps>> = {
  multiples: MultipleRows,
  factors: FactorLists,
  primes: PairedTrees,
  ladder: PairLadder,
};

export function MethodPicture({ method, ...props }: PictureProps & { method: Method }): ReactNode {
  const Picture = PICTURES[method];
  return <Picture {...props} />;
}

function PairLadder({ pair, step }: PictureProps): ReactNode {
  const ladder = ladderOf(pair);
  const { rungs } = ladder;
  return (
    <Slot minHeight={leastLadderHeight(rungs.length + 2)}>
      {(size) => (
        <DivisionLadder
          ladder={ladder}
          rungsShown={Math.min(step, rungs.length)}
          notes={rungs.map(noteOnRung)}
          {...size}
        />
      )}
    </Slot>
  );
}
