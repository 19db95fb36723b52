import { widthClearOfEdges } from '@/components/shared/drag/edges';
import type { Point, Size } from '@/components/shared/shapes/geometry';
import type { NumberPair } from '@/services/numbers/numberPair';
import { primeFactors } from '@/services/numbers/primes';
import { clamp } from '@/services/numbers/range';
import { space } from '@/theme';

import { layOutVenn, type VennLayout } from './vennLayout';

interface PlacingLayout {
  venn: VennLayout;
  trays: Point[];
  trayWidth: number;
  trayHeight: number;
  /** In the order of the exercise's placements: the first number's primes, then the second's. */
  homes: Point[];
  leafSize: number;
  height: number;
}

const TRAY_COLUMNS = 3;
/** Two rows of leaves, under a diagram that still holds six primes in a region. */
export const LEAST_PLACING_HEIGHT = 256;

/** Under the diagram each number has a tray of its primes, on its own side. */
export function layOutPlacing(pair: NumberPair, room: Size, target: number): PlacingLayout {
  const { width } = room;
  const trayWidth = Math.min((widthClearOfEdges(width) - space.sm) / 2, 4 * target);
  const leafSize = Math.min(
    trayWidth / TRAY_COLUMNS,
    clamp(room.height / 6, 0.9 * target, 1.25 * target)
  );
  const titleHeight = target / 2;
  const counts = pair.map((n) => primeFactors(n).length);
  const rows = Math.ceil(Math.max(...counts) / TRAY_COLUMNS);
  const trayHeight = titleHeight + rows * leafSize + space.xs;

  const diagramRoom = room.height - trayHeight - space.sm;
  const venn = layOutVenn({ width, height: diagramRoom });
  const trayTop = venn.height + space.sm + Math.min(space.md, diagramRoom - venn.height);
  const trays = [-1, 1].map((side) => ({
    x: (width + side * (trayWidth + space.sm)) / 2,
    y: trayTop + trayHeight / 2,
  }));

  const homes = counts.flatMap((count, side) => {
    const middleColumn = (Math.min(count, TRAY_COLUMNS) - 1) / 2;
    return Array.from({ length: count }, (_, index) => ({
      x: trays[side].x + ((index % TRAY_COLUMNS) - middleColumn) * leafSize,
      y: trayTop + titleHeight + (Math.floor(index / TRAY_COLUMNS) + 0.5) * leafSize,
    }));
  });
  return { venn, trays, trayWidth, trayHeight, homes, leafSize, height: trayTop + trayHeight };
}
