import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '../shapes/geometry';

/** A finger on a piece. `x` and `y` are how far it has come. */
export interface Grip extends Point {
  start: Point;
  since: number;

  /** False while it could still be a tap by an unsteady finger. */
  travelled: boolean;
}

/** By piece, since two fingers can carry two pieces. */
export type Grips = SharedValue<Record<number, Grip>>;

interface Finger {
  absoluteX: number;
  absoluteY: number;
}

const TAP_SLOP = 14;

function keep(grips: Grips, piece: number, grip: Grip): Grip {
  'worklet';
  grips.set({ ...grips.get(), [piece]: grip });
  return grip;
}

/** Pan's own translation leaves out the distance it took to start, so the piece would lag. */
export function takeGrip(grips: Grips, piece: number, { absoluteX, absoluteY }: Finger): void {
  'worklet';
  const start = { x: absoluteX, y: absoluteY };
  keep(grips, piece, { x: 0, y: 0, start, since: Date.now(), travelled: false });
}

export function moveGrip(grips: Grips, piece: number, { absoluteX, absoluteY }: Finger): Grip {
  'worklet';
  const { start, since, travelled } = grips.get()[piece];
  const x = absoluteX - start.x;
  const y = absoluteY - start.y;
  return keep(grips, piece, {
    x,
    y,
    start,
    since,

    travelled: travelled || Math.hypot(x, y) > TAP_SLOP,
  });
}
