import { useLayoutEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { startStopwatch, type Stopwatch } from '@/services/activities/stopwatch';
import { newId } from '@/services/device/ids';
import { type Activity, type Attempt, starsFor } from '@/services/records/attempts';
import { useStore } from '@/store';

import { isInForeground, onForegroundChange } from './useInForeground';

export type Outcome = Pick<Attempt, 'numbers' | 'mistakes' | 'completed'>;

/** Gives null while there is nothing worth saving. Switching apps is not `leaving`. */
type OutcomeNow = (elapsedMs: number, leaving: boolean) => Outcome | null;

interface Recorder {
  begin: () => void;
  /** Saves the attempt and closes it; calling again does nothing. */
  end: (leaving?: boolean) => Attempt | null;
  /** Stops the clock while something covers the activity. */
  setCovered: (covered: boolean) => void;
  followForeground: () => void;
}

function createRecorder(activity: Activity, outcomeNow: OutcomeNow): Recorder {
  let covered = false;
  let open: { id: string; startedAt: string; stopwatch: Stopwatch; saved?: string } | null = null;

  const runClock = (): void => open?.stopwatch.run(isInForeground() && !covered);

  function save(leaving = false): Attempt | null {
    const outcome = open && outcomeNow(open.stopwatch.elapsedMs(), leaving);
    if (!open || !outcome) return null;
    const { id, startedAt, stopwatch, saved } = open;
    const stars = starsFor(outcome.mistakes, outcome.completed);
    const attempt = {
      id,
      activity,
      startedAt,
      durationSec: Math.round(stopwatch.elapsedMs() / 1000),
      stars,
      ...outcome,
    };
    const { saveAttempt, updateAttempt } = useStore.getState();
    open.saved = JSON.stringify(outcome);
    // With nothing new to tell, it must not bring back what another browser tab has cleared.
    void (open.saved === saved ? updateAttempt : saveAttempt)(attempt);
    return attempt;
  }

  return {
    begin: () => {
      const stopwatch = startStopwatch(() => performance.now());
      open = { id: newId(), startedAt: new Date().toISOString(), stopwatch };
    },
    end: (leaving) => {
      const attempt = save(leaving);
      open = null;
      return attempt;
    },
    setCovered: (now) => {
      covered = now;
      runClock();
    },
    followForeground: () => {
      runClock();
      // A phone may end the app in the background. A later save replaces this one, by its id.
      if (!isInForeground()) save();
    },
  };
}

/** Records one attempt between `begin` and `end`, and ends it however the screen is left. */
export function useAttempt(activity: Activity, outcomeNow: OutcomeNow): Recorder {
  const latestOutcome = useLatestCallback(outcomeNow);
  const [recorder] = useState(() => createRecorder(activity, latestOutcome));

  // A layout effect, so that it saves before the caller's own clean-up forgets the activity.
  useLayoutEffect(() => {
    const unsubscribe = onForegroundChange(recorder.followForeground);
    return () => {
      unsubscribe();
      recorder.end(true);
    };
  }, [recorder]);

  return recorder;
}
