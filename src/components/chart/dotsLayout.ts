import type { Point, Size } from '@/components/shared/shapes/geometry';
import { clamp } from '@/services/numbers/range';
import type { DotRows } from '@/services/teaching/dots';

/** A few numbers that place every dot, so that the UI thread can work out the rest. */
export interface DotsLayout extends DotRows {
  /** From one dot's centre to the next, both across and down. */
  pitch: number;
  /** The centre of the first dot. */
  x: number;
  y: number;
}

export interface DotsPicture {
  layout: DotsLayout;
  /** Wider than the room, where the dots would otherwise be too small. */
  size: Size;
  fontSize: number;
  /** A tall block has its labels at its sides, and a long one above it. */
  labelsBeside: boolean;
  /** Whether the columns are numbered underneath. */
  counted: boolean;
}

interface DotsOptions {
  large: boolean;
  counted: boolean;
  zoom: number;
}

const LARGEST_PITCH = { card: 40, large: 80 };
/** It also holds a two-digit number under each column. */
const COUNTABLE_PITCH = 14.5;

// In font sizes.
export const SIDE_LABEL_WIDTH = 5;
export const LABEL_HEIGHT = 1.6;

/** Sets the dots out in one block, as large as it and its labels can be. */
export function layOutDots(dots: DotRows, room: Size, options: DotsOptions): DotsPicture {
  const { count, rows } = dots;
  const { large, counted, zoom } = options;
  const columns = Math.ceil(count / rows);
  const fontSize = Math.round(clamp(Math.min(room.height / 9, room.width / 17), 12, 24 * zoom));
  const line = LABEL_HEIGHT * fontSize;
  const height = room.height - (counted ? line : 0);
  const largest = LARGEST_PITCH[large ? 'large' : 'card'] * zoom;
  const fit = (across: number, down: number): number =>
    Math.min(largest, across / columns, down / rows);

  const under = fit(room.width, height - line);
  const between = fit(room.width - 2 * SIDE_LABEL_WIDTH * fontSize, height);
  const labelsBeside = between > under;
  // The card cannot scroll, so only a single row, which has no ragged end, may run off its edge.
  const least = Math.min(COUNTABLE_PITCH, (height - line) / rows);
  const pitch = Math.max(under, between, large || rows === 1 ? least : 0);
  if (counted && pitch < COUNTABLE_PITCH)
    return layOutDots(dots, room, { ...options, counted: false });

  const width = Math.max(room.width, Math.floor(columns * pitch));
  const x = (width - (columns - 1) * pitch) / 2;
  const y = (height + (labelsBeside ? 0 : line) - (rows - 1) * pitch) / 2;
  return {
    layout: { count, rows, pitch, x, y },
    size: { width, height: room.height },
    fontSize,
    labelsBeside,
    counted,
  };
}

/** Dots are dealt a column at a time, so those left over come at the end. */
export function dotCenter({ rows, pitch, x, y }: DotsLayout, index: number): Point {
  'worklet';
  return { x: x + Math.floor(index / rows) * pitch, y: y + (index % rows) * pitch };
}
