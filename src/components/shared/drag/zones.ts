import type { Circle, Point } from '../shapes/geometry';

/**
 * A drop zone is the set of a board's circles that hold a point, one bit for each circle. With two
 * circles, 1 and 2 are their own sides and 3 is their overlap.
 */
export type Zone = number;

export const OUTSIDE: Zone = 0;

function beyondRim(circle: Circle, { x, y }: Point): number {
  'worklet';
  return Math.hypot(x - circle.x, y - circle.y) - circle.radius;
}

export function zoneAt(circles: readonly Circle[], point: Point): Zone {
  'worklet';
  let zone = 0;
  for (let index = 0; index < circles.length; index++) {
    if (beyondRim(circles[index], point) <= 0) zone |= 1 << index;
  }
  return zone;
}

const NEAR = 64;

/** 1 when a piece at `point` would land in the zone; up to 0.4 as it nears from outside. */
export function zoneGlow(circles: readonly Circle[], zone: Zone, point: Point): number {
  'worklet';
  const here = zoneAt(circles, point);
  if (here !== 0) return here === zone ? 1 : 0;
  let distance = 0;
  for (let index = 0; index < circles.length; index++) {
    if (zone & (1 << index)) distance = Math.max(distance, beyondRim(circles[index], point));
  }
  return 0.4 * Math.max(0, 1 - distance / NEAR);
}
