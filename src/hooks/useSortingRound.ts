import { useCallback, useLayoutEffect, useState } from 'react';

import {
  explainTileDrop,
  placeBeforeHolding,
  roundPrompt,
} from '@/services/activities/activityText';
import type { RoundState, SortKind } from '@/services/activities/sortingRound';
import { isPrime } from '@/services/numbers/primes';
import type { Activity, Attempt } from '@/services/records/attempts';
import { alreadyPrime } from '@/services/teaching/factorText';
import { useStore } from '@/store';

import { type Outcome, useAttempt } from './useAttempt';
import { useHoldMs } from './usePacing';
import { useSounds } from './useSounds';

interface SortingRound {
  round: RoundState | null;
  message: string;
  result: Attempt | null;
  /** The composite whose factorization is open. */
  opened: number | null;
  drop: (value: number) => void;
  hold: (value: number, placed: boolean) => void;
  closeOpened: () => void;
  playAgain: () => void;
}

function roundOutcome(): Outcome | null {
  const { round } = useStore.getState();
  return (
    round && {
      numbers: round.tiles.map(({ value }) => value),
      mistakes: round.mistakes,
      completed: round.status === 'won',
    }
  );
}

export function useSortingRound(activity: Activity, kind: SortKind): SortingRound {
  const holdMs = useHoldMs();
  const play = useSounds();
  const attempt = useAttempt(activity, roundOutcome);
  const round = useStore((state) => (state.round?.status === 'abandoned' ? null : state.round));
  const [feedback, setFeedback] = useState<string | null>(null);
  const [result, setResult] = useState<Attempt | null>(null);
  const [opened, setOpened] = useState<number | null>(null);

  const deal = useCallback(() => {
    useStore.getState().startRound(kind);
    attempt.begin();
  }, [kind, attempt]);

  useLayoutEffect(() => {
    deal();
    return useStore.getState().leaveRound;
  }, [deal]);

  const drop = useCallback(
    (value: number) => {
      const { round: before, dropInCircle } = useStore.getState();
      dropInCircle(value);
      const after = useStore.getState().round;
      if (!before || !after || after === before) return;
      play(after.mistakes > before.mistakes ? 'buzz' : 'chime');
      setFeedback(explainTileDrop(value, kind, holdMs));
      if (after.status === 'won') setResult(attempt.end());
    },
    [kind, holdMs, play, attempt]
  );

  const hold = useCallback((value: number, placed: boolean) => {
    if (isPrime(value)) setFeedback(alreadyPrime(value));
    else if (placed) setOpened(value);
    else setFeedback(placeBeforeHolding(value));
  }, []);

  return {
    round,
    message: feedback ?? roundPrompt(kind, holdMs),
    result,
    opened,
    drop,
    hold,
    closeOpened: () => setOpened(null),
    playAgain: () => {
      setFeedback(null);
      setResult(null);
      deal();
    },
  };
}
