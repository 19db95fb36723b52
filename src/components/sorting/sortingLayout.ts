import { countFrom } from '@/services/numbers/range';
import { space } from '@/theme';

import { clamp, type Point, type Room, type Round } from '../geometry';

export interface SortingLayout {
  circles: [Round];
  /** Where placed tiles sit: round the rim, which leaves the middle free to be tapped. */
  seats: Point[];
  seatSize: number;
  homes: Point[];
  tileSize: number;
  trayTop: number;
  height: number;
}

const TRAY_COLUMNS = 4;
const TRAY_ROWS = 3;

const SMALLEST_CIRCLE = 200;

export function layOutSorting({ width, height }: Room, seats: number): SortingLayout {
  const columnWidth = width / TRAY_COLUMNS;
  const rowHeight = clamp(height * 0.135, 58, columnWidth);
  const trayHeight = TRAY_ROWS * rowHeight;
  const diameter = clamp(height - trayHeight - space.sm, SMALLEST_CIRCLE, width);
  const spare = Math.max(space.sm, height - trayHeight - diameter);
  const trayTop = diameter + Math.min(spare, space.lg);
  const circle = { x: width / 2, y: diameter / 2, radius: diameter / 2 - 2 };
  const across = Math.min(columnWidth, rowHeight * 1.2);
  return {
    circles: [circle],
    seats: countFrom(0, seats - 1).map((seat) => ({
      x: circle.x + circle.radius * 0.66 * Math.sin((2 * Math.PI * seat) / seats),
      y: circle.y - circle.radius * 0.66 * Math.cos((2 * Math.PI * seat) / seats),
    })),
    seatSize: Math.max(48, circle.radius * 0.44),
    homes: countFrom(0, TRAY_COLUMNS * TRAY_ROWS - 1).map((index) => ({
      x: width / 2 + ((index % TRAY_COLUMNS) - (TRAY_COLUMNS - 1) / 2) * across,
      y: trayTop + (Math.floor(index / TRAY_COLUMNS) + 0.5) * rowHeight,
    })),
    tileSize: rowHeight,
    trayTop,
    height: trayTop + trayHeight,
  };
}
