import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  beginPractice,
  chooseCell,
  currentCell,
  type Practice,
  type PracticeKey,
  pressKey,
  undoSplit,
} from '@/services/activities/practice';
import type { FactorMethod } from '@/services/teaching/factorStory';

import { useSounds } from './useSounds';

export interface PracticeActions {
  chooseMethod: (method: FactorMethod) => void;
  /** A key that is `repeated` in a burst of taps is never a miss. */
  press: (key: PracticeKey, repeated: boolean) => void;
  choose: (id: number) => void;
  undo: () => void;
  restart: () => void;
}

interface YourTurnState {
  /** Whether the child is working, and not watching. */
  active: boolean;
  practice: Practice;
  actions: PracticeActions;
  start: (method: FactorMethod) => void;
  stop: () => void;
}

const freshFor = (n: number): Record<FactorMethod, Practice> => ({
  tree: beginPractice(n, 'tree'),
  division: beginPractice(n, 'division'),
});

/** Each tab keeps its own working, also while the child goes back to watch. None of it is stored. */
export function usePractice(n: number): YourTurnState {
  const [active, setActive] = useState(false);
  const [method, setMethod] = useState<FactorMethod>('tree');
  const [workings, setWorkings] = useState(() => freshFor(n));
  const play = useSounds(active);
  if (workings.tree.tree.value !== n) setWorkings(freshFor(n));
  const practice = workings[method];
  const update = (next: Practice): void => setWorkings({ ...workings, [next.method]: next });

  // The keys keep one handler each, so that a press does not redraw them all.
  const press = useLatestCallback((key: PracticeKey, repeated: boolean) => {
    const next = pressKey(practice, key);
    if (repeated && next.answer?.verdict === 'wrong') return;
    if (next.answer) play(next.answer.verdict);
    update(next);
  });
  const undo = useLatestCallback(() => update(undoSplit(practice)));

  return {
    active,
    practice,
    actions: {
      chooseMethod: setMethod,
      press,
      choose: (id) => update(chooseCell(practice, id)),
      undo,
      restart: () => update(beginPractice(n, method)),
    },
    start: (on) => {
      if (!currentCell(workings[on])) update(beginPractice(n, on));
      setMethod(on);
      setActive(true);
    },
    stop: () => setActive(false),
  };
}
