import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useSounds } from '@/hooks/shared/useSounds';
import { nextNumber } from '@/services/activities/nextNumber';
import {
  chooseCell,
  type Practice,
  type PracticeKey,
  pressKey,
  undoKey,
} from '@/services/activities/practice';
import {
  solvesOf,
  startAgain,
  tabWithWork,
  visitOn,
  withWorking,
} from '@/services/activities/practiceVisit';
import type { FactorMethod } from '@/services/teaching/factorStory';

export interface PracticeActions {
  chooseMethod: (method: FactorMethod) => void;
  /** A key that is `repeated` in a burst of taps is never a miss. */
  press: (key: PracticeKey, repeated: boolean) => void;
  choose: (id: number) => void;
  undo: () => void;
  restart: () => void;
  nextNumber: () => void;
}

interface PracticeState {
  /** Whether the child is working, and not watching. */
  active: boolean;
  practice: Practice;
  /** How many numbers the child has finished in this visit. */
  done: number;
  actions: PracticeActions;
  start: (method: FactorMethod) => void;
  stop: () => void;
}

/** The child's work stays while they go back to watch. None of it is stored. */
export function usePractice(n: number, onChange: (n: number) => void): PracticeState {
  const [active, setActive] = useState(false);
  const [method, setMethod] = useState<FactorMethod>('tree');
  const [visit, setVisit] = useState(() => visitOn(n));
  const play = useSounds(active);
  if (visit.n !== n) setVisit(visitOn(n, solvesOf(visit)));
  const practice = visit.workings[method];
  const update = (next: Practice): void => setVisit(withWorking(visit, next));

  // The keys keep one handler each, so that a press does not redraw them all.
  const press = useLatestCallback((key: PracticeKey, repeated: boolean) => {
    const next = pressKey(practice, key);
    if (repeated && next.answer?.verdict === 'wrong') return;
    if (next.answer) play(next.answer.verdict);
    update(next);
  });
  const undo = useLatestCallback(() => update(undoKey(practice)));

  return {
    active,
    practice,
    done: solvesOf(visit).length,
    actions: {
      chooseMethod: setMethod,
      press,
      choose: (id) => update(chooseCell(practice, id)),
      undo,
      restart: () => setVisit(startAgain(visit, method)),
      nextNumber: () => onChange(nextNumber(solvesOf(visit), Math.random)),
    },
    start: (wanted) => {
      setMethod(tabWithWork(visit, wanted));
      setActive(true);
    },
    stop: () => setActive(false),
  };
}
