import type { Point, Size } from '@/components/shared/shapes/geometry';
import { countFrom } from '@/services/numbers/range';
import type { DotRows } from '@/services/teaching/dots';

export interface DotsLayout {
  /** From one dot's centre to the next. */
  pitch: number;
  /** Row by row, so that those left over come last. */
  dots: Point[];
  /** Where the first dot of each row stands, the unfilled row included. */
  rowStarts: Point[];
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
  const fit = (stackHeight: number): { stackHeight: number; across: number; pitch: number } => {
    const across = Math.ceil(rows / stackHeight) * (perRow + STACK_GAP) - STACK_GAP;
    const pitch = Math.min(
      largestPitch,
      room.width / across,
      room.height / (stackHeight * ROW_STEP)
    );
    return { stackHeight, across, pitch };
  };
  const { stackHeight, across, pitch } = countFrom(1, rectangle ? 1 : rows)
    .map((stacks) => fit(Math.ceil(rows / stacks)))
    .reduce((best, other) =>
      best.pitch < LARGE_ENOUGH * largestPitch && other.pitch > best.pitch ? other : best
    );

  const rowStarts = countFrom(0, rows - 1).map((row) => ({
    x:
      room.width / 2 +
      (Math.floor(row / stackHeight) * (perRow + STACK_GAP) - (across - 1) / 2) * pitch,
    y: room.height / 2 + ((row % stackHeight) - (stackHeight - 1) / 2) * ROW_STEP * pitch,
  }));
  const dots = countFrom(0, count - 1).map((index) => {
    const { x, y } = rowStarts[Math.floor(index / perRow)];
    return { x: x + (index % perRow) * pitch, y };
  });
  return { pitch, dots, rowStarts };
}

/** The turn between one seed of a sunflower and the next, which packs a heap evenly. */
const GOLDEN_ANGLE = 2.39996;

/** The loose heap that a number's dots start from. */
export function heapOf(
  count: number,
  room: Size,
  largestPitch: number
): Omit<DotsLayout, 'rowStarts'> {
  const pitch = Math.min(largestPitch, room.height / (1.1 * Math.sqrt(count) + 1));
  const dots = countFrom(0, count - 1).map((index) => {
    const distance = 0.55 * pitch * Math.sqrt(index);
    const angle = index * GOLDEN_ANGLE;
    return {
      x: room.width / 2 + 1.3 * distance * Math.cos(angle),
      y: room.height / 2 + distance * Math.sin(angle),
    };
  });
  return { pitch, dots: dots.sort((a, b) => a.y - b.y) };
}
