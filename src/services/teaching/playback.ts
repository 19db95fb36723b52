import { clamp } from '../numbers/range';

export interface Playback {
  step: number;
  playing: boolean;
}

export type PlaybackCommand = 'tick' | 'toggle' | 'forward' | 'back' | 'skip' | 'replay' | 'rewind';

/** Playing stops by itself at the `last` step. */
export function limitTo({ step, playing }: Playback, last: number): Playback {
  return { step: clamp(step, 0, last), playing: playing && step < last };
}

/** Stepping by hand pauses. The result may lie past the end, so read it through `limitTo`. */
export function afterCommand(now: Playback, command: PlaybackCommand, last: number): Playback {
  const { step, playing } = limitTo(now, last);
  switch (command) {
    case 'tick':
      return playing ? { step: step + 1, playing } : now;
    case 'toggle':
      return step === last ? { step: 0, playing: true } : { step, playing: !playing };
    case 'forward':
      return { step: step + 1, playing: false };
    case 'back':
      return { step: step - 1, playing: false };
    case 'skip':
      return { step: Infinity, playing: false };
    case 'replay':
      return { step: 0, playing: true };
    case 'rewind':
      return { step: 0, playing: false };
  }
}

/** Leaves room for slow frames within the 15 s that the longest list may take. */
const LONGEST_AUTO_MS = 13_000;

/** Long lists of multiples speed up. No other method has enough steps to need it. */
export function autoPace(lastStep: number, stepMs: number): number {
  return Math.min(stepMs, LONGEST_AUTO_MS / lastStep);
}
