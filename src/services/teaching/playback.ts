export interface Playback {
  step: number;
  playing: boolean;
}

export type PlaybackCommand = 'tick' | 'toggle' | 'forward' | 'back' | 'skip' | 'replay';

/** Stepping by hand pauses, and playing stops by itself at the `last` step. */
export function afterCommand(now: Playback, command: PlaybackCommand, last: number): Playback {
  const at = (step: number, playing: boolean): Playback => ({
    step: Math.max(0, Math.min(step, last)),
    playing: playing && step < last,
  });
  switch (command) {
    case 'tick':
      return now.playing ? at(now.step + 1, true) : now;
    case 'toggle':
      return now.step === last ? at(0, true) : at(now.step, !now.playing);
    case 'forward':
      return at(now.step + 1, false);
    case 'back':
      return at(now.step - 1, false);
    case 'skip':
      return at(last, false);
    case 'replay':
      return at(0, true);
  }
}
