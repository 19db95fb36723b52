import { useState } from 'react';

import { splitCount } from '@/services/numbers/factorTree';
import { type FactorMethod, primesFound, storyLength } from '@/services/teaching/factorStory';

import { type StepPlayer, useStepPlayer } from './useStepPlayer';

export interface FactorStory {
  method: FactorMethod;
  player: StepPlayer;
  chooseMethod: (method: FactorMethod) => void;
}

/** One player drives the tree and the ladder, so a switch midway shows the same step both ways. */
export function useFactorStory(n: number, stepMs: number, first: FactorMethod): FactorStory {
  const [method, setMethod] = useState(first);
  const [switched, setSwitched] = useState(false);
  const player = useStepPlayer({ lastStep: storyLength(n, method), stepMs, autoplay: true });
  return {
    method,
    player,
    chooseMethod: (next) => {
      if (next === method) return;
      // A picture that the child has not yet seen plays, rather than appearing finished.
      const allFound = primesFound(n, method, player.step) > splitCount(n);
      if (allFound) player.send(switched ? 'skip' : 'replay');
      setSwitched(true);
      setMethod(next);
    },
  };
}
