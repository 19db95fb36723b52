import type { Size } from '@/components/shared/shapes/geometry';

/** A longer list wraps, or scrolls. */
export const CHIPS_ACROSS = 6;

const SMALLEST_CHIP = 38;
const LARGEST_CHIP = 84;

/** The room for a list's name, and the space above it. */
const NAME_HEIGHT = 26;

export const longestOf = (lists: number[][]): number =>
  Math.max(...lists.map(({ length }) => length));

/** How many lines these lists take when they wrap. */
export const linesOf = (lists: number[][]): number =>
  lists.reduce((lines, { length }) => lines + Math.ceil(length / CHIPS_ACROSS), 0);

export const leastListsHeight = (lines: number): number => 2 * NAME_HEIGHT + lines * SMALLEST_CHIP;

/** One size for every chip of two finished `lists`, as large as lets `lines` of them fit. */
export function chipSize(lists: number[][], lines: number, room: Size, zoom: number): Size {
  const digits = `${Math.max(...lists.flat())}`.length;
  const across = Math.min(CHIPS_ACROSS, longestOf(lists));
  const height = Math.floor(
    Math.min(
      LARGEST_CHIP * zoom,
      room.width / across,
      (room.height - 2 * NAME_HEIGHT * zoom) / lines
    )
  );
  // Only a list that scrolls reaches four digits.
  return { width: digits > 3 ? Math.floor(1.2 * height) : height, height };
}
