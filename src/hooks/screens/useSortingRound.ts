import { useLayoutEffect, useState } from 'react';

import { type Outcome, useAttempt } from '@/hooks/shared/useAttempt';
import { useHoldMs } from '@/hooks/shared/usePacing';
import { useSounds } from '@/hooks/shared/useSounds';
import { judgeTile, type RoundState, type SortKind } from '@/services/activities/sortingRound';
import { isPrime } from '@/services/numbers/primes';
import type { Activity, Attempt } from '@/services/records/attempts';
import { alreadyPrime } from '@/services/text/factorText';
import { explainTileDrop, placeBeforeHolding, roundPrompt } from '@/services/text/gameText';
import { useStore } from '@/store';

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

const store = useStore.getState;

function roundOutcome(): Outcome | null {
  const { round } = store();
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

  const [roundsDealt, setRoundsDealt] = useState(1);

  useLayoutEffect(() => {
    store().startRound(kind);
    attempt.begin();
    return store().leaveRound;
  }, [kind, attempt, roundsDealt]);

  return {
    round,
    message: feedback ?? roundPrompt(kind, holdMs),
    result,
    opened,
    drop: (value) => {
      // Read from the store, because two fingers can drop between one render and the next.
      const { round: current, dropInCircle } = store();
      const verdict = current && judgeTile(current, value);
      if (!verdict) return;
      play(verdict);
      setFeedback(explainTileDrop(value, verdict, holdMs));
      dropInCircle(value);
      if (store().round?.status === 'won') setResult(attempt.end());
    },
    hold: (value, placed) => {
      if (isPrime(value)) setFeedback(alreadyPrime(value));
      else if (placed) setOpened(value);
      else setFeedback(placeBeforeHolding(value));
    },
    closeOpened: () => setOpened(null),
    playAgain: () => {
      setFeedback(null);
      setResult(null);
      setRoundsDealt(roundsDealt + 1);
    },
  };
}
