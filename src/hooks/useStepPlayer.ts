import { startTransition, useCallback, useEffect, useState } from 'react';

import { afterCommand, type Playback, type PlaybackCommand } from '@/services/teaching/playback';

import { useInForeground } from './useInForeground';

/** What is played. A different object starts the player afresh. */
export interface Script {
  lastStep: number;
  stepMs: number;
  autoplay: boolean;
}

export interface StepPlayer extends Playback {
  lastStep: number;
  send: (command: PlaybackCommand) => void;
}

interface Run extends Playback {
  script: Script;
  /** Counts the child's commands, so that the step after one always gets its full time. */
  commands: number;
}

function startOf(script: Script): Run {
  return { script, commands: 0, step: 0, playing: script.autoplay && script.lastStep > 0 };
}

function advanced(run: Run, command: PlaybackCommand): Run {
  const commands = run.commands + (command === 'tick' ? 0 : 1);
  return { ...run, ...afterCommand(run, command, run.script.lastStep), commands };
}

export function useStepPlayer(script: Script): StepPlayer {
  const [stored, setRun] = useState(() => startOf(script));
  const run = stored.script === script ? stored : startOf(script);
  if (run !== stored) setRun(run);

  const send = useCallback(
    (command: PlaybackCommand) => setRun((now) => advanced(now, command)),
    []
  );
  const running = useInForeground() && run.playing;

  useEffect(() => {
    if (!running) return;
    // As a transition, a step is drawn in slices that let frames and taps through.
    const timer = setInterval(() => startTransition(() => send('tick')), script.stepMs);
    return () => clearInterval(timer);
  }, [running, run.commands, script, send]);

  return { step: run.step, playing: run.playing, lastStep: script.lastStep, send };
}
