import type { ComponentType, ReactNode } from 'react';

import { DivisionLadder, leastLadderHeight } from '@/components/shared/ladder/DivisionLadder';
import { ladderOf } from '@/services/numbers/ladder';
import type { NumberPair } from '@/services/numbers/numberPair';
import { factorsOf } from '@/services/numbers/primes';
import type { Method } from '@/services/teaching/lessons';
import { noteOnRung } from '@/services/text/lessonText';

import { leastListsHeight, linesOf } from './chipLayout';
import { FactorLists, MultipleRows } from './NumberLists';
import { leastPairedHeight, PairedTrees } from './PairedTrees';
import type { PictureProps } from './pictureProps';

interface MethodPicture {
  Picture: ComponentType<PictureProps>;
  leastHeight: (pair: NumberPair) => number;
}

export const PICTURES: Record<Method, MethodPicture> = {
  multiples: { Picture: MultipleRows, leastHeight: (pair) => leastListsHeight(pair.length) },
  factors: {
    Picture: FactorLists,
    leastHeight: (pair) => leastListsHeight(linesOf(pair.map(factorsOf))),
  },
  primes: { Picture: PairedTrees, leastHeight: leastPairedHeight },
  ladder: {
    Picture: PairLadder,
    leastHeight: (pair) => leastLadderHeight(ladderOf(pair).rungs.length + 1),
  },
};

function PairLadder({ pair, step, room }: PictureProps): ReactNode {
  const ladder = ladderOf(pair);
  const { rungs } = ladder;
  return (
    <DivisionLadder
      ladder={ladder}
      rungsShown={Math.min(step, rungs.length)}
      notes={rungs.map(noteOnRung)}
      {...room}
    />
  );
}
