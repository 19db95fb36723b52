import {
  between,
  circlePath,
  easeInOut,
  type Point,
  type Size,
  tenths,
} from '@/components/shared/shapes/geometry';
import { clamp, countFrom } from '@/services/numbers/range';

import { dotCenter, type DotsLayout } from './dotsLayout';

/** The dots at one moment. */
export interface DotsFrame {
  pitch: number;
  centers: Point[];
}

export interface DotsMove {
  from: DotsFrame;
  to: DotsLayout;
}

/** The turn between one seed of a sunflower and the next, which packs a heap evenly. */
const GOLDEN_ANGLE = 2.39996;

/** The loose heap that a number's dots start from. */
export function heapOf({ count, pitch: largest }: DotsLayout, room: Size): DotsFrame {
  'worklet';
  const pitch = Math.min(largest, room.height / (1.1 * Math.sqrt(count) + 1));
  const centers = [];
  for (let index = 0; index < count; index++) {
    const distance = 0.55 * pitch * Math.sqrt(index);
    const angle = index * GOLDEN_ANGLE;
    centers.push({
      x: room.width / 2 + 1.3 * distance * Math.cos(angle),
      y: room.height / 2 + distance * Math.sin(angle),
    });
  }
  return { pitch, centers: centers.sort((a, b) => a.x - b.x) };
}

/** The share of a move that passes before the last dot sets off, so that columns fill one by one. */
const STAGGER = 0.4;

export function frameAt({ from, to }: DotsMove, progress: number): DotsFrame {
  'worklet';
  return {
    pitch: from.pitch + (to.pitch - from.pitch) * easeInOut(progress),
    centers: from.centers.map((start, index) => {
      const share = clamp((progress - (STAGGER * index) / to.count) / (1 - STAGGER), 0, 1);
      return between(start, dotCenter(to, index), easeInOut(share));
    }),
  };
}

// In pitches.
const DOT_WIDTH = 0.68;
const HOLE_WIDTH = 0.42;

export interface Strokes {
  d: string;
  strokeWidth: number;
}

export function frameAtRest(layout: DotsLayout): DotsFrame {
  return {
    pitch: layout.pitch,
    centers: countFrom(0, layout.count - 1).map((index) => dotCenter(layout, index)),
  };
}

/** A dot in a row is a stroke of no length, which a round cap makes a circle. One left over is a ring. */
export function drawDots(
  { pitch, centers }: DotsFrame,
  rows: number
): Record<'inRows' | 'leftOver', Strokes> {
  'worklet';
  const filled = centers.length - (centers.length % rows);
  let dots = 'M0 0';
  let rings = 'M0 0';
  centers.forEach(({ x, y }, index) => {
    if (index < filled) dots += `M${tenths(x)} ${tenths(y)}h.01`;
    else rings += circlePath(x, y, (pitch * (DOT_WIDTH + HOLE_WIDTH)) / 4);
  });
  return {
    inRows: { d: dots, strokeWidth: DOT_WIDTH * pitch },
    leftOver: { d: rings, strokeWidth: Math.max(1.25, (pitch * (DOT_WIDTH - HOLE_WIDTH)) / 2) },
  };
}
