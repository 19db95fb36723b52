import { circlePath, easeOut, type Point } from '../shapes/geometry';

/** The share of a division that passes before the waist snaps. */
export const SNAP = 0.66;

/** The share that passes before a prime half has turned green. */
export const GREEN = 0.82;

/** How far each half is from the middle when the waist snaps, in radii. */
const SNAP_REACH = 1.3;

/** How much of the way down the cell has come by then. */
const SNAP_DESCENT = 0.66;

export interface Pose extends Point {
  /** From the middle to the centre of each half. */
  reach: number;
}

/** The dividing cell at `progress`: it drops clear of its parent, stretches, snaps and glides. */
export function poseAt(
  parent: Point,
  left: Point,
  right: Point,
  radius: number,
  progress: number
): Pose {
  'worklet';
  const stretch = Math.min(1, progress / SNAP);
  const glide = easeOut(Math.max(0, (progress - SNAP) / (1 - SNAP)));
  const descent = SNAP_DESCENT * easeOut(stretch) + (1 - SNAP_DESCENT) * glide;
  const snapReach = SNAP_REACH * radius;
  return {
    x: parent.x + ((left.x + right.x) / 2 - parent.x) * descent,
    y: parent.y + (right.y - parent.y) * descent,
    reach: snapReach * stretch + ((right.x - left.x) / 2 - snapReach) * glide,
  };
}

/** Both halves and, until it snaps, the waist between them: two hollow arcs that close as they part. */
export function membranePath({ x, y, reach }: Pose, radius: number): string {
  'worklet';
  const strain = reach / (SNAP_REACH * radius);
  if (strain < 0.05 || strain >= 1)
    return circlePath(x - reach, y, radius) + circlePath(x + reach, y, radius);
  const waist = radius * (1 - strain ** 3);
  const hollow = (reach ** 2 + waist ** 2 - radius ** 2) / (2 * (radius - waist));
  const touchX = (reach * hollow) / (radius + hollow);
  const touchY = (radius * (waist + hollow)) / (radius + hollow);
  const pinch = `A${hollow} ${hollow} 0 0 0`;
  const rim = `A${radius} ${radius} 0 1 1`;
  return (
    `M${x - touchX} ${y - touchY}${pinch} ${x + touchX} ${y - touchY}${rim} ${x + touchX} ${y + touchY}` +
    `${pinch} ${x - touchX} ${y + touchY}${rim} ${x - touchX} ${y - touchY}Z`
  );
}
