import { useLayoutEffect, useState } from 'react';

import { type Outcome, useAttempt } from '@/hooks/shared/useAttempt';
import { useSounds } from '@/hooks/shared/useSounds';
import { type GuidedState, judgeLeaf, treeInHand } from '@/services/activities/guided';
import { cellWithId } from '@/services/numbers/factorTree';
import type { NumberPair } from '@/services/numbers/numberPair';
import type { Region } from '@/services/numbers/sharedPrimes';
import { explainCellHold, explainLeafDrop } from '@/services/text/guidedText';
import { useStore } from '@/store';

export interface Guided {
  state: GuidedState | null;
  feedback: string;
  start: (pair: NumberPair) => void;
  hold: (id: number) => void;
  drop: (index: number, region: Region) => void;
  next: () => void;
}

const store = useStore.getState;

function guidedOutcome(): Outcome | null {
  const { guided } = store();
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
  const state = useStore(({ guided }) => guided);
  const [feedback, setFeedback] = useState('');

  useLayoutEffect(() => store().leaveGuided, []);

  return {
    state,
    feedback,
    start: ([a, b]) => {
      store().startGuided(a, b);
      attempt.begin();
    },
    hold: (id) => {
      const { guided, splitGuidedCell } = store();
      if (!guided) return;
      setFeedback(explainCellHold(cellWithId(treeInHand(guided), id)));
      splitGuidedCell(id);
    },
    drop: (index, region) => {
      // Read from the store, because two fingers can drop between one render and the next.
      const { guided, dropGuidedLeaf } = store();
      const verdict = guided && judgeLeaf(guided, index, region);
      if (!verdict) return;
      play(verdict);
      setFeedback(explainLeafDrop(guided, index, region));
      dropGuidedLeaf(index, region);
    },
    next: () => {
      setFeedback('');
      store().advanceGuided();
    },
  };
}
