import { useState } from 'react';

import { useStepMs } from '@/hooks/shared/usePacing';
import { type StepPlayer, useStepPlayer } from '@/hooks/shared/useStepPlayer';
import { splitCount } from '@/services/numbers/factorTree';
import { type FactorMethod, storyLength } from '@/services/teaching/factorStory';

export interface FactorStory {
  method: FactorMethod;
  player: StepPlayer;
  chooseMethod: (method: FactorMethod) => void;
}

/** One player drives the tree and the ladder, so a switch midway shows the same step both ways. */
export function useFactorStory(n: number, first: FactorMethod): FactorStory {
  const [method, setMethod] = useState(first);
  const [switched, setSwitched] = useState(false);
  const stepMs = useStepMs();
  const player = useStepPlayer({ lastStep: storyLength(n, method), stepMs, autoplay: true });
  return {
    method,
    player,
    chooseMethod: (next) => {
      if (next === method) return;
      const { step, lastStep, playing, send } = player;
      // A picture that the child has not yet seen plays, rather than appearing finished.
      if (step === lastStep) send(switched ? 'skip' : 'replay');
      // A tree has no step for the ladder's last rung, so its last split stands in.
      else if (step > splitCount(n) && !playing) send('back');
      setSwitched(true);
      setMethod(next);
    },
  };
}
