export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_REACH = 48;

let count = 0;
let last: Tap | null = null;
let shifted = false;

/** A control notes this as it appears, to tell later whether the last tap brought it there. */
export const pressCount = (): number => count;

/** Says that the last press moved controls, or covered or uncovered them. */
export function noteShift(): void {
  shifted = true;
}

/** Whether this is the second half of a double tap, on a control that the first half put there. */
export function isStrayTap(tap: Tap, pressCountAtMount: number): boolean {
  return (
    last !== null &&
    (shifted || pressCountAtMount === count) &&
    tap.timeMs - last.timeMs <= DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP_REACH
  );
}

/** `tap` is null for a press by keyboard or screen reader. */
export function notePress(tap: Tap | null): void {
  count++;
  last = tap;
  shifted = false;
}
