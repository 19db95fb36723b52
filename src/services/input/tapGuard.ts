export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** `rows` stands for anything that moves or covers controls; `dialog` for a dialog that closed. */
type Shift = 'rows' | 'dialog';

/** A press that acted. */
interface Press {
  timeMs: number;
  shifts: Set<Shift>;
}

export interface GuardedControl {
  /** The last press before the control appeared, or got its present job. */
  broughtBy?: Press;
  pressedBy?: Press;
}

/**
 * `shifts` is for a control whose press moves rows or empties a form. `back` is for the title bar's
 * Back, which stands in one place on every screen.
 */
export type PressRule = 'shifts' | 'back';

const BURST_GAP_MS = 500;
const BURST_REACH = 48;
const LONGEST_GUARD_MS = 1000;

let lastTap: Tap | null = null;
/** The presses of the burst that is under way. */
let burst: Press[] = [];

export const latestPress = (): Press | undefined => burst.at(-1);

/** Says what the last press did to the controls. */
export function noteShift(shift: Shift): void {
  latestPress()?.shifts.add(shift);
}

function continuesBurst({ x, y, timeMs }: Tap): boolean {
  return (
    lastTap !== null &&
    timeMs - lastTap.timeMs <= BURST_GAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) <= BURST_REACH
  );
}

function brought(press: Press, control: GuardedControl, rule?: PressRule): boolean {
  if (rule === 'back') return press.shifts.has('dialog');
  return press === control.broughtBy || press.shifts.size > 0;
}

/**
 * A tap is `stray` on a control that its own burst brought there, and a `repeat` on one that the
 * burst has just pressed. `tap` is null for a press by keyboard or screen reader.
 */
export function takePress(
  tap: Tap | null,
  control: GuardedControl,
  rule?: PressRule
): 'first' | 'repeat' | 'stray' {
  if (!tap || !continuesBurst(tap)) burst = [];
  lastTap = tap;
  if (!tap) return 'first';
  const recent = burst.filter(({ timeMs }) => tap.timeMs - timeMs <= LONGEST_GUARD_MS);
  if (recent.some((press) => brought(press, control, rule))) return 'stray';
  const repeat = burst.length > 0 && latestPress() === control.pressedBy;
  control.pressedBy = { timeMs: tap.timeMs, shifts: new Set(rule === 'shifts' ? ['rows'] : []) };
  burst = [...recent, control.pressedBy];
  return repeat ? 'repeat' : 'first';
}
