export interface Stopwatch {
  run: (running: boolean) => void;
  elapsedMs: () => number;
}

/** Starts at once. `nowMs` should be a clock that is never set back. */
export function startStopwatch(nowMs: () => number): Stopwatch {
  let banked = 0;
  let since: number | null = nowMs();
  const elapsed = (): number => banked + (since === null ? 0 : nowMs() - since);
  return {
    run: (running) => {
      banked = elapsed();
      since = running ? nowMs() : null;
    },
    elapsedMs: elapsed,
  };
}
