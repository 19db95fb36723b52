import type { NumberPair } from '@/services/activities/suggestPair';
import { primeFactors } from '@/services/numbers/primes';
import { space } from '@/theme';

import type { Point, Room } from '../geometry';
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
const LEAST_DIAGRAM_HEIGHT = 190;

/** Under the diagram each number has a tray of its primes, on its own side. */
export function layOutPlacing(pair: NumberPair, room: Room, target: number): PlacingLayout {
  const { width } = room;
  const trayWidth = (width - space.sm) / 2;
  const leafSize = Math.min(trayWidth / TRAY_COLUMNS, target * 1.25);
  const titleHeight = target / 2;
  const counts = pair.map((n) => primeFactors(n).length);
  const rows = Math.ceil(Math.max(...counts) / TRAY_COLUMNS);
  const trayHeight = titleHeight + rows * leafSize + space.xs;

  const diagramRoom = Math.max(LEAST_DIAGRAM_HEIGHT, room.height - trayHeight - space.sm);
  const venn = layOutVenn({ width, height: diagramRoom });
  const trayTop = venn.height + space.sm + Math.min(space.md, diagramRoom - venn.height);
  const trays = [trayWidth / 2, width - trayWidth / 2].map((x) => ({
    x,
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
