import { startTransition, useEffect, useState } from 'react';

import {
  afterCommand,
  limitTo,
  type Playback,
  type PlaybackCommand,
} from '@/services/teaching/playback';

import { useInForeground } from './useInForeground';

interface PlayerOptions {
  lastStep: number;
  stepMs: number;
  autoplay: boolean;
  /** Waits without pausing, while the picture is covered. */
  covered?: boolean;
}

export interface StepPlayer extends Playback {
  lastStep: number;
  send: (command: PlaybackCommand) => void;
}

export function useStepPlayer({ lastStep, stepMs, autoplay, covered }: PlayerOptions): StepPlayer {
  const [playback, setPlayback] = useState<Playback>({ step: 0, playing: autoplay });
  // Counts the child's commands, so that the step after one always gets its full time.
  const [commands, setCommands] = useState(0);
  const { step, playing } = limitTo(playback, lastStep);
  const running = useInForeground() && playing && !covered;

  useEffect(() => {
    if (!running) return;
    const tick = (): void => setPlayback((now) => afterCommand(now, 'tick', lastStep));
    // As a transition, a step is drawn in slices that let frames and taps through.
    const timer = setInterval(() => startTransition(tick), stepMs);
    return () => clearInterval(timer);
  }, [running, commands, lastStep, stepMs]);

  const send = (command: PlaybackCommand): void => {
    setPlayback((now) => afterCommand(now, command, lastStep));
    setCommands((count) => count + 1);
  };

  return { step, playing, lastStep, send };
}
