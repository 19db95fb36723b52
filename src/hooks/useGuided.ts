import { useCallback, useLayoutEffect, useState } from 'react';

import { explainCellHold, explainLeafDrop } from '@/services/activities/activityText';
import type { GuidedState } from '@/services/activities/guided';
import type { NumberPair } from '@/services/activities/suggestPair';
import type { Region } from '@/services/numbers/sharedPrimes';
import { useStore } from '@/store';

import { type Outcome, useAttempt } from './useAttempt';
import { useSounds } from './useSounds';

export interface GuidedMoves {
  feedback: string;
  hold: (value: number) => void;
  drop: (index: number, region: Region) => void;
  next: () => void;
}

interface Guided extends GuidedMoves {
  state: GuidedState | null;
  start: (pair: NumberPair) => void;
}

function guidedOutcome(): Outcome | null {
  const { guided } = useStore.getState();
  return (
    guided && {
      numbers: [guided.a, guided.b],
      mistakes: guided.mistakes,
      completed: guided.step === 4,
    }
  );
}

/** Leaving the screen saves the attempt, so Finish only has to go back. */
export function useGuided(): Guided {
  const play = useSounds();
  const attempt = useAttempt('guided', guidedOutcome);
  const state = useStore((store) => store.guided);
  const [feedback, setFeedback] = useState('');

  useLayoutEffect(() => useStore.getState().leaveGuided, []);

  const hold = useCallback((value: number) => {
    const { guided, splitGuidedCell } = useStore.getState();
    if (!guided) return;
    setFeedback(explainCellHold(guided, value));
    splitGuidedCell(value);
  }, []);

  const drop = useCallback(
    (index: number, region: Region) => {
      const { guided: before, dropGuidedLeaf } = useStore.getState();
      dropGuidedLeaf(index, region);
      const after = useStore.getState().guided;
      if (!before || !after || after === before) return;
      play(after.mistakes > before.mistakes ? 'buzz' : 'chime');
      setFeedback(explainLeafDrop(before, before.placements[index], region));
    },
    [play]
  );

  return {
    state,
    feedback,
    hold,
    drop,
    start: ([a, b]) => {
      useStore.getState().startGuided(a, b);
      attempt.begin();
    },
    next: () => {
      setFeedback('');
      useStore.getState().advanceGuided();
    },
  };
}
