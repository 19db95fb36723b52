import type { Zone } from '@/components/shared/drag/zones';
import type { Circle, Point, Size } from '@/components/shared/shapes/geometry';
import type { Region } from '@/services/numbers/sharedPrimes';

export const ZONE_OF: Record<Region, Zone> = { left: 1, right: 2, shared: 3 };

export interface VennLayout extends Size {
  circles: [Circle, Circle];
  middles: Record<Region, Point>;
  outlines: Record<Region, string>;
  /** Each of the three regions is this wide across its middle. */
  regionWidth: number;
}

/** Each circle's rim passes through the other's centre, which makes the regions equally wide. */
export function layOutVenn({ width, height }: Size): VennLayout {
  const edge = 3;
  const radius = Math.min((width - 2 * edge) / 3, height / 2 - edge);
  const x = width / 2;
  const y = radius + edge;
  const rise = (radius * Math.sqrt(3)) / 2;
  // Every outline runs from the top crossing to the bottom one and back, by two arcs.
  const outline = (down: string, up: string): string =>
    `M${x} ${y - rise}A${radius} ${radius} 0 ${down} ${x} ${y + rise}` +
    `A${radius} ${radius} 0 ${up} ${x} ${y - rise}Z`;
  return {
    width,
    height: 2 * y,
    regionWidth: radius,
    circles: [
      { x: x - radius / 2, y, radius },
      { x: x + radius / 2, y, radius },
    ],
    middles: { left: { x: x - radius, y }, shared: { x, y }, right: { x: x + radius, y } },
    outlines: {
      left: outline('1 0', '0 1'),
      shared: outline('0 1', '0 1'),
      right: outline('1 1', '0 0'),
    },
  };
}
