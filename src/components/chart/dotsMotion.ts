import { easeInOut, tenths } from '@/components/shared/shapes/geometry';
import { clamp } from '@/services/numbers/range';

import type { DotsLayout } from './dotsLayout';

/** The dots at one moment. Their centres are one flat list, which is quick to send to the UI thread. */
export interface DotsFrame {
  pitch: number;
  centers: number[];
}

export interface DotsMove {
  from: DotsFrame;
  to: DotsFrame;
  /** How many dots stand in full rows. The rest are left over. */
  inRows: number;
}

export function frameOf({ pitch, dots }: Omit<DotsLayout, 'rowStarts'>): DotsFrame {
  return { pitch, centers: dots.flatMap(({ x, y }) => [x, y]) };
}

/** The share of a move that passes before the last dot sets off, so that rows fill one by one. */
const STAGGER = 0.4;

export function frameAt({ from, to }: DotsMove, progress: number): DotsFrame {
  'worklet';
  const { length } = to.centers;
  const centers = [];
  for (let index = 0; index < length; index += 2) {
    const share = easeInOut(clamp((progress - (STAGGER * index) / length) / (1 - STAGGER), 0, 1));
    const x = from.centers[index];
    const y = from.centers[index + 1];
    centers.push(x + (to.centers[index] - x) * share, y + (to.centers[index + 1] - y) * share);
  }
  return { pitch: from.pitch + (to.pitch - from.pitch) * easeInOut(progress), centers };
}

/** The dots from `first` up to `end`, each a stroke of no length that a round cap makes a circle. */
export function dotsPath({ centers }: DotsFrame, first: number, end = centers.length / 2): string {
  'worklet';
  let path = 'M0 0';
  for (let dot = first; dot < end; dot++) {
    path += `M${tenths(centers[2 * dot])} ${tenths(centers[2 * dot + 1])}h.01`;
  }
  return path;
}
