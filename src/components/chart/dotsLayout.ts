import type { Point, Size } from '@/components/shared/shapes/geometry';
import { countFrom } from '@/services/numbers/range';
import type { DotRows } from '@/services/teaching/dots';

/** A few numbers that place every dot, so that the UI thread can work out the rest. */
export interface DotsLayout {
  count: number;
  perRow: number;
  /** From one dot's centre to the next. */
  pitch: number;
  /** How many rows stand in one stack. */
  stackHeight: number;
  /** The centre of the first dot. */
  x: number;
  y: number;
}

// All in pitches.
const ROW_STEP = 1.16;
const STACK_GAP = 1;

/** Dots that reach this share of their largest size need no further stack. */
const LARGE_ENOUGH = 0.35;

/** Sets the dots out in their rows. Rows too many for one stack go on in the next, like newspaper columns. */
export function layOutDots(
  { count, perRow, rectangle }: DotRows,
  room: Size,
  largestPitch: number
): DotsLayout {
  const rows = Math.ceil(count / perRow);
  const fit = (stackHeight: number): DotsLayout => {
    const across = Math.ceil(rows / stackHeight) * (perRow + STACK_GAP) - STACK_GAP;
    const pitch = Math.min(
      largestPitch,
      room.width / across,
      room.height / (stackHeight * ROW_STEP)
    );
    const x = (room.width - (across - 1) * pitch) / 2;
    const y = (room.height - (stackHeight - 1) * ROW_STEP * pitch) / 2;
    return { count, perRow, pitch, stackHeight, x, y };
  };
  return countFrom(1, rectangle ? 1 : rows)
    .map((stacks) => fit(Math.ceil(rows / stacks)))
    .reduce((best, other) =>
      best.pitch < LARGE_ENOUGH * largestPitch && other.pitch > best.pitch ? other : best
    );
}

/** Dots are counted row by row, so those left over come last. */
export function dotCenter({ perRow, pitch, stackHeight, x, y }: DotsLayout, index: number): Point {
  'worklet';
  const row = Math.floor(index / perRow);
  return {
    x: x + (Math.floor(row / stackHeight) * (perRow + STACK_GAP) + (index % perRow)) * pitch,
    y: y + (row % stackHeight) * ROW_STEP * pitch,
  };
}
