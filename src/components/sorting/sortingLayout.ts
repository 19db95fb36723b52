import { widthClearOfEdges } from '@/components/shared/drag/edges';
import type { Circle, Point, Size } from '@/components/shared/shapes/geometry';
import { countFrom } from '@/services/numbers/range';
import { space } from '@/theme';

export interface SortingLayout {
  circles: [Circle];
  /** Where placed tiles sit: round the rim, which leaves the middle free to be tapped. */
  seats: Point[];
  seatSize: number;
  homes: Point[];
  tileSize: number;
  /** Where the loose tiles lie, and then the result. */
  tray: Point & Size;
}

const TRAY_COLUMNS = 4;
const TRAY_ROWS = 3;

/** The tray lies under the circle, or beside it on a board that is much wider than tall. */
export function layOutSorting({ width, height }: Size, seats: number): SortingLayout {
  const beside = width > 1.25 * height;
  const trayWidth = widthClearOfEdges(beside ? width * 0.58 : width);
  const columnWidth = trayWidth / TRAY_COLUMNS;
  const tileSize = Math.min(
    columnWidth,
    beside ? height / TRAY_ROWS : Math.max(56, height * 0.135)
  );
  const trayHeight = TRAY_ROWS * tileSize;
  const diameter = beside
    ? Math.min(height, width * 0.42)
    : Math.min(width, height - trayHeight - space.sm);
  const spare = height - diameter - trayHeight;
  const circle = {
    x: beside ? width * 0.21 : width / 2,
    y: beside ? height / 2 : diameter / 2 + spare / 3,
    radius: diameter / 2 - 2,
  };
  const tray = {
    x: beside ? width * 0.71 : width / 2,
    y: beside ? height / 2 : height - trayHeight / 2 - spare / 3,
    width: trayWidth,
    height: trayHeight,
  };
  const across = Math.min(columnWidth, tileSize * 1.2);
  return {
    circles: [circle],
    seats: countFrom(0, seats - 1).map((seat) => ({
      x: circle.x + circle.radius * 0.66 * Math.sin((2 * Math.PI * seat) / seats),
      y: circle.y - circle.radius * 0.66 * Math.cos((2 * Math.PI * seat) / seats),
    })),
    seatSize: Math.max(44, circle.radius * 0.44),
    homes: countFrom(0, TRAY_COLUMNS * TRAY_ROWS - 1).map((index) => ({
      x: tray.x + ((index % TRAY_COLUMNS) - (TRAY_COLUMNS - 1) / 2) * across,
      y: tray.y + (Math.floor(index / TRAY_COLUMNS) - (TRAY_ROWS - 1) / 2) * tileSize,
    })),
    tileSize,
    tray,
  };
}
